import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { readDeletionAttempt, storeDeletionAttempt } from '../../src/api/deletionAttempt';
import { getMe } from '../../src/api/generated';
import { readDrafts } from '../../src/api/notes/noteStorage';
import { addUnsyncedNote, UNSYNCED_NOTE } from '../../test/addUnsyncedNote';
import { createFakeServices } from '../../test/fakeServices';
import { buildMe } from '../../test/fixtures/me';
import { pressButton } from '../../test/pressButton';
import { renderApp, renderScreen } from '../../test/render';
import { createErrorReply, NETWORK_FAILURE, server } from '../../test/server';

const MEMBER_ID = buildMe().id;
const HOUR_MS = 3_600_000;
const UNAUTHENTICATED = createErrorReply(401, 'unauthenticated');

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

async function renderSettings() {
  const rendered = await renderScreen('Settings');
  await waitFor(() => expect(rendered.queryClient.isFetching()).toBe(0));
  return rendered;
}

async function failDeletion() {
  server.on('DELETE /me', NETWORK_FAILURE);
  const rendered = await renderSettings();
  await confirmDeletion();
  await screen.findByText('Needs a connection');
  return rendered;
}

async function refuseNextRequest() {
  server.on('GET /me', UNAUTHENTICATED);
  await expect(getMe()).rejects.toThrow('401');
}

async function expectEmptyDevice() {
  await screen.findByLabelText('Email');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
}

async function expectExpiryWithNote() {
  await screen.findByText("You've been signed out");
  expect(await readDrafts(MEMBER_ID)).toMatchObject([{ text: UNSYNCED_NOTE }]);
}

beforeEach(addUnsyncedNote);

describe('a deletion whose response was lost leaves nothing on the device', () => {
  test('after the next request', async () => {
    await failDeletion();

    await refuseNextRequest();

    await expectEmptyDevice();
  });

  test('after a second confirmation', async () => {
    await failDeletion();
    server.on('GET /me', UNAUTHENTICATED);
    server.on('DELETE /me', UNAUTHENTICATED);

    await pressButton('Delete my account');

    await expectEmptyDevice();
  });

  test('after a restart', async () => {
    const { services } = await failDeletion();
    screen.unmount();
    server.on('GET /me', UNAUTHENTICATED);

    render(<App services={services} />);

    await expectEmptyDevice();
  });

  test('when the server commits it after answering another request', async () => {
    const { queryClient } = await failDeletion();
    await queryClient.refetchQueries();

    await refuseNextRequest();

    await expectEmptyDevice();
  });
});

test('a launch finishes a removal that stopped after the token', async () => {
  await storeDeletionAttempt(MEMBER_ID);

  render(<App services={createFakeServices()} />);

  await expectEmptyDevice();
});

test('a suspended member can delete the account', async () => {
  server.on('GET /me', createErrorReply(403, 'account_suspended'));
  server.on('DELETE /me', null);
  await renderScreen('Settings');
  await screen.findByText('Your account is suspended');

  await confirmDeletion();

  await expectEmptyDevice();
});

describe('unsynced notes are kept', () => {
  test('when the deletion does not reach the server', async () => {
    await failDeletion();

    expect(await readDrafts(MEMBER_ID)).toMatchObject([{ text: UNSYNCED_NOTE }]);
  });

  test('when the session had expired before the deletion', async () => {
    await renderSettings();
    server.on('GET /me', UNAUTHENTICATED);
    server.on('DELETE /me', UNAUTHENTICATED);

    await confirmDeletion();

    await expectExpiryWithNote();
  });

  test('when the session expires after a deletion that was confirmed offline', async () => {
    server.on('GET /me', NETWORK_FAILURE);
    await failDeletion();

    await refuseNextRequest();

    await expectExpiryWithNote();
  });

  test('when the session expires after a response has proved that the deletion failed', async () => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - HOUR_MS);
    await storeDeletionAttempt(MEMBER_ID);
    nowSpy.mockRestore();
    await renderApp();
    await waitFor(async () => expect(await readDeletionAttempt()).toBeNull());

    await refuseNextRequest();

    await expectExpiryWithNote();
  });

  test("when the attempt was another member's", async () => {
    await storeDeletionAttempt('member-priya');
    server.on('GET /me', UNAUTHENTICATED);

    await renderApp();

    await expectExpiryWithNote();
  });
});
