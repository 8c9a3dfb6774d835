import { screen } from '@testing-library/react-native';

import { buildMe } from '../../test/fixtures/me';
import { renderScreen } from '../../test/render';
import { createErrorReply, NETWORK_FAILURE, server } from '../../test/server';

const email = 'mina@example.com';

const renderVerifyCode = () => renderScreen('VerifyCode', { email }, { member: null });
const getCodeInput = () => screen.getByLabelText('Sign-in code');

async function pasteCode(code: string) {
  const view = await renderVerifyCode();
  await view.user.paste(getCodeInput(), code);
  return view;
}

afterEach(() => jest.restoreAllMocks());

test('a pasted code with spaces is submitted without a tap', async () => {
  server.on('POST /auth/code/verify', { token: 'new-token', member: buildMe() });

  await pasteCode(' 123 456 ');

  expect(await screen.findByRole('button', { name: 'Events' })).toBeSelected();
  expect(server.getBodies('POST /auth/code/verify')).toEqual([{ email, code: '123456' }]);
});

test('the session token is kept in the token store', async () => {
  server.on('POST /auth/code/verify', { token: 'new-token', member: buildMe() });

  const { services } = await pasteCode('123456');

  await screen.findByRole('button', { name: 'Events' });
  expect(await services.tokenStore.getToken()).toBe('new-token');
});

test('a new member continues to Profile setup', async () => {
  server.on('POST /auth/code/verify', {
    token: 'new-token',
    member: buildMe({ name: '', isProfileComplete: false }),
  });

  await pasteCode('123456');

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('a refused code is cleared for another attempt', async () => {
  server.on('POST /auth/code/verify', createErrorReply(400, 'invalid_code'));

  await pasteCode('123456');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('');
});

test('a network failure keeps the code', async () => {
  server.on('POST /auth/code/verify', NETWORK_FAILURE);

  await pasteCode('123456');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('123456');
});

test('an incomplete code spends no attempt', async () => {
  const { user } = await pasteCode('123');

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(screen.getByText('Enter all 6 digits.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code/verify')).toEqual([]);
});

test('a suspended account gets the notice', async () => {
  server.on('POST /auth/code/verify', createErrorReply(403, 'account_suspended'));

  await pasteCode('123456');

  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
});

test('a new code cannot be requested during the cooldown', async () => {
  await renderVerifyCode();

  expect(screen.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();
});

test('a new code can be requested after the cooldown', async () => {
  server.on('POST /auth/code/request', null);
  const { user } = await renderVerifyCode();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  await user.press(await screen.findByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  expect(server.getBodies('POST /auth/code/request')).toEqual([{ email }]);
});

test('a whole code pasted after typed digits replaces them', async () => {
  server.on('POST /auth/code/verify', NETWORK_FAILURE);
  const { user } = await pasteCode('48');

  await user.paste(getCodeInput(), '48123 456');

  await screen.findByText('Needs a connection');
  expect(server.getBodies('POST /auth/code/verify')).toEqual([{ email, code: '123456' }]);
});

test('a new code clears the error of the refused one', async () => {
  server.on('POST /auth/code/verify', createErrorReply(400, 'invalid_code'));
  server.on('POST /auth/code/request', null);
  const { user } = await pasteCode('123456');
  await screen.findByText(/That code is wrong/);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  await user.press(await screen.findByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('It works for 10 minutes.')).toBeOnTheScreen();
});

test('"Use a different email" returns to the address form', async () => {
  const { user } = await renderVerifyCode();

  await user.press(screen.getByRole('button', { name: 'Use a different email' }));

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
