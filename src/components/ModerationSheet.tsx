import { getErrorMessage, getErrorStatus } from '../api/errors';
import { type ModerationAction, useModerationAction } from '../api/organizer';
import { strings } from '../i18n/en';
import { ConfirmationSheet } from './ConfirmationSheet';
import { moderationKinds } from './moderationKinds';
import { showToast } from './Toast';

interface ModerationSheetProps {
  action: ModerationAction;
  isVisible: boolean;
  onClose: () => void;
  onComplete?: () => void;
}

/** Asks an organizer to confirm `action`, then performs it. */
export function ModerationSheet({ action, isVisible, onClose, onComplete }: ModerationSheetProps) {
  const actionMutation = useModerationAction();
  const text = strings.organizer.actions[action.kind];

  function closeSheet() {
    actionMutation.reset();
    onClose();
  }

  function completeAction(message: string) {
    closeSheet();
    showToast(message);
    onComplete?.();
  }

  function performAction() {
    actionMutation.mutate(action, {
      onSuccess: () => completeAction(text.result),
      onError(error) {
        if (getErrorStatus(error) === 404) completeAction(strings.organizer.alreadyHandled);
      },
    });
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={text.title(action.memberName)}
      message={text.message}
      confirmLabel={text.confirm}
      isDestructive={moderationKinds[action.kind].isDestructive}
      isLoading={actionMutation.isPending}
      error={actionMutation.isError ? getErrorMessage(actionMutation.error) : undefined}
      onConfirm={performAction}
    />
  );
}
