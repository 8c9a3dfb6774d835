import { act, screen } from '@testing-library/react-native';

import { invalidateTags } from '../../../src/api/cache/invalidateTags';
import type { MemberProfile } from '../../../src/api/generated';
import { buildEventReference, buildMemberProfile } from '../../../test/fixtures/members';
import { buildSavedEntry, buildSavedPerson } from '../../../test/fixtures/savedPeople';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { createErrorReply, NETWORK_FAILURE, server } from '../../../test/server';

async function renderProfile(overrides: Partial<MemberProfile> = {}) {
  const profile = buildMemberProfile(overrides);
  server.on(`GET /members/${profile.id}`, profile);
  const result = await renderScreen('MemberProfile', { memberId: profile.id });
  await screen.findByRole('heading', { name: profile.name });
  return result;
}

test('an interest that the viewer shares is marked, whatever its case', async () => {
  await renderProfile({ interests: ['evals', 'RAG'] });

  expect(screen.getByLabelText('Search for evals, an interest you share')).toBeVisible();
  expect(screen.getByLabelText('Search for RAG')).toBeVisible();
});

test('the link shows its host and opens the whole URL', async () => {
  const { user, services } = await renderProfile({ linkUrl: 'https://www.github.com/meilin' });

  await user.press(screen.getByRole('link', { name: 'Open github.com' }));

  expect(services.links.openUrl).toHaveBeenCalledWith('https://www.github.com/meilin');
});

test('shared events say where the two met and where both are going', async () => {
  const meetingEvent = buildEventReference();
  const futureEvent = buildEventReference({
    id: 'event-future',
    startsAt: '2099-01-21T18:30:00Z',
    endsAt: '2099-01-21T21:00:00Z',
  });

  await renderProfile({
    sharedEvents: [futureEvent, meetingEvent],
    savedEntry: buildSavedEntry({ event: meetingEvent }),
  });

  expect(screen.getByText('14 Jan · You met here')).toBeVisible();
  expect(screen.getByText('21 Jan · Both going')).toBeVisible();
});

test('saving opens the note editor', async () => {
  server.on('PUT /saved/member-mei', buildSavedPerson({ note: '' }));
  await renderProfile();

  await pressButton('Save');

  expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('');
});

test('saving without a connection says so', async () => {
  server.on('PUT /saved/member-mei', NETWORK_FAILURE);
  await renderProfile();

  await pressButton('Save');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('Undo after unsaving restores the note', async () => {
  server.on('DELETE /saved/member-mei', null);
  server.on('POST /saved/member-mei/restore', buildSavedPerson());
  await renderProfile({ savedEntry: buildSavedEntry() });
  await pressButton('Saved. Unsave Mei Lin');
  await screen.findByRole('button', { name: 'Save' });

  await pressButton('Undo');

  expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Runs nightly evals');
});

test("the viewer's own profile offers editing instead of Save and the menu", async () => {
  await renderProfile({ id: 'member-alex', name: 'Alex Moreno' });

  expect(screen.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Save|More options)$/ })).not.toBeOnTheScreen();
});

test('a deleted member shows the not-found state', async () => {
  server.on('GET /members/member-mei', createErrorReply(404, 'member_not_found'));

  await renderScreen('MemberProfile', { memberId: 'member-mei' });

  expect(await screen.findByText("This profile isn't available")).toBeVisible();
});

test('a member deleted while on screen shows the not-found state', async () => {
  const { queryClient } = await renderProfile();
  server.on('GET /members/member-mei', createErrorReply(404, 'member_not_found'));

  await act(() => invalidateTags(queryClient, ['members']));

  expect(await screen.findByText("This profile isn't available")).toBeVisible();
});
