import { screen } from '@testing-library/react-native';

import { buildMe } from '../../test/fixtures/me';
import { renderScreen } from '../../test/render';
import { server } from '../../test/server';

const member = buildMe({
  name: '',
  role: null,
  company: null,
  interests: [],
  isProfileComplete: false,
});

const renderProfileSetup = () => renderScreen('ProfileSetup', undefined, { member });

test('saving a name opens Events', async () => {
  server.on('PATCH /me', buildMe());
  const { user } = await renderProfileSetup();

  await user.paste(screen.getByLabelText('Name'), 'Alex Moreno');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Events' })).toBeSelected();
});

test('a name is required', async () => {
  const { user } = await renderProfileSetup();

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /me')).toEqual([]);
});

test('hiding is saved in the request that makes the profile visible', async () => {
  server.on('PATCH /me', buildMe());
  const { user } = await renderProfileSetup();

  await user.paste(screen.getByLabelText('Name'), 'Alex Moreno');
  await user.press(screen.getByRole('switch', { name: 'Hide from attendee lists' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByRole('button', { name: 'Events' });
  expect(server.getBodies('PATCH /me')).toMatchObject([
    { name: 'Alex Moreno', hiddenFromLists: true },
  ]);
});

test('the screen says that attendees can see each other', async () => {
  await renderProfileSetup();

  expect(screen.getByText(/Members can see who is going to an event/)).toBeOnTheScreen();
});

test('"Use another account" signs out', async () => {
  const { user } = await renderProfileSetup();

  await user.press(screen.getByRole('button', { name: 'Use another account' }));

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
