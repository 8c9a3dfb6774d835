import { setPermission } from '../device';
import { openTab, pressButton } from '../harness/navigation';
import { captureScreen } from '../harness/screenshot';
import { expect, test } from '../harness/test';
import { requestCode } from '../signIn';

const PROFILE = {
  role: 'Founder',
  company: 'Loop',
  interests: ['Agents', 'Evals', 'Developer tools'],
  linkUrl: 'github.com/alexmoreno',
};

test('sign-in and profile setup', async ({ api, openApp }) => {
  const email = 'mina.ito@example.com';
  const page = await openApp();
  await page.getByRole('button', { name: 'Continue with Google' }).waitFor();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('Email', { exact: true }).fill('mina@example');
  await pressButton(page, 'Send me a code');
  await captureScreen(page, 'sign-in-invalid', page.getByRole('alert'));

  await requestCode(page, email);
  await page.getByLabel('Sign-in code').fill('482');
  await captureScreen(page, 'verify-code');

  await page.getByLabel('Sign-in code').fill('000000');
  await page.getByText('That code is wrong').waitFor();
  await captureScreen(page, 'verify-code-refused');

  await page.getByLabel('Sign-in code').fill(await api.getSignInCode(email));
  await page.getByText('Set up your profile').waitFor();
  await captureScreen(page, 'profile-setup');
  await captureScreen(
    page,
    'profile-setup-visibility',
    page.getByRole('button', { name: 'Use another account' }),
  );
});

test('edit profile', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember('Alex Moreno', PROFILE));
  await openTab(page, 'Me');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await pressButton(page, 'Change photo');
  await captureScreen(page, 'edit-profile-photo-sheet');
  await pressButton(page, 'Close');

  await page
    .getByLabel('Role', { exact: true })
    .fill('Principal engineer for evaluation, safety and developer experience');
  await page
    .getByLabel('Interests', { exact: true })
    .fill('Mechanistic interpretability of transformers');
  await page.getByLabel('Link', { exact: true }).fill('ftp://example.com');
  await pressButton(page, 'Save');
  await captureScreen(page, 'edit-profile-invalid', page.getByText('Enter a web address'));

  await pressButton(page, 'Back');
  await captureScreen(page, 'edit-profile-discard');
});

test('settings', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember('Alex Moreno', PROFILE));
  await openTab(page, 'Me');
  await setPermission(page, 'notifications', 'granted');
  await pressButton(page, 'Settings');
  await page.getByText('Code of conduct').waitFor();
  await captureScreen(page, 'settings');
  await captureScreen(
    page,
    'settings-account',
    page.getByRole('button', { name: 'Delete account' }),
  );

  await pressButton(page, /^Sign out/);
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Back');
  await setPermission(page, 'notifications', 'denied');
  await pressButton(page, 'Settings');
  await page.context().setOffline(true);
  await expect(page.getByText('Changes need a connection')).toBeVisible();
  await captureScreen(page, 'settings-offline-denied');
});

test('expired session', async ({ api, openApp }) => {
  const member = await api.createMember('Alex Moreno');
  await api.send('POST', '/auth/signout', { as: member });
  const page = await openApp(member);
  await page.getByText("You've been signed out").waitFor();
  await captureScreen(page, 'session-expired');
});

test('suspended account', async ({ api, openApp }) => {
  const member = await api.createMember('Alex Moreno');
  const organizer = await api.createOrganizer('Priya Raman');
  await api.send('PUT', `/organizer/suspensions/${member.id}`, { as: organizer });
  const page = await openApp(member);
  await page.getByText('Contact the organizers').waitFor();
  await captureScreen(page, 'suspended');
});

test.describe('render error', () => {
  test.use({ allowsConsoleErrors: true });

  test('recovery screen', async ({ api, openApp }) => {
    const page = await openApp(await api.createMember('Alex Moreno'));
    await page.route(`${api.url}/events*`, (route) =>
      route.fulfill({ json: { items: [null], nextCursor: null } }),
    );
    await page.reload();
    await page.getByRole('button', { name: 'Reload Centroid' }).waitFor();
    await captureScreen(page, 'render-error');
  });
});
