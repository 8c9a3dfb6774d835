import { useState } from 'react';

import { useDeleteAccount } from '../api/auth';
import { getErrorMessage } from '../api/errors';
import { useAuth, useCurrentMember } from '../context/AuthContext';
import { useUnfinishedUploadCount } from '../context/PhotoUploadContext';
import { useUnsyncedNoteCount } from '../hooks/useNoteQueue';
import { useSignOut } from '../hooks/useSignOut';
import { strings } from '../i18n/en';
import { ConfirmationSheet } from './ConfirmationSheet';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { showToast } from './Toast';

interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
}

function SignOutSheet(sheetProps: SheetProps) {
  const signOut = useSignOut();
  const unsyncedNoteCount = useUnsyncedNoteCount();
  const uploadCount = useUnfinishedUploadCount();
  const warnings = [
    unsyncedNoteCount > 0 && strings.settings.unsyncedNotesMessage(unsyncedNoteCount),
    uploadCount > 0 && strings.settings.unfinishedUploadsMessage(uploadCount),
  ].filter(Boolean);

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={strings.settings.signOutTitle}
      message={warnings.join(' ') || strings.settings.signOutMessage}
      confirmLabel={strings.settings.confirmSignOut}
      isDestructive={warnings.length > 0}
      onConfirm={signOut}
    />
  );
}

function DeleteAccountSheet({ isVisible, onClose }: SheetProps) {
  const { endSession } = useAuth();
  const deletion = useDeleteAccount(() => {
    showToast(strings.settings.deleted);
    return endSession();
  });

  function closeSheet() {
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={strings.settings.deleteTitle}
      message={strings.settings.deleteMessage}
      confirmLabel={strings.settings.confirmDelete}
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      onConfirm={deletion.mutate}
    />
  );
}

export function AccountActions() {
  const { email } = useCurrentMember();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          title={strings.settings.signOut}
          subtitle={email}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash-outline"
          title={strings.settings.deleteAccount}
          isDestructive
          trailing={null}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isVisible={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
