import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/render';

test('a signed-in member starts on the Events tab', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Events' })).toBeSelected();
});
