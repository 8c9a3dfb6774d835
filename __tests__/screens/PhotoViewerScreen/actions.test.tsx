import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { EventPhoto } from '../../../src/api/generated';
import { buildMe } from '../../../test/fixtures/me';
import { buildPhoto, OWN_UPLOADER } from '../../../test/fixtures/photos';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { createErrorReply, NETWORK_FAILURE, server } from '../../../test/server';

const ownPhoto = buildPhoto('photo-1', { uploader: OWN_UPLOADER });
const otherPhoto = buildPhoto('photo-1');

function servePhotos(...items: EventPhoto[]) {
  server.on('GET /events/:id/photos', { items, nextCursor: null });
}

async function openPhoto(photo: EventPhoto, member = buildMe()) {
  servePhotos(photo);
  const { user } = await renderScreen('Gallery', { eventId: 'event-1' }, { member });
  await pressButton(/^Photo by/);
  return { user };
}

test.each([
  { viewer: 'the uploader', photo: ownPhoto, isOrganizer: false, labels: ['Delete photo'] },
  { viewer: 'another member', photo: otherPhoto, isOrganizer: false, labels: ['Report photo'] },
  {
    viewer: 'an organizer',
    photo: otherPhoto,
    isOrganizer: true,
    labels: ['Report photo', 'Remove photo'],
  },
])('$viewer is offered $labels', async ({ photo, isOrganizer, labels }) => {
  await openPhoto(photo, buildMe({ isOrganizer }));

  await pressButton('Photo options');

  const options = screen.getAllByText(/^(Delete|Report|Remove) photo$/);
  expect(options.flatMap(({ children }) => children)).toEqual(labels);
});

test.each([
  { outcome: 'succeeds', reply: null },
  { outcome: 'returns 404', reply: createErrorReply(404, 'photo_not_found') },
])('a photo leaves the gallery when its deletion $outcome', async ({ reply }) => {
  server.on('DELETE /photos/photo-1', reply);
  await openPhoto(ownPhoto);
  servePhotos();

  await pressButton('Photo options');
  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

test('a failed deletion shows its error in the sheet', async () => {
  server.on('DELETE /photos/photo-1', NETWORK_FAILURE);
  await openPhoto(ownPhoto);

  await pressButton('Photo options');
  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('a report targets the photo on screen', async () => {
  server.on('POST /reports', { id: 'report-1' });
  const { user } = await openPhoto(otherPhoto);

  await pressButton('Photo options');
  await pressButton('Report photo');
  await user.press(await screen.findByRole('radio', { name: 'Spam' }));
  await pressButton('Send report');
  await screen.findByText(/^Report sent/);

  expect(server.getBodies('POST /reports')).toEqual([
    { targetType: 'photo', targetId: 'photo-1', reason: 'spam', text: null },
  ]);
});

test('an organizer removes a photo after confirming', async () => {
  server.on('DELETE /organizer/photos/photo-1', null);
  await openPhoto(otherPhoto, buildMe({ isOrganizer: true }));
  servePhotos();

  await pressButton('Photo options');
  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

test('a photo that was removed while on screen shows the not-found state', async () => {
  await openPhoto(otherPhoto);
  servePhotos();

  fireEvent(screen.getByTestId('full-size-photo'), 'error', { nativeEvent: { error: '404' } });

  expect(await screen.findByText("This photo isn't available")).toBeOnTheScreen();
});

test('a photo that fails to load offers Retry', async () => {
  await openPhoto(otherPhoto);

  fireEvent(screen.getByTestId('full-size-photo'), 'error', { nativeEvent: { error: 'timeout' } });

  expect(await screen.findByRole('button', { name: /Retry$/ })).toBeOnTheScreen();
});

test('a downward drag closes the viewer', async () => {
  await openPhoto(otherPhoto);
  const drag = [{ translationY: 0 }, { translationY: 200 }];

  await act(async () => fireGestureHandler(getByGestureTestId('photo-pan'), drag));

  await waitFor(() => expect(screen.queryByText('1 of 1')).not.toBeOnTheScreen());
});
