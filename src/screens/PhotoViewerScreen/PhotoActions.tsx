import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import type { EventPhoto } from '../../api/generated';
import { useDeletePhoto } from '../../api/photos';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { moderationKinds } from '../../components/moderationKinds';
import { ModerationSheet } from '../../components/ModerationSheet';
import { ReportSheet } from '../../components/ReportSheet';
import { showToast } from '../../components/Toast';
import { useCurrentMember } from '../../context/AuthContext';
import { strings } from '../../i18n/en';
import { LightboxButton } from './LightboxButton';

type SheetName = 'options' | 'delete' | 'report' | 'remove';

const text = strings.gallery.viewer;

const actionsBySheet = {
  delete: { label: text.delete, icon: 'trash-outline', isDestructive: true },
  report: { label: text.report, icon: 'flag-outline' },
  remove: { label: strings.organizer.actions.remove_photo.label, ...moderationKinds.remove_photo },
} as const;

function getAvailableSheets(isUploader: boolean, isOrganizer: boolean) {
  if (isUploader) return ['delete'] as const;
  return isOrganizer ? (['report', 'remove'] as const) : (['report'] as const);
}

interface PhotoActionsProps {
  photo: EventPhoto;
  onPhotoRemoved: () => void;
}

export function PhotoActions({ photo, onPhotoRemoved }: PhotoActionsProps) {
  const member = useCurrentMember();
  const deleteMutation = useDeletePhoto();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const actions = getAvailableSheets(member.id === photo.uploader.id, member.isOrganizer).map(
    (sheet) => ({ ...actionsBySheet[sheet], onPress: () => setOpenSheet(sheet) }),
  );

  function getSheetProps(sheet: SheetName) {
    return { isVisible: openSheet === sheet, onClose: () => setOpenSheet(null) };
  }

  function openOptions() {
    deleteMutation.reset();
    setOpenSheet('options');
  }

  function deletePhoto() {
    deleteMutation.mutate(photo.id, {
      onSuccess() {
        setOpenSheet(null);
        showToast(text.deleted);
        onPhotoRemoved();
      },
    });
  }

  return (
    <>
      <LightboxButton icon="ellipsis-horizontal" label={text.options} onPress={openOptions} />
      <ActionSheet {...getSheetProps('options')} title={text.options} actions={actions} />
      <ReportSheet {...getSheetProps('report')} targetType="photo" targetId={photo.id} />
      <ModerationSheet
        {...getSheetProps('remove')}
        action={{ kind: 'remove_photo', targetId: photo.id, memberName: photo.uploader.name }}
        onComplete={onPhotoRemoved}
      />
      <ConfirmationSheet
        {...getSheetProps('delete')}
        title={text.deleteTitle}
        message={text.deleteMessage}
        confirmLabel={text.deleteConfirm}
        isDestructive
        isLoading={deleteMutation.isPending}
        error={deleteMutation.isError ? getErrorMessage(deleteMutation.error) : undefined}
        onConfirm={deletePhoto}
      />
    </>
  );
}
