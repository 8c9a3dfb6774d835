import { screen } from '@testing-library/react-native';

import type { QueuedReport } from '../../../src/api/generated';
import { buildMe } from '../../../test/fixtures/me';
import {
  buildPhotoReport,
  buildProfileReport,
  buildReportedMember,
} from '../../../test/fixtures/organizer';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { createErrorReply, NETWORK_FAILURE, server } from '../../../test/server';

async function renderQueue(report: QueuedReport) {
  server.on('GET /organizer/reports', { items: [report], nextCursor: null });
  const member = buildMe({ isOrganizer: true });
  await renderScreen('OrganizerPanel', undefined, { member });
  await screen.findByText('Tom Becker');
  server.on('GET /organizer/reports', { items: [], nextCursor: null });
}

test('a profile report shows the profile, the reason and the reporter', async () => {
  const member = buildReportedMember({ interests: ['Crypto'], linkUrl: 'https://example.com' });

  await renderQueue(buildProfileReport({ member, text: 'Sells courses' }));

  expect(screen.getByText('Recruiter · Hire Fast')).toBeOnTheScreen();
  expect(screen.getByText('Crypto · https://example.com')).toBeOnTheScreen();
  expect(screen.getByText('Spam')).toBeOnTheScreen();
  expect(screen.getByText('Sells courses')).toBeOnTheScreen();
  expect(screen.getByText('Reported by Mei Lin · 7 Jan')).toBeOnTheScreen();
});

test('a photo report shows the photo', async () => {
  await renderQueue(buildPhotoReport());

  expect(screen.getByLabelText('Reported photo from Demo night')).toBeOnTheScreen();
});

test('a deleted photo cannot be removed', async () => {
  await renderQueue(buildPhotoReport({ photo: null }));

  expect(screen.getByText('This photo has since been deleted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove photo' })).not.toBeOnTheScreen();
});

test.each([{ isOrganizer: true }, { isSuspended: true }])(
  'a member with %j cannot be suspended',
  async (flags) => {
    await renderQueue(buildProfileReport({ member: buildReportedMember(flags) }));

    expect(screen.queryByRole('button', { name: 'Suspend member' })).not.toBeOnTheScreen();
  },
);

test.each([
  {
    report: buildPhotoReport(),
    action: 'Remove photo',
    confirmation: 'Remove',
    route: 'DELETE /organizer/photos/photo-1',
  },
  {
    report: buildProfileReport({
      member: buildReportedMember({ photoUrl: '/organizer/photos/a' }),
    }),
    action: 'Remove profile photo',
    confirmation: 'Remove',
    route: 'DELETE /organizer/reports/report-1/profile-photo',
  },
  {
    report: buildProfileReport(),
    action: 'Suspend member',
    confirmation: 'Suspend',
    route: 'PUT /organizer/suspensions/member-tom',
  },
  {
    report: buildProfileReport(),
    action: 'Dismiss report',
    confirmation: 'Dismiss',
    route: 'POST /organizer/reports/report-1/dismiss',
  },
] as const)('$action sends $route', async ({ report, action, confirmation, route }) => {
  server.on(route, null);
  await renderQueue(report);

  await pressButton(action);
  await pressButton(confirmation);

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  expect(server.getRequests(route)).toHaveLength(1);
});

test('cancelling the confirmation sends nothing', async () => {
  await renderQueue(buildProfileReport());

  await pressButton('Suspend member');
  await pressButton('Cancel');

  expect(server.getRequests('PUT /organizer/suspensions/:id')).toEqual([]);
});

test('a failed action shows its error in the open sheet', async () => {
  server.on('PUT /organizer/suspensions/:id', NETWORK_FAILURE);
  await renderQueue(buildProfileReport());

  await pressButton('Suspend member');
  await pressButton('Suspend');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('Suspend Tom Becker?')).toBeOnTheScreen();
});

test('a report that another organizer closed leaves the queue', async () => {
  server.on('POST /organizer/reports/:id/dismiss', createErrorReply(404, 'report_not_open'));
  await renderQueue(buildProfileReport());

  await pressButton('Dismiss report');
  await pressButton('Dismiss');

  expect(await screen.findByText('This was already handled')).toBeOnTheScreen();
  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});
