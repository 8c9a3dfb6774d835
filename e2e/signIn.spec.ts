import { pressButton } from './harness/navigation';
import { expect, test } from './harness/test';
import { requestCode, signInWithCode } from './signIn';

test('acceptance check 1: a new member signs in and sees no events until one is synced', async ({
  api,
  openApp,
}) => {
  const page = await openApp();

  await signInWithCode(page, api, 'mina@example.com');
  await page.getByLabel('Name', { exact: true }).fill('Mina Ito');
  await pressButton(page, 'Save');
  await expect(page.getByText('No upcoming events yet.')).toBeVisible();

  const event = await api.createEvent();
  await page.reload();
  await expect(page.getByText(event.title)).toBeVisible();
});

test('a wrong code can be followed by the right one', async ({ api, openApp }) => {
  const { email } = await api.createMember('Mina Ito');
  const page = await openApp();
  await requestCode(page, email);
  const code = await api.getSignInCode(email);

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(code);

  await expect(page.getByRole('heading', { name: 'Events', exact: true })).toBeVisible();
});

test('an unfinished profile resumes at Profile setup after a restart', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Continue with Google');
  await expect(page.getByText('Set up your profile')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Set up your profile')).toBeVisible();
});

test('a member whose session was revoked signs in again with the same address', async ({
  api,
  openApp,
}) => {
  const member = await api.createMember('Mina Ito');
  await api.send('POST', '/auth/signout', { as: member });
  const page = await openApp(member);

  await expect(page.getByText("You've been signed out")).toBeVisible();
  await pressButton(page, 'Send me a code');
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(await api.getSignInCode(member.email));

  await expect(page.getByRole('heading', { name: 'Events', exact: true })).toBeVisible();
});

test('a test login signs in without a code', async ({ api, openApp }) => {
  await api.createMember('Alex');
  const page = await openApp();

  await pressButton(page, 'Test logins');
  await pressButton(page, 'Alex Moreno, member');

  await expect(page.getByRole('heading', { name: 'Events', exact: true })).toBeVisible();
});

test('the app contacts no host but its own server', async ({ api, baseURL, openApp }) => {
  const member = await api.createMember('Mina Ito');
  const page = await openApp();
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.reload();
  await signInWithCode(page, api, member.email);
  await expect(page.getByText('No upcoming events yet.')).toBeVisible();

  expect(origins).toEqual(new Set([baseURL, api.url]));
});
