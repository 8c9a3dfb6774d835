import { screen, waitFor } from '@testing-library/react-native';

import { buildMemberSummary, buildSearchResults } from '../../../test/fixtures/members';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, setOnline } from '../../../test/render';
import { NETWORK_FAILURE, server } from '../../../test/server';

const buildPage = (name: string, nextCursor: string | null = null) => ({
  items: [buildMemberSummary({ id: name, name })],
  nextCursor,
});

const renderSearch = (query: string) =>
  renderScreen('Tabs', { screen: 'People', params: { query } });

test('results are grouped, and an empty group has no heading', async () => {
  server.on(
    'GET /members',
    buildSearchResults({ byName: buildPage('Rag Rao'), byInterest: buildPage('Mei Lin') }),
  );

  await renderSearch('rag');

  await screen.findByText('Mei Lin');
  expect(
    screen.getAllByRole('heading', { name: /^By / }).map(({ props }) => props.children),
  ).toEqual(['By name', 'By interest']);
});

test('beside other groups, a group shows four members until it is expanded', async () => {
  const items = ['Ra 1', 'Ra 2', 'Ra 3', 'Ra 4', 'Ra 5'].flatMap((name) => buildPage(name).items);
  const byName = { items, nextCursor: null };
  server.on('GET /members', buildSearchResults({ byName, byInterest: buildPage('Mei Lin') }));
  await renderSearch('ra');
  expect(await screen.findAllByText(/^Ra \d$/)).toHaveLength(4);

  await pressButton('Show more by name');

  expect(await screen.findAllByText(/^Ra \d$/)).toHaveLength(5);
});

test('each group loads its own next pages', async () => {
  server.on('GET /members', buildSearchResults({ byCompany: buildPage('Mei Lin', 'cursor-2') }));
  server.on('GET /members/search/company', ({ query }) =>
    query.cursor === 'cursor-2' ? buildPage('Omar Haddad', 'cursor-3') : buildPage('Hana Okafor'),
  );
  await renderSearch('vector');

  await pressButton('Show more by company');
  await screen.findByText('Omar Haddad');
  await pressButton('Show more by company');

  expect(await screen.findByText('Hana Okafor')).toBeVisible();
  expect(screen.queryByText('Show more')).not.toBeOnTheScreen();
});

test('a failed next page can be retried', async () => {
  server.on('GET /members', buildSearchResults({ byName: buildPage('Mei Lin', 'cursor-2') }));
  server.on('GET /members/search/name', NETWORK_FAILURE);
  const { user } = await renderSearch('me');
  await pressButton('Show more by name');
  const retryButton = await screen.findByRole('button', { name: "Couldn't load more. Retry" });
  server.on('GET /members/search/name', buildPage('Omer Haddad'));

  await user.press(retryButton);

  expect(await screen.findByText('Omer Haddad')).toBeVisible();
});

test('a slow earlier response does not replace a newer one', async () => {
  const respondToEarlierSearch = server.hold('GET /members');
  const { user, queryClient } = await renderSearch('me');
  await waitFor(() => expect(server.getRequests('GET /members')).toHaveLength(1));
  server.on('GET /members', buildSearchResults({ byName: buildPage('Omar Haddad') }));
  await user.paste(screen.getByRole('searchbox'), 'omar');
  await screen.findByText('Omar Haddad');

  respondToEarlierSearch(buildSearchResults({ byName: buildPage('Mei Lin') }));

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByText('Mei Lin')).not.toBeOnTheScreen();
});

test('a search made offline does not show the previous results as its own', async () => {
  server.on('GET /members', buildSearchResults({ byName: buildPage('Mei Lin') }));
  const { user } = await renderSearch('mei');
  await screen.findByText('Mei Lin');
  setOnline(false);

  await user.paste(screen.getByRole('searchbox'), 'omar');

  expect(await screen.findByText('Needs a connection')).toBeVisible();
  expect(screen.queryByText('Mei Lin')).not.toBeOnTheScreen();
});
