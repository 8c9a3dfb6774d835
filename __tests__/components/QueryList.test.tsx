import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { RefreshControl, Text } from 'react-native';

import { QueryList } from '../../src/components/QueryList';
import { renderComponent } from '../../test/render';

type Query = ComponentProps<typeof QueryList>['query'];

async function renderList(items: string[] | undefined, overrides: Partial<Query> = {}) {
  const query = {
    data: items,
    error: null,
    isFetching: false,
    isPaused: false,
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...overrides,
  };
  await renderComponent(
    <QueryList
      query={query}
      items={items}
      empty={<Text>Nobody</Text>}
      renderItem={({ item }) => <Text>{item}</Text>}
    />,
  );
  return query;
}

test('a first fetch shows the skeleton', async () => {
  await renderList(undefined, { isFetching: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a paused first fetch asks for a connection', async () => {
  await renderList(undefined, { isPaused: true });

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});

test('Retry refetches after a failed first fetch', async () => {
  const query = await renderList(undefined, { error: new Error('status 500') });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('cached rows stay after a failed refetch', async () => {
  await renderList(['Mei'], { error: new Error('status 500') });

  expect(await screen.findByText('Mei')).toBeOnTheScreen();
});

test('no rows show the empty state', async () => {
  await renderList([]);

  expect(screen.getByText('Nobody')).toBeOnTheScreen();
});

test('reaching the end fetches the next page', async () => {
  const query = await renderList(['Mei'], { hasNextPage: true });

  await waitFor(() => expect(query.fetchNextPage).toHaveBeenCalledTimes(1));
});

test('a failed next page is fetched again only on request', async () => {
  const query = await renderList(['Mei'], { hasNextPage: true, isFetchNextPageError: true });

  await userEvent.press(await screen.findByRole('button', { name: "Couldn't load more. Retry" }));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('a failed pull to refresh is reported', async () => {
  await renderList(['Mei'], { refetch: () => Promise.reject(new Error('status 500')) });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});
