import { buildQrPayload, parseQrPayload } from '../../src/utils/qrPayload';

const TOKEN = 'aZ09-_aZ09-_aZ09-_aZ09-_aZ09-_aZ';

test('a payload is app://m/ and the token', () => {
  expect(buildQrPayload(TOKEN)).toBe(`app://m/${TOKEN}`);
});

test("a member's payload gives its token", () => {
  expect(parseQrPayload(`app://m/${TOKEN}`)).toBe(TOKEN);
});

test.each([
  '',
  TOKEN,
  'https://example.com/menu',
  `app://x/${TOKEN}`,
  `app://m/${TOKEN}a`,
  `app://m/${TOKEN.slice(1)}`,
  `app://m/${TOKEN}\n`,
])('%j is not a code of the app', (payload) => {
  expect(parseQrPayload(payload)).toBeNull();
});
