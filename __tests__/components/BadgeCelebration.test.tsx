import type { QueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { invalidateTags } from '../../src/api/cache/invalidateTags';
import { BadgeCelebration } from '../../src/components/BadgeCelebration';
import { setAppState } from '../../test/appState';
import { buildBadges, buildProgress } from '../../test/fixtures/points';
import { renderScreen } from '../../test/render';
import { server } from '../../test/server';

type ProgressByCode = Parameters<typeof buildBadges>[0];

const findBanner = (title: string) =>
  screen.findByRole('button', { name: `Badge earned: ${title}` });

async function renderCelebration(progressByCode: ProgressByCode = {}) {
  server.on('GET /me/progress', buildProgress({ badges: buildBadges(progressByCode) }));
  const result = await renderScreen('Tabs', { screen: 'Me' }, { hosts: <BadgeCelebration /> });
  await screen.findByText('Fixture');
  return result;
}

async function updateProgress(queryClient: QueryClient, progressByCode: ProgressByCode) {
  server.on('GET /me/progress', buildProgress({ badges: buildBadges(progressByCode) }));
  await act(() => invalidateTags(queryClient, ['points']));
}

test('badges earned before the sign-in are not celebrated', async () => {
  const { queryClient } = await renderCelebration({ first_check_in: 1, regular: 4 });

  await updateProgress(queryClient, { first_check_in: 1, regular: 5 });

  expect(await findBanner('Regular')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Badge earned: First Check-in')).toBeNull();
});

test('a new badge plays one haptic', async () => {
  const { queryClient, services } = await renderCelebration();

  await updateProgress(queryClient, { first_check_in: 1 });
  await findBanner('First Check-in');

  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('a dismissed badge is not celebrated again', async () => {
  const { queryClient, user } = await renderCelebration();
  await updateProgress(queryClient, { first_check_in: 1 });
  await user.press(await findBanner('First Check-in'));

  await updateProgress(queryClient, { first_check_in: 1, photographer: 10 });

  expect(await findBanner('Photographer')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Badge earned: First Check-in')).toBeNull();
});

test('two new badges are celebrated in sequence', async () => {
  const { queryClient, user } = await renderCelebration();
  await updateProgress(queryClient, { first_check_in: 1, photographer: 10 });

  await user.press(await findBanner('First Check-in'));

  expect(await findBanner('Photographer')).toBeOnTheScreen();
});

test('a badge earned in the background waits until the app is active', async () => {
  const { queryClient, services } = await renderCelebration();
  setAppState('background');

  await updateProgress(queryClient, { first_check_in: 1 });
  await screen.findByText('Earned');

  expect(services.haptics.playSuccess).not.toHaveBeenCalled();
});
