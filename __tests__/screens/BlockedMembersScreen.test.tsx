import { screen } from '@testing-library/react-native';

import { buildMemberSummary } from '../../test/fixtures/members';
import { renderScreen } from '../../test/render';
import { NETWORK_FAILURE, server } from '../../test/server';

async function renderWithBlockedMember() {
  server.on('GET /blocks', { items: [buildMemberSummary()], nextCursor: null });
  const { user } = await renderScreen('BlockedMembers');
  return { user, unblockButton: await screen.findByRole('button', { name: 'Unblock Mei Lin' }) };
}

test('unblocking removes the member from the list', async () => {
  const { user, unblockButton } = await renderWithBlockedMember();
  server.on('DELETE /blocks/member-mei', null);
  server.on('GET /blocks', { items: [], nextCursor: null });

  await user.press(unblockButton);

  expect(await screen.findByText('Nobody is blocked')).toBeVisible();
  expect(await screen.findByText('Unblocked Mei Lin')).toBeOnTheScreen();
});

test('a failed unblock says so and keeps the member listed', async () => {
  const { user, unblockButton } = await renderWithBlockedMember();
  server.on('DELETE /blocks/member-mei', NETWORK_FAILURE);

  await user.press(unblockButton);

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('Mei Lin')).toBeVisible();
});
