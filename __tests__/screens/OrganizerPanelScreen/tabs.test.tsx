import { screen } from '@testing-library/react-native';

import type { AuditEntry, SuspendedMember } from '../../../src/api/generated';
import { buildMe } from '../../../test/fixtures/me';
import { buildReportedMember, buildServerStatus } from '../../../test/fixtures/organizer';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { server } from '../../../test/server';

async function renderTab(name: string) {
  server.on('GET /organizer/reports', { items: [], nextCursor: null });
  const member = buildMe({ isOrganizer: true });
  const { user } = await renderScreen('OrganizerPanel', undefined, { member });
  await user.press(await screen.findByRole('button', { name }));
  return user;
}

test('a reinstated member leaves the suspended list', async () => {
  const suspended: SuspendedMember = {
    member: buildReportedMember(),
    suspendedAt: '2027-01-07T12:00:00Z',
    suspendedByName: 'Priya Raman',
  };
  server.on('GET /organizer/suspensions', { items: [suspended], nextCursor: null });
  server.on('DELETE /organizer/suspensions/member-tom', () => {
    server.on('GET /organizer/suspensions', { items: [], nextCursor: null });
    return null;
  });
  await renderTab('Suspended');

  await pressButton('Reinstate Tom Becker');
  await pressButton('Reinstate member');

  expect(await screen.findByText('Nobody is suspended')).toBeOnTheScreen();
});

test('the history names the organizer, also when the member is deleted', async () => {
  const entry: AuditEntry = {
    id: 'entry-1',
    kind: 'suspend_member',
    organizerName: 'Priya Raman',
    memberName: null,
    createdAt: '2027-01-07T12:00:00Z',
  };
  server.on('GET /organizer/audit-log', { items: [entry], nextCursor: null });

  await renderTab('History');

  expect(await screen.findByText('Suspended a former member')).toBeOnTheScreen();
  expect(screen.getByText(/^Priya Raman · 7 Jan/)).toBeOnTheScreen();
});

test('the status shows the error of a failed sync beside the last success', async () => {
  server.on('GET /organizer/status', buildServerStatus({ syncError: 'pretix answered 401' }));

  await renderTab('Status');

  expect(await screen.findByText('pretix answered 401')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced: 7 Jan/)).toBeOnTheScreen();
});

test('the status says when no sync has finished', async () => {
  server.on('GET /organizer/status', buildServerStatus({ lastSyncedAt: null }));

  await renderTab('Status');

  expect(await screen.findByText('No sync has finished yet')).toBeOnTheScreen();
});

test('the status counts stuck bookings and failed deliveries', async () => {
  const status = buildServerStatus({ stuckBookingCount: 3, failedDeliveryCount: 7 });
  server.on('GET /organizer/status', status);

  await renderTab('Status');

  expect((await screen.findAllByText(/^\d+$/)).map(({ children }) => children)).toEqual([
    ['3'],
    ['7'],
  ]);
});
