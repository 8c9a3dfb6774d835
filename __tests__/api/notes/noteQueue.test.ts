import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { clearNoteQueue, getNoteQueue, NoteQueue } from '../../../src/api/notes/noteQueue';
import storedVersion1 from '../../../test/fixtures/noteQueueVersion1.json';

/** A new instance knows only what is in storage, as after a restart. */
async function loadQueue(ownerId = 'member-alex') {
  const queue = new NoteQueue(ownerId);
  await queue.loading;
  return queue;
}

const listTexts = (queue: NoteQueue) => queue.getState().drafts.map(({ text }) => text);

test('an edit survives a restart that follows at once', async () => {
  const queue = await loadQueue();

  queue.editDraft('member-mei', 'Follow up', 7);

  expect(listTexts(await loadQueue())).toEqual(['Follow up']);
});

test('the queue holds the latest text per person, in the order of first edits', async () => {
  const queue = await loadQueue();

  queue.editDraft('member-mei', 'First', 7);
  queue.editDraft('member-omar', 'Second', 3);
  queue.editDraft('member-mei', 'First, edited', 7);

  expect(listTexts(queue)).toEqual(['First, edited', 'Second']);
});

test('a draft keeps the version that it started from', async () => {
  const queue = await loadQueue();
  queue.editDraft('member-mei', 'Mine', 7);

  queue.editDraft('member-mei', 'Mine, edited', 9);

  expect(queue.getDraft('member-mei')?.baseVersion).toBe(7);
});

test("one member's queue does not hold another's drafts", async () => {
  const queue = await loadQueue('member-alex');

  queue.editDraft('member-mei', 'Private', 7);

  expect(listTexts(await loadQueue('member-priya'))).toEqual([]);
});

test('a queue stored in format version 1 is readable', async () => {
  await AsyncStorage.setItem('noteQueue/member-alex', JSON.stringify(storedVersion1));

  const queue = await loadQueue();

  expect(queue.getState().drafts).toEqual(storedVersion1.drafts);
});

test.each([
  ['an unknown format version', '{"version":2,"edits":["Follow up"]}'],
  ['truncated JSON', '{"version":1,"drafts":[{"text":"Follow'],
])('a stored value with %s is backed up before it is replaced', async (_description, json) => {
  await AsyncStorage.setItem('noteQueue/member-alex', json);
  const queue = await loadQueue();

  queue.editDraft('member-mei', 'New', 7);

  expect(await AsyncStorage.getItem('noteQueueBackup/member-alex')).toBe(json);
});

test('a failed write is reported and keeps the draft in memory', async () => {
  const queue = await loadQueue();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  queue.editDraft('member-mei', 'Follow up', 7);

  await waitFor(() => expect(queue.getState().hasStorageError).toBe(true));
  expect(listTexts(queue)).toEqual(['Follow up']);
});

describe('after a failed read', () => {
  let queue: NoteQueue;

  beforeEach(async () => {
    (await loadQueue()).editDraft('member-mei', 'Stored', 7);
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database is locked'));
    queue = await loadQueue();
  });

  const waitForWrite = () => waitFor(() => expect(queue.getState().hasStorageError).toBe(false));

  test('an edit keeps the stored drafts', async () => {
    queue.editDraft('member-omar', 'New', 3);

    await waitForWrite();
    expect(listTexts(await loadQueue())).toEqual(['Stored', 'New']);
  });

  test("an edit of a stored draft's note keeps both texts", async () => {
    queue.editDraft('member-mei', 'New', 7);

    await waitForWrite();
    expect(listTexts(await loadQueue())).toEqual(['Stored\n\nNew']);
  });

  test('nothing is written while storage stays unreadable', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database is locked'));

    queue.editDraft('member-omar', 'New', 3);

    expect(listTexts(await loadQueue())).toEqual(['Stored']);
  });
});

test('clearing leaves nothing in storage, even when a late response follows', async () => {
  const queue = getNoteQueue('member-alex');
  await queue.loading;
  queue.editDraft('member-mei', 'Follow up soon', 7);

  await clearNoteQueue('member-alex');
  queue.acknowledgeDraft('member-mei', 'Follow up', 8);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a draft that a late Undo restores after clearing is not stored', async () => {
  const queue = getNoteQueue('member-alex');
  await clearNoteQueue('member-alex');

  queue.editDraft('member-mei', 'Follow up', 7);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
