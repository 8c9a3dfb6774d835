import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { NoteQueue } from '../../../src/api/notes/noteQueue';
import { startNoteSync } from '../../../src/api/notes/noteSync';
import { createQueryClient } from '../../../src/api/cache/queryClient';
import { buildSavedPerson } from '../../../test/fixtures/savedPeople';
import { createErrorReply, NETWORK_FAILURE, server } from '../../../test/server';

let queue: NoteQueue;
let stopSync: () => void;

beforeEach(async () => {
  queue = new NoteQueue('member-alex');
  await queue.loading;
  server.on('PUT /saved/:id', buildSavedPerson({ version: 12 }));
});

afterEach(() => {
  stopSync();
  focusManager.setFocused(undefined);
});

function startSync() {
  stopSync = startNoteSync(queue, createQueryClient());
}

function restoreConnection() {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
}

const listPaths = () => server.getRequests('PUT /saved/:id').map(({ path }) => path);
const waitForRequest = () => waitFor(() => expect(listPaths()).not.toEqual([]));
const waitUntilEmpty = () => waitFor(() => expect(queue.getState().drafts).toEqual([]));

test('keystrokes in quick succession make one request', async () => {
  startSync();
  await queue.loading;
  await Promise.resolve();

  queue.editDraft('member-mei', 'H', 7);
  queue.editDraft('member-mei', 'Hi', 7);

  await waitUntilEmpty();
  expect(server.getBodies('PUT /saved/:id')).toEqual([{ note: 'Hi', baseVersion: 7 }]);
});

test('drafts made offline replay in order on reconnection', async () => {
  onlineManager.setOnline(false);
  startSync();
  queue.editDraft('member-omar', 'First', 3);
  queue.editDraft('member-mei', 'Second', 7);

  onlineManager.setOnline(true);

  await waitUntilEmpty();
  expect(listPaths()).toEqual(['/saved/member-omar', '/saved/member-mei']);
});

test('text typed during a request is sent next, with the new version', async () => {
  const respond = server.hold('PUT /saved/:id');
  queue.editDraft('member-mei', 'Follow', 7);
  startSync();
  await waitForRequest();

  queue.editDraft('member-mei', 'Follow up', 7);
  respond(buildSavedPerson({ version: 12 }));

  await waitUntilEmpty();
  expect(server.getBodies('PUT /saved/:id')).toEqual([
    { note: 'Follow', baseVersion: 7 },
    { note: 'Follow up', baseVersion: 12 },
  ]);
});

test('a request without a response is repeated before newer text', async () => {
  server.on('PUT /saved/:id', NETWORK_FAILURE);
  queue.editDraft('member-mei', 'Follow', 7);
  startSync();
  await waitForRequest();
  server.on('PUT /saved/:id', buildSavedPerson({ version: 12 }));

  queue.editDraft('member-mei', 'Follow up', 7);
  restoreConnection();

  await waitUntilEmpty();
  expect(server.getBodies('PUT /saved/:id').slice(-2)).toEqual([
    { note: 'Follow', baseVersion: 7 },
    { note: 'Follow up', baseVersion: 12 },
  ]);
});

test('a server error leaves the draft pending until a retry succeeds', async () => {
  server.on('PUT /saved/:id', createErrorReply(503, 'busy'));
  queue.editDraft('member-mei', 'Follow up', 7);
  startSync();
  await waitForRequest();
  server.on('PUT /saved/:id', buildSavedPerson());

  focusManager.setFocused(true);

  await waitUntilEmpty();
  expect(listPaths()).toEqual(['/saved/member-mei', '/saved/member-mei']);
});

test('a server error for one draft blocks no other', async () => {
  server.on('PUT /saved/member-mei', createErrorReply(500, 'internal_error'));
  queue.editDraft('member-mei', 'Failing', 7);
  queue.editDraft('member-omar', 'Accepted', 3);

  startSync();

  await waitFor(() => expect(queue.getDraft('member-omar')).toBeUndefined());
  expect(queue.getDraft('member-mei')).toMatchObject({ text: 'Failing', status: 'pending' });
});

test('newer text replaces a text that the server answers with 500', async () => {
  server.on('PUT /saved/:id', ({ body }) =>
    (body as { note: string }).note === 'Failing'
      ? createErrorReply(500, 'internal_error')
      : buildSavedPerson(),
  );
  queue.editDraft('member-mei', 'Corrected', 7);
  queue.updateDraft('member-mei', { sentText: 'Failing' });

  startSync();

  await waitUntilEmpty();
  expect(server.getBodies('PUT /saved/:id').at(-1)).toEqual({ note: 'Corrected', baseVersion: 7 });
});

test('stored drafts are sent once a failed read succeeds', async () => {
  queue.editDraft('member-mei', 'Stored', 7);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database is locked'));
  queue = new NoteQueue('member-alex');

  startSync();

  await waitForRequest();
  expect(server.getBodies('PUT /saved/:id')).toEqual([{ note: 'Stored', baseVersion: 7 }]);
});

test.each([
  [404, 'not_saved', 'unsaved'],
  [404, 'member_not_found', 'memberMissing'],
  [422, 'invalid_input', 'invalid'],
])('a draft refused with %i %s is marked and blocks no other', async (httpStatus, code, status) => {
  server.on('PUT /saved/member-mei', createErrorReply(httpStatus, code));
  queue.editDraft('member-mei', 'Refused', 7);
  queue.editDraft('member-omar', 'Accepted', 3);

  startSync();

  await waitFor(() => expect(queue.getDraft('member-omar')).toBeUndefined());
  expect(queue.getDraft('member-mei')).toMatchObject({ text: 'Refused', status });
});

test('editing an invalid draft sends it again', async () => {
  queue.editDraft('member-mei', 'Too long', 7);
  queue.updateDraft('member-mei', { status: 'invalid' });
  startSync();

  queue.editDraft('member-mei', 'Short', 7);

  await waitUntilEmpty();
  expect(server.getBodies('PUT /saved/:id')).toEqual([{ note: 'Short', baseVersion: 7 }]);
});

test('no further draft is sent once the sync has stopped', async () => {
  const respond = server.hold('PUT /saved/:id');
  queue.editDraft('member-mei', 'First', 7);
  queue.editDraft('member-omar', 'Second', 3);
  startSync();
  await waitForRequest();

  stopSync();
  respond(buildSavedPerson());

  await waitFor(() => expect(queue.getDraft('member-mei')).toBeUndefined());
  expect(queue.getDraft('member-omar')?.sentText).toBeNull();
});
