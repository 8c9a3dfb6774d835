import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { invalidateTags } from '../../src/api/cache/invalidateTags';
import { BadgeCelebration } from '../../src/components/BadgeCelebration';
import { getAnnouncements } from '../../test/announcements';
import { buildBadges, buildProgress } from '../../test/fixtures/points';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/render';
import { server } from '../../test/server';

const BANNER_LABEL = 'Badge earned: First Check-in';

async function renderMeTab() {
  server.on('GET /me/progress', buildProgress({ badges: buildBadges({}) }));
  const hosts = <BadgeCelebration />;
  const { queryClient } = await renderScreen('Tabs', { screen: 'Me' }, { hosts });
  await screen.findByText('Fixture');

  async function earnBadge() {
    server.on('GET /me/progress', buildProgress({ badges: buildBadges({ first_check_in: 1 }) }));
    await act(() => invalidateTags(queryClient, ['points']));
    await screen.findByText('Earned');
  }

  return { earnBadge };
}

test('a badge earned behind a sheet is shown once the sheet has closed', async () => {
  const { earnBadge } = await renderMeTab();
  await pressButton(/^Fixture/);
  await earnBadge();
  expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();

  await pressButton('Close');

  expect(await screen.findByLabelText(BANNER_LABEL)).toBeOnTheScreen();
});

test('a badge is announced without interrupting the current speech', async () => {
  const { earnBadge } = await renderMeTab();

  await earnBadge();
  await screen.findByLabelText(BANNER_LABEL);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
    [BANNER_LABEL, { queue: true }],
  ]);
  expect(getAnnouncements()).toEqual([]);
});
