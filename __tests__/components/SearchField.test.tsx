import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { SearchField } from '../../src/components/SearchField';

const onSearch = jest.fn();
const createField = (query?: string) => (
  <SearchField placeholder="Search" onSearch={onSearch} query={query} />
);
const typeText = (text: string) => fireEvent.changeText(screen.getByLabelText('Search'), text);
const finishDebounce = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('continuous typing reports one trimmed query', () => {
  render(createField());

  ['m', 'me', ' mei '].forEach(typeText);
  finishDebounce();

  expect(onSearch.mock.calls).toEqual([['mei']]);
});

test('clearing reports at once and discards the pending query', () => {
  render(createField());
  typeText('mei');

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  finishDebounce();

  expect(onSearch.mock.calls).toEqual([['']]);
});

test('a query set by the parent replaces the text', () => {
  render(createField(''));

  screen.rerender(createField('Evals'));

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('Evals');
});

test('the reported query, passed back by the parent, keeps text typed since', () => {
  render(createField(''));
  typeText('mei');
  finishDebounce();
  typeText('mei l');

  screen.rerender(createField('mei'));

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('mei l');
});
