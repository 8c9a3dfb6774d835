import type { MemberSummary, SavedEntry } from '../api/generated';
import { getErrorMessage } from '../api/errors';
import { useRestorePerson, useUnsavePerson, type UnsavedPerson } from '../api/savedPeople';
import { showErrorToast, showToast } from '../components/Toast';
import { strings } from '../i18n/en';
import { useNoteQueue } from './useNoteQueue';

/** Uses `mutateAsync`, because `mutate` drops its callbacks when the caller unmounts. */
export function useUnsaveWithUndo() {
  const queue = useNoteQueue();
  const { mutateAsync: unsavePerson } = useUnsavePerson(queue);
  const { mutateAsync: restorePerson } = useRestorePerson(queue);

  function undoUnsave(person: UnsavedPerson) {
    restorePerson(person).catch((error: unknown) =>
      showToast(getErrorMessage(error), {
        action: { label: strings.common.retry, onPress: () => undoUnsave(person) },
      }),
    );
  }

  /** Resolves when the request has settled, and never rejects. */
  return async function unsaveWithUndo(member: MemberSummary, entry: SavedEntry): Promise<void> {
    try {
      const person = await unsavePerson({ memberId: member.id, entry });
      showToast(strings.saved.removed(member.name), {
        action: { label: strings.common.undo, onPress: () => undoUnsave(person) },
      });
    } catch (error) {
      showErrorToast(error);
    }
  };
}
