import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startNoteSync } from '../api/notes/noteSync';
import { useSavedPeoplePrefetch } from '../api/savedPeople';
import { useNoteQueue } from '../hooks/useNoteQueue';

/** Sends queued note edits and keeps the saved list cached, whichever screen is open. */
export function NoteSync() {
  const queue = useNoteQueue();
  const queryClient = useQueryClient();
  useSavedPeoplePrefetch();

  useEffect(() => startNoteSync(queue, queryClient), [queue, queryClient]);

  return null;
}
