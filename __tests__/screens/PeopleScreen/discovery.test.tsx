import { screen } from '@testing-library/react-native';

import { formatSuggestionsTitle } from '../../../src/screens/PeopleScreen/formatSuggestionsTitle';
import {
  buildEventReference,
  buildMemberSummary,
  buildSearchResults,
} from '../../../test/fixtures/members';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { createErrorReply, server } from '../../../test/server';

const renderPeople = () => renderScreen('Tabs', { screen: 'People' });

beforeEach(() => {
  server.on('GET /suggestions', { event: null, items: [] });
  server.on('GET /members/discovery', {
    popularInterests: ['Agents'],
    newMembers: [buildMemberSummary()],
  });
});

test('an interest chip searches for its tag', async () => {
  server.on('GET /members', buildSearchResults());
  await renderPeople();

  await pressButton('Search for Agents');

  await screen.findByText('No matches.');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('Agents');
  expect(server.getRequests('GET /members').map(({ query }) => query)).toEqual([{ q: 'Agents' }]);
});

test("a new member's profile opens before its request is answered", async () => {
  server.hold('GET /members/member-mei');
  const { user } = await renderPeople();

  await user.press(await screen.findByText('Mei Lin'));

  expect(await screen.findByRole('heading', { name: 'Mei Lin' })).toBeVisible();
});

test('people to meet are shown for the next event', async () => {
  const member = buildMemberSummary({ id: 'member-omar', name: 'Omar Haddad' });
  server.on('GET /suggestions', {
    event: buildEventReference(),
    items: [{ member, sharedInterests: ['Agents'] }],
  });

  await renderPeople();

  expect(
    await screen.findByRole('button', { name: 'Omar Haddad, also into Agents' }),
  ).toBeVisible();
});

test('failed suggestions do not hide new members', async () => {
  server.on('GET /suggestions', createErrorReply(500, 'internal_error'));

  await renderPeople();

  expect(await screen.findByText('Mei Lin')).toBeVisible();
});

test('a community without other members gets an empty state', async () => {
  server.on('GET /members/discovery', { popularInterests: [], newMembers: [] });

  await renderPeople();

  expect(await screen.findByText("You're one of the first")).toBeVisible();
});

test.each([
  ['2027-01-14T09:00:00Z', 'People to meet today'],
  ['2027-01-13T23:30:00Z', 'People to meet tomorrow'],
  ['2027-01-08T09:00:00Z', 'People to meet on Thursday'],
  ['2027-01-07T09:00:00Z', 'People to meet on 14 Jan'],
])('at %s an event on 14 January is titled "%s"', (now, expectedTitle) => {
  expect(formatSuggestionsTitle(buildEventReference(), new Date(now))).toBe(expectedTitle);
});
