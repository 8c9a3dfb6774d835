import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/render';

test('on iOS, a bottom tab states its role and position', async () => {
  await renderScreen('Tabs', { screen: 'People' });

  expect(await screen.findByLabelText('People, tab, 2 of 5')).toBeSelected();
});

test('on iOS, a segment states its role and position', async () => {
  await renderScreen('Tabs', { screen: 'Events' });

  expect(await screen.findByLabelText('Past, tab, 3 of 3')).not.toBeSelected();
});
