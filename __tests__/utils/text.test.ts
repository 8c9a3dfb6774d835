import { countCharacters, formatMemberHeadline, getInitials } from '../../src/utils/text';

test('an emoji outside the basic plane counts as one character', () => {
  expect(countCharacters('a🚀')).toBe(2);
});

test.each([
  ['Ana de la Cruz', ['A', 'C']],
  ['  élodie  ', ['É']],
  ['🚀 Rocket', ['🚀', 'R']],
  ['', []],
])('the initials of "%s" are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toEqual(expectedInitials);
});

test.each([
  ['CTO', 'Parallel', 'CTO · Parallel'],
  [null, 'Parallel', 'Parallel'],
  [null, null, ''],
])('role %s and company %s give the headline "%s"', (role, company, expectedHeadline) => {
  expect(formatMemberHeadline({ role, company })).toBe(expectedHeadline);
});
