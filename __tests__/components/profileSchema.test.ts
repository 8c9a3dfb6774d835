import { profileSchema, type ProfileValues } from '../../src/components/ProfileForm/profileSchema';

const TEN_INTERESTS = [...'abcdefghij'];

function validateProfile(overrides: Partial<ProfileValues>) {
  const values = {
    name: 'Mina Ito',
    role: '',
    company: '',
    interests: [],
    typedInterest: '',
    linkUrl: '',
    hiddenFromLists: false,
  };
  return profileSchema.validate({ ...values, ...overrides });
}

test.each<[string, Partial<ProfileValues>]>([
  ['a name of 60 emoji', { name: '😀'.repeat(60) }],
  ['a right-to-left name', { name: 'ليلى حداد' }],
  ['an interest of 30 characters', { typedInterest: 'a'.repeat(30) }],
  ['a tenth interest', { interests: TEN_INTERESTS.slice(1), typedInterest: 'k' }],
  ['a link without a scheme', { linkUrl: 'github.com/mina' }],
  [
    'a link with an upper-case scheme, a port and a query',
    { linkUrl: 'HTTPS://mina.dev:8443/?a=b' },
  ],
])('%s is accepted', async (_, overrides) => {
  await expect(validateProfile(overrides)).resolves.toMatchObject(overrides);
});

test.each<[string, Partial<ProfileValues>, string]>([
  ['a name of spaces', { name: '   ' }, 'Enter your name.'],
  ['a name of one emoji', { name: '😀' }, 'Use at least 2 characters.'],
  ['a name of 61 characters', { name: 'a'.repeat(61) }, 'Use 60 characters or fewer.'],
  ['a role of 61 characters', { role: 'a'.repeat(61) }, 'Use 60 characters or fewer.'],
  ['a company of 61 characters', { company: 'a'.repeat(61) }, 'Use 60 characters or fewer.'],
  [
    'an interest of 31 characters',
    { typedInterest: 'a'.repeat(31) },
    'Use 30 characters or fewer.',
  ],
  ['an eleventh interest', { interests: TEN_INTERESTS, typedInterest: 'k' }, 'up to 10 interests'],
  ['a link with another scheme', { linkUrl: 'ftp://example.com' }, 'Enter a web address'],
  ['a link whose host has no dot', { linkUrl: 'github' }, 'Enter a web address'],
  ['a link with credentials', { linkUrl: 'github.com@example.org' }, 'Enter a web address'],
])('%s is refused', async (_, overrides, expectedMessage) => {
  await expect(validateProfile(overrides)).rejects.toThrow(expectedMessage);
});
