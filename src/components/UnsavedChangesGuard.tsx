import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { strings } from '../i18n/en';
import { ConfirmationSheet } from './ConfirmationSheet';

/** Asks before any way of leaving the screen: the back button, the swipe or Android's back. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    confirmedAction.current = blockedAction;
    setBlockedAction(null);
  }

  // On iOS the screen presents the sheet, so it is removed only after the sheet's dismissal.
  function dispatchConfirmedAction() {
    if (confirmedAction.current) navigation.dispatch(confirmedAction.current);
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
      onDismiss={dispatchConfirmedAction}
    />
  );
}
