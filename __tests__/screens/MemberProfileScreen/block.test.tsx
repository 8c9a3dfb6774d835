import { screen } from '@testing-library/react-native';

import { buildMemberProfile } from '../../../test/fixtures/members';
import { buildSavedEntry, buildSavedPerson } from '../../../test/fixtures/savedPeople';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { NETWORK_FAILURE, server } from '../../../test/server';

async function openBlockConfirmation() {
  server.on('GET /saved', { items: [buildSavedPerson()], nextCursor: null });
  server.on('GET /members/member-mei', buildMemberProfile({ savedEntry: buildSavedEntry() }));
  const { user } = await renderScreen('Tabs', { screen: 'Saved' });
  await user.press(await screen.findByText('Mei Lin'));
  await pressButton('More options');
  await pressButton('Block');
  await screen.findByText('Block Mei Lin?');
}

test('blocking leaves the profile and removes the member before any refetch', async () => {
  await openBlockConfirmation();
  server.on('PUT /blocks/member-mei', null);
  server.hold('GET /saved');

  await pressButton('Block');

  expect(await screen.findByText('Nobody saved yet')).toBeVisible();
  expect(screen.getByText('Blocked Mei Lin')).toBeOnTheScreen();
});

test('a failed block says so in the sheet', async () => {
  await openBlockConfirmation();
  server.on('PUT /blocks/member-mei', NETWORK_FAILURE);

  await pressButton('Block');

  expect(await screen.findByText('Needs a connection')).toBeVisible();
});
