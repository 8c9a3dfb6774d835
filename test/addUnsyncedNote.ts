import { getNoteQueue } from '../src/api/notes/noteQueue';
import { buildMe } from './fixtures/me';

export const UNSYNCED_NOTE = 'Ask about evals';

/** Queues an edit for the default signed-in member. */
export async function addUnsyncedNote(): Promise<void> {
  const queue = getNoteQueue(buildMe().id);
  await queue.loading;
  queue.editDraft('member-mei', UNSYNCED_NOTE, 1);
}
