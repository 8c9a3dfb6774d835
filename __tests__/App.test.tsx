import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../App';
import { createFakeServices } from '../test/fakeServices';

test('a render error shows a recovery screen whose button reloads the app', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Overlay = jest.fn((): null => {
    throw new Error('render failed');
  });
  render(
    <App services={createFakeServices()}>
      <Overlay />
    </App>,
  );
  const reloadButton = await screen.findByRole('button', { name: 'Reload Centroid' });
  Overlay.mockImplementation(() => null);

  await userEvent.press(reloadButton);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
