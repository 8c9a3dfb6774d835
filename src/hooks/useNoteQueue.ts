import { useSyncExternalStore } from 'react';

import { getNoteQueue, type NoteQueue } from '../api/notes/noteQueue';
import { useCurrentMember } from '../context/AuthContext';

const skipSubscription = () => () => {};

export function useNoteQueue(): NoteQueue {
  return getNoteQueue(useCurrentMember().id);
}

/** While `isSubscribed` is false, edits do not re-render the caller. */
export function useNoteQueueState(isSubscribed = true) {
  const queue = useNoteQueue();
  return useSyncExternalStore(isSubscribed ? queue.subscribe : skipSubscription, queue.getState);
}

export function useUnsyncedNoteCount(): number {
  const queue = useNoteQueue();
  return useSyncExternalStore(queue.subscribe, () => queue.getState().drafts.length);
}
