import { screen } from '@testing-library/react-native';

import { buildLeaderboard, buildLeaderboardEntry } from '../../test/fixtures/points';
import { pressButton } from '../../test/pressButton';
import { renderScreen, setOnline } from '../../test/render';
import { NETWORK_FAILURE, server } from '../../test/server';

const mei = buildLeaderboardEntry(1, 'Mei Lin', 162);
const items = [
  mei,
  buildLeaderboardEntry(2, 'Omar Haddad', 148),
  buildLeaderboardEntry(3, 'Hana Okafor', 140),
  buildLeaderboardEntry(4, 'José Díaz', 132),
];

const findEntryLabels = async () =>
  (await screen.findAllByLabelText(/^Rank \d/)).map(
    ({ props }) => props.accessibilityLabel ?? props['aria-label'],
  );

test('the podium is followed by the remaining ranks', async () => {
  server.on('GET /leaderboard', buildLeaderboard({ items }));

  await renderScreen('Leaderboard');

  expect(await findEntryLabels()).toEqual([
    'Rank 2, Omar Haddad, 148 points',
    'Rank 1, Mei Lin, 162 points',
    'Rank 3, Hana Okafor, 140 points',
    'Rank 4, José Díaz, 132 points',
  ]);
});

test('a single entry leaves the other podium ranks empty', async () => {
  server.on('GET /leaderboard', buildLeaderboard({ items: [mei] }));

  await renderScreen('Leaderboard');

  expect(await findEntryLabels()).toEqual(['Rank 1, Mei Lin, 162 points']);
});

test('a viewer outside the top 50 has a pinned row', async () => {
  const viewerEntry = buildLeaderboardEntry(73, 'Alex Moreno', 12);
  server.on('GET /leaderboard', buildLeaderboard({ items, viewerEntry }));

  await renderScreen('Leaderboard');

  expect(await screen.findByLabelText('Rank 73, You, 12 points')).toBeOnTheScreen();
});

test('a viewer without points is not ranked', async () => {
  server.on('GET /leaderboard', buildLeaderboard({ items }));

  await renderScreen('Leaderboard');

  expect(await screen.findByText('Not ranked yet')).toBeOnTheScreen();
});

test("an entry opens the member's profile", async () => {
  server.on('GET /leaderboard', buildLeaderboard({ items }));
  server.hold('GET /members/:id');
  await renderScreen('Leaderboard');

  await pressButton('Rank 4, José Díaz, 132 points');

  expect(await screen.findByRole('heading', { name: 'José Díaz' })).toBeVisible();
});

test('All time loads the all_time period', async () => {
  server.on('GET /leaderboard', ({ query }) =>
    buildLeaderboard({ items: query.period === 'all_time' ? [mei] : [] }),
  );
  const { user } = await renderScreen('Leaderboard');
  await screen.findByText('No points this season yet');

  await user.press(screen.getByRole('button', { name: 'All time' }));

  expect(await screen.findByText('Mei Lin')).toBeOnTheScreen();
});

test('an unreachable server gives the connection error', async () => {
  server.on('GET /leaderboard', NETWORK_FAILURE);

  await renderScreen('Leaderboard');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('the ranking stays readable offline', async () => {
  server.on('GET /leaderboard', buildLeaderboard({ items }));
  await renderScreen('Leaderboard');
  await screen.findByText('Mei Lin');

  setOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Mei Lin')).toBeOnTheScreen();
});
