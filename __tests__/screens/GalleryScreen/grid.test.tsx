import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../test/fixtures/events';
import { buildPhoto, OPEN_UPLOAD_WINDOW } from '../../../test/fixtures/photos';
import { renderScreen, setOnline } from '../../../test/render';
import { NETWORK_FAILURE, server } from '../../../test/server';

const renderGallery = () => renderScreen('Gallery', { eventId: 'event-1' });

beforeEach(() => {
  server.on('GET /events/:id', buildEvent(OPEN_UPLOAD_WINDOW));
  server.on('GET /events/:id/photos', { items: [buildPhoto('photo-1')], nextCursor: null });
});

test('an empty gallery prompts for the first photo', async () => {
  server.on('GET /events/:id/photos', { items: [], nextCursor: null });

  await renderGallery();

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeEnabled();
});

test('the next page loads at the end of the grid', async () => {
  const uploader = { ...buildPhoto('photo-2').uploader, name: 'Tom Becker' };
  server.on('GET /events/:id/photos', ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [buildPhoto('photo-2', { uploader })], nextCursor: null }
      : { items: [buildPhoto('photo-1')], nextCursor: 'page-2' },
  );

  await renderGallery();

  expect(await screen.findByRole('button', { name: 'Photo by Tom Becker' })).toBeOnTheScreen();
});

test('a gallery of 1,000 photos mounts only the visible rows', async () => {
  const items = Array.from({ length: 1000 }, (_, index) => buildPhoto(`photo-${index}`));
  server.on('GET /events/:id/photos', { items, nextCursor: null });

  await renderGallery();

  expect((await screen.findAllByLabelText('Photo by Mei Lin')).length).toBeLessThan(100);
});

test.each([
  {
    changes: { uploadsOpenAt: '2099-01-22T09:30:00Z', timeZone: 'Asia/Tokyo' },
    message: 'You can add photos from Thu 22 Jan at 18:30.',
  },
  {
    changes: { uploadsCloseAt: '2020-01-14T12:00:00Z' },
    message: 'Photos could be added until Tue 14 Jan.',
  },
  { changes: { status: 'cancelled' }, message: 'This event was cancelled' },
] as const)('"$message" replaces the Add button', async ({ changes, message }) => {
  server.on('GET /events/:id', buildEvent({ ...OPEN_UPLOAD_WINDOW, ...changes }));

  await renderGallery();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen();
});

test('offline, the photos stay and adding says that it needs a connection', async () => {
  await renderGallery();
  await screen.findByLabelText('Photo by Mei Lin');

  setOnline(false);

  expect(screen.getByLabelText('Photo by Mei Lin')).toBeOnTheScreen();
  expect(screen.getByText('Adding photos needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
});

test('an unreachable server gives the connection error', async () => {
  server.on('GET /events/:id/photos', NETWORK_FAILURE);

  await renderGallery();

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});
