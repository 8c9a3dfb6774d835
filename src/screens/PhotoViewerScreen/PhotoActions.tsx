import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import type { EventPhoto } from '../../api/generated';
import { useDeletePhoto } from '../../api/photos';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { ModerationSheet } from '../../components/ModerationSheet';
import { ReportSheet } from '../../components/ReportSheet';
import { showToast } from '../../components/Toast';
import { useCurrentMember } from '../../context/AuthContext';
import { strings } from '../../i18n/en';

type SheetName = 'options' | 'delete' | 'report' | 'remove';

const text = strings.gallery.viewer;

const actionsBySheet = {
  delete: { label: text.delete, icon: 'trash-outline', isDestructive: true },
  report: { label: text.report, icon: 'flag-outline' },
  remove: { label: text.remove, icon: 'shield-outline', isDestructive: true },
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
  const deletion = useDeletePhoto();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const actions = getAvailableSheets(member.id === photo.uploader.id, member.isOrganizer).map(
    (sheet) => ({ ...actionsBySheet[sheet], onPress: () => setOpenSheet(sheet) }),
  );

  function getSheetProps(sheet: SheetName) {
    return { isVisible: openSheet === sheet, onClose: () => setOpenSheet(null) };
  }

  function openOptions() {
    deletion.reset();
    setOpenSheet('options');
  }

  function deletePhoto() {
    deletion.mutate(photo.id, {
      onSuccess() {
        setOpenSheet(null);
        showToast(text.deleted);
        onPhotoRemoved();
      },
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={text.options}
        variant="overlay"
        onPress={openOptions}
      />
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
        isLoading={deletion.isPending}
        error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
        onConfirm={deletePhoto}
      />
    </>
  );
}
