import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { createSerialQueue } from '../../utils/serialQueue';
import { getErrorCode, getErrorStatus, isNetworkError } from '../errors';
import { getMemberProfile, savePerson } from '../generated';
import type { NoteQueue } from './noteQueue';
import type { DraftStatus, NoteDraft } from './noteStorage';
import { cacheSavedEntry, evictSavedPerson } from '../savedPeopleCache';

const DEBOUNCE_MS = 700;
const RETRY_DELAY_MS = 15_000;

/** Returns the status of a draft that the server refused, or null when a retry may succeed. */
function getRefusalStatus(error: unknown): DraftStatus | null {
  if (getErrorCode(error) === 'note_conflict') return 'conflict';
  if (getErrorCode(error) === 'not_saved') return 'unsaved';
  if (getErrorCode(error) === 'member_not_found') return 'memberMissing';
  return [400, 413, 422].includes(getErrorStatus(error) ?? 0) ? 'invalid' : null;
}

/** Updates the cached entry to the server state that `status` implies. */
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
    if (status) await cacheRefusal(queryClient, memberId, status);
    // After a refusal or an internal error the server has stored nothing, so newer text can follow.
    const isRolledBack = status !== null || getErrorCode(error) === 'internal_error';
    if (isRolledBack && queue.getDraft(memberId)?.text !== note) {
      queue.updateDraft(memberId, { sentText: null });
    } else if (status) {
      queue.updateDraft(memberId, { sentText: null, status });
    } else {
      throw error;
    }
  }
}

/** Sends the pending drafts in order, one request at a time. Returns the function that stops it. */
export function startNoteSync(queue: NoteQueue, queryClient: QueryClient): () => void {
  const enqueue = createSerialQueue();
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function sendPendingDrafts() {
    await queue.retryStorage();
    let hasFailed = false;
    for (const { memberId } of queue.getState().drafts) {
      if (isStopped || !onlineManager.isOnline()) return;
      const draft = queue.getDraft(memberId);
      if (draft?.status !== 'pending') continue;
      try {
        await sendDraft(queue, queryClient, draft);
      } catch (error) {
        hasFailed = true;
        // An error response may concern one draft only; without a response, all would time out.
        if (isNetworkError(error)) break;
      }
    }
    if (hasFailed) scheduleSync(RETRY_DELAY_MS);
  }

  function syncDrafts() {
    void enqueue(sendPendingDrafts);
  }

  function scheduleSync(delayMs: number) {
    clearTimeout(syncTimer);
    if (!isStopped) syncTimer = setTimeout(syncDrafts, delayMs);
  }

  const unsubscribeFunctions = [
    queue.subscribe(() => scheduleSync(DEBOUNCE_MS)),
    onlineManager.subscribe(syncDrafts),
    // Timers stop in the background, so leaving the app sends at once.
    focusManager.subscribe(syncDrafts),
  ];
  void queue.loading.then(syncDrafts);

  return () => {
    isStopped = true;
    clearTimeout(syncTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
