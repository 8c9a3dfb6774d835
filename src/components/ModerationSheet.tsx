import { getErrorMessage, getErrorStatus } from '../api/errors';
import { type ModerationAction, useModerationAction } from '../api/organizer';
import { strings } from '../i18n/en';
import { ConfirmationSheet } from './ConfirmationSheet';
import { showToast } from './Toast';

const NON_DESTRUCTIVE_KINDS: ModerationAction['kind'][] = ['dismiss_report', 'reinstate_member'];

interface ModerationSheetProps {
  action: ModerationAction;
  isVisible: boolean;
  onClose: () => void;
  onComplete?: () => void;
}

/** Asks an organizer to confirm `action`, then performs it. */
export function ModerationSheet({ action, isVisible, onClose, onComplete }: ModerationSheetProps) {
  const mutation = useModerationAction();
  const text = strings.organizer.actions[action.kind];

  function closeSheet() {
    if (mutation.isPending) return;
    mutation.reset();
    onClose();
  }

  function completeAction(message: string) {
    mutation.reset();
    onClose();
    showToast(message);
    onComplete?.();
  }

  function performAction() {
    mutation.mutate(action, {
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
      isDestructive={!NON_DESTRUCTIVE_KINDS.includes(action.kind)}
      isLoading={mutation.isPending}
      error={mutation.isError ? getErrorMessage(mutation.error) : undefined}
      onConfirm={performAction}
    />
  );
}
