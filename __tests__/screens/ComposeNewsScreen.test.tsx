import { fireEvent, screen } from '@testing-library/react-native';

import type { NewsRequest } from '../../src/api/generated';
import { buildMe } from '../../test/fixtures/me';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/render';
import { NETWORK_FAILURE, server } from '../../test/server';

const SEND_ROUTE = 'POST /organizer/news';

async function composeNews(title: string, body: string) {
  server.on('GET /organizer/reports', { items: [], nextCursor: null });
  const member = buildMe({ isOrganizer: true });
  await renderScreen('OrganizerPanel', undefined, { member });
  await pressButton('Write news');
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  fireEvent.changeText(screen.getByLabelText('Message'), body);
}

async function composeAndFailToSend() {
  server.on(SEND_ROUTE, NETWORK_FAILURE);
  await composeNews('Demo night', 'Doors open at six.');
  await pressButton('Send news');
  await pressButton('Send now');
  await screen.findByText('Needs a connection');
  server.on(SEND_ROUTE, null);
  await pressButton('Keep editing');
}

const countDistinctIds = () =>
  new Set((server.getBodies(SEND_ROUTE) as NewsRequest[]).map(({ id }) => id)).size;

test('the preview shows the typed text', async () => {
  await composeNews('Demo night', 'Doors open at six.');

  expect(await screen.findByText('Demo night')).toBeOnTheScreen();
  expect(screen.getByText('Doors open at six.')).toBeOnTheScreen();
});

test('confirmed news is sent trimmed and closes the form', async () => {
  server.on(SEND_ROUTE, null);
  await composeNews(' Demo night ', 'Doors open at six.\n');

  await pressButton('Send news');
  await pressButton('Send now');

  expect(await screen.findByText('News sent')).toBeOnTheScreen();
  expect(server.getBodies(SEND_ROUTE)).toEqual([
    { id: expect.any(String), title: 'Demo night', body: 'Doors open at six.' },
  ]);
  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});

test.each([
  { title: '   ', body: 'Hello', error: 'Add a title.' },
  { title: 'Hello', body: '', error: 'Add a message.' },
  { title: 'a'.repeat(61), body: 'Hello', error: 'Use 60 characters or fewer.' },
  { title: 'Hello', body: 'a'.repeat(201), error: 'Use 200 characters or fewer.' },
])('invalid text is refused with "$error"', async ({ title, body, error }) => {
  await composeNews(title, body);

  await pressButton('Send news');

  expect(await screen.findByText(error)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send now' })).not.toBeOnTheScreen();
});

test('the limits count code points', async () => {
  await composeNews('🎉'.repeat(60), '🎉'.repeat(200));

  await pressButton('Send news');

  expect(await screen.findByRole('button', { name: 'Send now' })).toBeOnTheScreen();
});

test('sending the same text again reuses its id', async () => {
  await composeAndFailToSend();

  await pressButton('Send news');
  await pressButton('Send now');
  await screen.findByText('News sent');

  expect(countDistinctIds()).toBe(1);
});

test('text edited after a failure gets a new id', async () => {
  await composeAndFailToSend();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Doors open at seven.');

  await pressButton('Send news');
  await pressButton('Send now');
  await screen.findByText('News sent');

  expect(countDistinctIds()).toBe(2);
});

test('going back asks before discarding typed text', async () => {
  await composeNews('Demo night', '');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
