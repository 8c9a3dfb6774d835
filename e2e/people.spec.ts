import { getDeviceCalls } from './device';
import type { TestMember } from './harness/api';
import { openTab, pressButton } from './harness/navigation';
import { expect, test } from './harness/test';
import { getMemberRow, openProfile, searchPeople } from './people';

let ana: TestMember;

test.beforeEach(async ({ api }) => {
  ana = await api.createMember('Ana Cruz', { interests: ['Evals', 'RAG'] });
});

test('search ignores accents and word order', async ({ api, openApp }) => {
  await api.createMember('José Díaz');
  const page = await openApp(ana);

  await searchPeople(page, 'diaz jose');

  await expect(page.getByRole('heading', { name: 'By name' })).toBeVisible();
  await expect(getMemberRow(page, 'José Díaz')).toBeVisible();
});

test('an interest chip on a profile searches for that interest', async ({ api, openApp }) => {
  await api.createMember('Mei Lin', { interests: ['Robotics'] });
  await api.createMember('Omar Haddad', { interests: ['Robotics'] });
  const page = await openApp(ana);
  await openProfile(page, 'Mei Lin');

  await pressButton(page, 'Search for Robotics');

  await expect(page.getByRole('searchbox')).toHaveValue('Robotics');
  await expect(getMemberRow(page, 'Omar Haddad')).toBeVisible();
});

test('a suggested attendee shows the shared interest, and leaves the suggestions once saved', async ({
  api,
  openApp,
}) => {
  const mei = await api.createMember('Mei Lin', { interests: ['Evals'] });
  const omar = await api.createMember('Omar Haddad', { interests: ['RAG'] });
  await api.registerMembers(await api.createEvent(), ana, mei, omar);
  const page = await openApp(ana);
  await openTab(page, 'People');

  await pressButton(page, 'Mei Lin, also into Evals');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Unsave Mei Lin' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /also into/ })).toHaveText([/Omar Haddad/]);
});

test('a link typed without a scheme shows its host and opens over https', async ({
  api,
  openApp,
}) => {
  const meiPage = await openApp(await api.createMember('Mei Lin'));
  await openTab(meiPage, 'Me');
  await pressButton(meiPage, 'Edit profile');
  await meiPage.getByRole('textbox', { name: 'Link' }).fill('github.com/meilin');
  await pressButton(meiPage, 'Save');
  await expect(meiPage.getByText('Profile saved')).toBeVisible();
  const page = await openApp(ana);
  await openProfile(page, 'Mei Lin');

  await page.getByRole('link', { name: 'Open github.com' }).click();

  expect(await getDeviceCalls(page, 'links.openUrl')).toEqual([['https://github.com/meilin']]);
});

test('a member deleted after the search shows the not-found state', async ({ api, openApp }) => {
  const mei = await api.createMember('Mei Lin');
  const page = await openApp(ana);
  await searchPeople(page, 'Mei');
  await expect(page.getByRole('heading', { name: 'By name' })).toBeVisible();
  await api.send('DELETE', '/me', { as: mei });

  await getMemberRow(page, 'Mei Lin').click();

  await expect(page.getByText("This profile isn't available")).toBeVisible();
});

test("a report reaches the organizers' queue", async ({ api, openApp }) => {
  const organizer = await api.createOrganizer('Priya Raman');
  await api.createMember('Mei Lin');
  const page = await openApp(ana);
  await openProfile(page, 'Mei Lin');

  await pressButton(page, 'More options');
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Sells courses');
  await pressButton(page, 'Send report');

  await expect(page.getByText('Report sent.')).toBeVisible();
  expect(await api.send('GET', '/organizer/reports', { as: organizer })).toMatchObject({
    items: [{ member: { name: 'Mei Lin' }, reason: 'spam', text: 'Sells courses' }],
  });
});
