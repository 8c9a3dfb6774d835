import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { createSerialQueue } from '../utils/serialQueue';
import { getErrorCode, getErrorStatus } from './errors';
import { getMemberProfile, savePerson } from './generated';
import type { NoteQueue } from './noteQueue';
import type { DraftStatus, NoteDraft } from './noteStorage';
import { cacheSavedEntry, evictSavedPerson } from './savedPeopleCache';

const DEBOUNCE_MS = 700;
const RETRY_DELAY_MS = 15_000;

/** Returns the status of a draft that the server refused, or null when a retry may succeed. */
function getRefusalStatus(error: unknown): DraftStatus | null {
  if (getErrorCode(error) === 'note_conflict') return 'conflict';
  if (getErrorCode(error) === 'not_saved') return 'unsaved';
  if (getErrorCode(error) === 'member_not_found') return 'memberMissing';
  return [400, 413, 422].includes(getErrorStatus(error) ?? 0) ? 'invalid' : null;
}

/** Brings the cache up to date with what a refusal revealed about the server's entry. */
async function cacheRefusal(queryClient: QueryClient, memberId: string, status: DraftStatus) {
  if (status === 'unsaved' || status === 'memberMissing') {
    await evictSavedPerson(queryClient, memberId);
  } else if (status === 'conflict') {
    const { data: profile } = await getMemberProfile({ path: { member_id: memberId } });
    if (profile.savedEntry) await cacheSavedEntry(queryClient, memberId, profile.savedEntry);
  }
}

/** Rejects when the draft should be sent again later. */
async function sendDraft(queue: NoteQueue, queryClient: QueryClient, draft: NoteDraft) {
  const { memberId, baseVersion } = draft;
  // An unanswered request is repeated first. If the server stored it, newer text sent with the
  // old `baseVersion` would conflict with this device's own write.
  const note = draft.sentText ?? draft.text;
  if (draft.sentText === null) queue.updateDraft(memberId, { sentText: note });

  try {
    const { data: entry } = await savePerson({
      path: { member_id: memberId },
      body: { note, baseVersion },
    });
    await cacheSavedEntry(queryClient, memberId, entry);
    queue.acknowledgeDraft(memberId, note, entry.version);
  } catch (error) {
    const status = getRefusalStatus(error);
    if (status === null) throw error;
    await cacheRefusal(queryClient, memberId, status);
    const hasNewerText = queue.getDraft(memberId)?.text !== note;
    queue.updateDraft(memberId, { sentText: null, status: hasNewerText ? 'pending' : status });
  }
}

/** Sends the pending drafts in order, one request at a time. Returns the function that stops it. */
export function startNoteSync(queue: NoteQueue, queryClient: QueryClient): () => void {
  const enqueue = createSerialQueue();
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function sendPendingDrafts() {
    for (const { memberId } of queue.getState().drafts) {
      if (isStopped || !onlineManager.isOnline()) return;
      const draft = queue.getDraft(memberId);
      if (draft?.status === 'pending') await sendDraft(queue, queryClient, draft);
    }
  }

  function syncNow() {
    enqueue(sendPendingDrafts).catch(() => scheduleSync(RETRY_DELAY_MS));
  }

  function scheduleSync(delayMs: number) {
    clearTimeout(timeout);
    if (!isStopped) timeout = setTimeout(syncNow, delayMs);
  }

  const unsubscribeFunctions = [
    queue.subscribe(() => scheduleSync(DEBOUNCE_MS)),
    onlineManager.subscribe(syncNow),
    // Timers stop in the background, so leaving the app sends at once.
    focusManager.subscribe(syncNow),
  ];
  void queue.loading.then(syncNow);

  return () => {
    isStopped = true;
    clearTimeout(timeout);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
