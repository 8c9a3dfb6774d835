import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildApiUrl, setSessionToken } from '../../src/api/client';
import { Avatar } from '../../src/components/Avatar';

const mei = { id: 'mei', name: 'Mei Lin', photoUrl: '/profile-photos/mei' };
const omar = { id: 'omar', name: 'Omar Haddad', photoUrl: '/profile-photos/omar' };

const getImageProps = () => screen.UNSAFE_getByType(Image).props;

test('the photo is requested from the API with the session token', () => {
  setSessionToken('token');

  render(<Avatar member={mei} />);

  expect(getImageProps().source).toEqual({
    uri: buildApiUrl(mei.photoUrl),
    headers: { Authorization: 'Bearer token' },
  });
});

test("a recycled row clears the previous photo and shows the next member's initials", () => {
  render(<Avatar member={mei} />);
  const previousRecyclingKey = getImageProps().recyclingKey;

  screen.rerender(<Avatar member={omar} />);

  expect(getImageProps().recyclingKey).not.toBe(previousRecyclingKey);
  expect(screen.getByText('OH', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a recycled row shows no photo for a member without one', () => {
  render(<Avatar member={mei} />);

  screen.rerender(<Avatar member={{ ...omar, photoUrl: null }} />);

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});
