import { filterByQuery } from '../../src/utils/search';

const NAMES = ['José Díaz', 'Ana de la Cruz', 'Łukasz Sørensen', "Sam O'Neil", 'C++ 100%', '林美'];

test.each([
  ['diaz', 'José Díaz'],
  ['DÍAZ', 'José Díaz'],
  ['diaz jose', 'José Díaz'],
  ['  de la   cruz ', 'Ana de la Cruz'],
  ['lukasz soren', 'Łukasz Sørensen'],
  ['o’neil', "Sam O'Neil"],
  ['c++', 'C++ 100%'],
  ['%', 'C++ 100%'],
  ['美', '林美'],
])('the query "%s" finds only %s', (query, expectedName) => {
  expect(filterByQuery(NAMES, query, (name) => [name])).toEqual([expectedName]);
});

test('a blank query keeps every item', () => {
  expect(filterByQuery(NAMES, '  ', (name) => [name])).toEqual(NAMES);
});
