import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { strings } from '../i18n/en';
import { ConfirmationSheet } from './ConfirmationSheet';

/** Asks before any way of leaving the screen: the back button, the swipe or Android's back. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={strings.profileForm.discardTitle}
      message={strings.profileForm.discardMessage}
      confirmLabel={strings.profileForm.discard}
      cancelLabel={strings.profileForm.keepEditing}
      isDestructive
      onConfirm={discardChanges}
    />
  );
}
