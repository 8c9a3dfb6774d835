import { screen, waitFor } from '@testing-library/react-native';

import { getAnnouncements } from '../../../test/announcements';
import { buildMemberProfile } from '../../../test/fixtures/members';
import { buildSavedEntry } from '../../../test/fixtures/savedPeople';
import { buildScanEvent, buildScanResult } from '../../../test/fixtures/scans';
import { pressButton } from '../../../test/pressButton';
import { createErrorReply, Reply, server } from '../../../test/server';
import { renderViewfinder } from './helpers';

async function scanWithReply(reply: object) {
  server.on('POST /scan', reply);
  const rendered = await renderViewfinder();
  rendered.showCode();
  return rendered;
}

function scanAtLiveEvent(eventOverrides: Parameters<typeof buildScanEvent>[0]) {
  const event = buildScanEvent(eventOverrides);
  return scanWithReply(buildScanResult({ outcome: 'saved_only', event, pointsAwarded: 0 }));
}

test('a check-in shows the member, the event and the points', async () => {
  await scanWithReply(buildScanResult());

  expect(await screen.findByText('Saved & checked in')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Mei Lin' })).toBeOnTheScreen();
  expect(screen.getByText('Demo night')).toBeOnTheScreen();
  expect(await screen.findByText('+10')).toBeOnTheScreen();
});

test('a saved member is confirmed with a haptic', async () => {
  const { services } = await scanWithReply(buildScanResult());

  await waitFor(() => expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1));
});

test('a check-in of only the scanned member shows no points', async () => {
  await scanWithReply(buildScanResult({ pointsAwarded: 0 }));

  expect(await screen.findByText('Saved & checked in')).toBeOnTheScreen();
  expect(screen.queryByText(/^\+\d/)).not.toBeOnTheScreen();
});

test('a repeat check-in shows no points', async () => {
  await scanWithReply(buildScanResult({ outcome: 'already_checked_in', pointsAwarded: 0 }));

  expect(await screen.findByText("You're both already checked in")).toBeOnTheScreen();
  expect(screen.queryByText(/^\+\d/)).not.toBeOnTheScreen();
});

test('without a live event the member is only saved', async () => {
  await scanWithReply(buildScanResult({ outcome: 'saved_only', event: null, pointsAwarded: 0 }));

  expect(await screen.findByText('Saved — no live event to check in.')).toBeOnTheScreen();
});

test.each([
  [{ isScannerRegistered: false }, "You're not registered for Demo night.", 1],
  [
    { isScannerRegistered: false, isRegistrationOpen: false },
    "You're not registered for Demo night.",
    0,
  ],
  [{ isScannedMemberRegistered: false }, "Mei Lin isn't registered for Demo night.", 0],
  [
    { isScannerRegistered: false, isScannedMemberRegistered: false },
    'Neither of you is registered for Demo night.',
    1,
  ],
])(
  'a live event with %j says "%s" and has %i Register buttons',
  async (event, message, buttonCount) => {
    await scanAtLiveEvent(event);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Register' })).toHaveLength(buttonCount);
  },
);

test('registering from the card checks in with the same code', async () => {
  const { user } = await scanAtLiveEvent({ isScannerRegistered: false });
  const registerButton = await screen.findByRole('button', { name: 'Register' });
  server.on('POST /events/event-1/register', { state: 'registered' });
  server.on('POST /scan', buildScanResult());

  await user.press(registerButton);

  expect(await screen.findByText('Saved & checked in')).toBeOnTheScreen();
});

test.each([
  [createErrorReply(409, 'event_full'), 'Event is full.'],
  [createErrorReply(502, 'booking_failed'), "Couldn't book your spot, try again."],
  [
    new Reply(202, { state: 'pending' }),
    "We're still confirming your spot. Scan again in a moment.",
  ],
])('the registration reply %j shows "%s"', async (reply, message) => {
  await scanAtLiveEvent({ isScannerRegistered: false });
  server.on('POST /events/event-1/register', reply);

  await pressButton('Register');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  [404, 'code_not_recognised', 'Code not recognised.'],
  [400, 'own_code', "That's your own code."],
])('%i %s shows "%s"', async (status, code, message) => {
  await scanWithReply(createErrorReply(status, code));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a QR code of another kind is refused without a request', async () => {
  const { showPayload } = await renderViewfinder();

  showPayload('https://example.com/menu');

  expect(screen.getByText('Code not recognised.')).toBeOnTheScreen();
  expect(server.getRequests('POST /scan')).toEqual([]);
});

test('Add note opens the profile with the note focused', async () => {
  server.on('GET /members/member-mei', buildMemberProfile({ savedEntry: buildSavedEntry() }));
  await scanWithReply(buildScanResult());

  await pressButton('Add note');

  expect(await screen.findByLabelText('Your note')).toHaveProp('autoFocus', true);
});

test('a check-in is announced with its event and points', async () => {
  await scanWithReply(buildScanResult());

  await screen.findByText('Saved & checked in');
  expect(getAnnouncements()).toEqual([
    'Mei Lin · Saved & checked in · Demo night · 10 points earned',
  ]);
});
