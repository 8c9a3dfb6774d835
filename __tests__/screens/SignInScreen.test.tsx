import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakeServices';
import { buildConfig } from '../../test/fixtures/config';
import { buildMe } from '../../test/fixtures/me';
import { renderScreen } from '../../test/render';
import { createErrorReply, NETWORK_FAILURE, server } from '../../test/server';

const renderSignIn = (services = createFakeServices()) =>
  renderScreen('SignIn', undefined, { member: null, services });

async function submitEmail(email: string) {
  const { user } = await renderSignIn();
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Send me a code' }));
}

describe('email', () => {
  test('a code is requested for the trimmed address', async () => {
    server.on('POST /auth/code/request', null);

    await submitEmail(' mina@example.com ');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
    expect(server.getBodies('POST /auth/code/request')).toEqual([{ email: 'mina@example.com' }]);
  });

  test.each([
    ['  ', 'Enter your email address.'],
    ['mina@example', "That doesn't look like an email address."],
  ])('%j is refused without a request', async (email, expectedMessage) => {
    await submitEmail(email);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/code/request')).toEqual([]);
  });

  test.each([
    ['Needs a connection', NETWORK_FAILURE],
    [
      'Too many attempts. Wait a little, then try again.',
      createErrorReply(429, 'too_many_requests'),
    ],
    [
      "We couldn't send the email. Try again in a moment.",
      createErrorReply(503, 'mail_unavailable'),
    ],
  ])('a failed request keeps the address and says "%s"', async (expectedMessage, reply) => {
    server.on('POST /auth/code/request', reply);

    await submitEmail('mina@example.com');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mina@example.com');
  });
});

describe('Google', () => {
  const findGoogleButton = () => screen.findByRole('button', { name: 'Continue with Google' });

  test('the ID token is exchanged for a session', async () => {
    server.on('POST /auth/social', { token: 'new-token', member: buildMe() });
    const { user } = await renderSignIn();

    await user.press(await findGoogleButton());

    expect(await screen.findByRole('button', { name: 'Events' })).toBeSelected();
    expect(server.getBodies('POST /auth/social')).toEqual([{ idToken: 'google-id-token' }]);
  });

  test('cancelling the account chooser sends nothing', async () => {
    const { user, services } = await renderSignIn();
    services.googleSignIn.requestIdToken.mockResolvedValue(null);

    await user.press(await findGoogleButton());

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled(),
    );
    expect(server.getRequests('POST /auth/social')).toEqual([]);
  });

  test('an address for which Google is not authoritative is sent to the email code', async () => {
    server.on('POST /auth/social', createErrorReply(409, 'email_code_required'));
    const { user } = await renderSignIn();

    await user.press(await findGoogleButton());

    expect(
      await screen.findByText('For this address, sign in with an email code instead.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['the server', false, true],
    ['the build', true, false],
  ])(
    'the button is hidden when %s has no client id',
    async (_, isGoogleSignInEnabled, isConfigured) => {
      server.on('GET /config', buildConfig({ isGoogleSignInEnabled }));
      const services = createFakeServices();
      services.googleSignIn.isConfigured = isConfigured;

      await renderSignIn(services);

      await screen.findByRole('link', { name: 'Privacy' });
      expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
    },
  );
});
