import { screen } from '@testing-library/react-native';

import { buildMe } from '../../test/fixtures/me';
import { buildBadges, buildLeaderboard, buildProgress } from '../../test/fixtures/points';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/render';
import { NETWORK_FAILURE, server } from '../../test/server';

const renderMe = (member = buildMe()) => renderScreen('Tabs', { screen: 'Me' }, { member });

beforeEach(() => server.on('GET /me/progress', buildProgress()));

test('the hero card shows points, rank and check-ins', async () => {
  server.on('GET /me/progress', buildProgress({ points: 94, rank: 12, checkInCount: 8 }));

  await renderMe();

  expect(await screen.findByLabelText('Points: 94')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank: #12')).toBeOnTheScreen();
  expect(screen.getByLabelText('Check-ins: 8')).toBeOnTheScreen();
});

test('one check-in has a singular label', async () => {
  server.on('GET /me/progress', buildProgress({ checkInCount: 1 }));

  await renderMe();

  expect(await screen.findByLabelText('Check-in: 1')).toBeOnTheScreen();
});

test('a member without points is unranked', async () => {
  await renderMe();

  expect(await screen.findByText('Unranked')).toBeOnTheScreen();
});

test('a badge shows either that it is earned or its progress', async () => {
  const badges = buildBadges({ regular: 5, fixture: 8 });
  server.on('GET /me/progress', buildProgress({ badges }));

  await renderMe();

  expect(await screen.findByRole('button', { name: 'Regular · Earned' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fixture · 8 of 20' })).toBeOnTheScreen();
});

test('pressing a badge explains how to earn it', async () => {
  await renderMe();

  await pressButton(/Photographer/);

  expect(screen.getByText('Add 10 photos to event galleries.')).toBeOnTheScreen();
});

test('the links stay available when the progress fails to load', async () => {
  server.on('GET /me/progress', NETWORK_FAILURE);

  await renderMe();

  expect(await screen.findByText("Couldn't load your badges")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'My QR' })).toBeOnTheScreen();
});

test('Retry loads the badges after a failure', async () => {
  server.on('GET /me/progress', NETWORK_FAILURE);
  const { user } = await renderMe();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('GET /me/progress', buildProgress());

  await user.press(retryButton);

  expect(await screen.findByText('First Check-in')).toBeOnTheScreen();
});

test('the Leaderboard link opens the leaderboard', async () => {
  server.on('GET /leaderboard', buildLeaderboard());
  await renderMe();

  await pressButton('Leaderboard');

  expect(await screen.findByText('No points this season yet')).toBeOnTheScreen();
});

test.each([
  { isOrganizer: true, linkCount: 1 },
  { isOrganizer: false, linkCount: 0 },
])(
  'isOrganizer $isOrganizer gives $linkCount organizer link',
  async ({ isOrganizer, linkCount }) => {
    await renderMe(buildMe({ isOrganizer }));
    await screen.findByText('First Check-in');

    expect(screen.queryAllByRole('button', { name: 'Organizer panel' })).toHaveLength(linkCount);
  },
);
