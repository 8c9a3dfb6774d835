import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { invalidateTags } from '../../../src/api/cache/invalidateTags';
import { getAnnouncements } from '../../../test/announcements';
import { buildPhoto } from '../../../test/fixtures/photos';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { server } from '../../../test/server';

const items = ['photo-1', 'photo-2', 'photo-3'].map((id) => buildPhoto(id));

async function renderViewer(photoId: string) {
  const result = await renderScreen('PhotoViewer', { eventId: 'event-1', photoId });
  await screen.findByText('Mei Lin');
  return result;
}

function dragPhoto(translationX: number) {
  const gesture = getByGestureTestId('photo-pan');
  return act(async () => fireGestureHandler(gesture, [{ translationX: 0 }, { translationX }]));
}

beforeEach(() => server.on('GET /events/:id/photos', { items, nextCursor: null }));

test('the viewer opens at the chosen photo', async () => {
  await renderViewer('photo-2');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test.each([
  { translationX: -400, position: '3 of 3' },
  { translationX: 400, position: '1 of 3' },
  { translationX: -20, position: '2 of 3' },
])('a drag of $translationX points shows $position', async ({ translationX, position }) => {
  await renderViewer('photo-2');

  await dragPhoto(translationX);

  expect(await screen.findByText(position)).toBeOnTheScreen();
});

test('a drag does not change the page while the photo is zoomed', async () => {
  await renderViewer('photo-2');
  const pinch = getByGestureTestId('photo-pinch');
  await act(async () => fireGestureHandler(pinch, [{ scale: 1 }, { scale: 1 }, { scale: 2 }]));

  await dragPhoto(-400);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('the Next button works like a swipe', async () => {
  await renderViewer('photo-1');

  await pressButton('Next photo');

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

test('a page change is announced', async () => {
  await renderViewer('photo-1');

  await dragPhoto(-400);

  await screen.findByText('2 of 3');
  expect(getAnnouncements().at(-1)).toBe('2 of 3 · Photo by Mei Lin');
});

test('the current photo stays on screen when a newer one arrives', async () => {
  const { queryClient } = await renderViewer('photo-2');
  server.on('GET /events/:id/photos', { items: [buildPhoto('new'), ...items], nextCursor: null });

  await act(() => invalidateTags(queryClient, ['photos']));

  expect(await screen.findByText('3 of 4')).toBeOnTheScreen();
});

test('the next page loads near the end of the loaded photos', async () => {
  server.on('GET /events/:id/photos', ({ query }) =>
    query.cursor
      ? { items: [buildPhoto('photo-4')], nextCursor: null }
      : { items, nextCursor: 'a' },
  );

  await renderViewer('photo-3');

  expect(await screen.findByText('3 of 4')).toBeOnTheScreen();
});
