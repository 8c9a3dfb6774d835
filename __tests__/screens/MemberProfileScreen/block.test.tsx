import { screen } from '@testing-library/react-native';

import { buildMemberProfile } from '../../../test/fixtures/members';
import { buildSavedEntry, buildSavedPerson } from '../../../test/fixtures/savedPeople';
import { renderScreen } from '../../../test/render';
import { NETWORK_FAILURE, server } from '../../../test/server';

async function openBlockConfirmation() {
  server.on('GET /saved', { items: [buildSavedPerson()], nextCursor: null });
  server.on('GET /members/member-mei', buildMemberProfile({ savedEntry: buildSavedEntry() }));
  const { user } = await renderScreen('Tabs', { screen: 'Saved' });
  await user.press(await screen.findByText('Mei Lin'));
  await user.press(await screen.findByRole('button', { name: 'More options' }));
  await user.press(screen.getByRole('button', { name: 'Block' }));
  await screen.findByText('Block Mei Lin?');
  return user;
}

test('blocking leaves the profile and removes the member before any refetch', async () => {
  const user = await openBlockConfirmation();
  server.on('PUT /blocks/member-mei', null);
  server.hold('GET /saved');

  await user.press(screen.getByRole('button', { name: 'Block' }));

  expect(await screen.findByText('Nobody saved yet')).toBeVisible();
  expect(screen.getByText('Blocked Mei Lin')).toBeOnTheScreen();
});

test('a failed block says so in the sheet', async () => {
  const user = await openBlockConfirmation();
  server.on('PUT /blocks/member-mei', NETWORK_FAILURE);

  await user.press(screen.getByRole('button', { name: 'Block' }));

  expect(await screen.findByText('Needs a connection')).toBeVisible();
});
