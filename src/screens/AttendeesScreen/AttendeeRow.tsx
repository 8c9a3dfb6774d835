import { useNavigation } from '@react-navigation/native';

import type { Attendee } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { MemberRow } from '../../components/MemberRow';
import { useCurrentMember } from '../../context/AuthContext';
import { strings } from '../../i18n/en';

export function AttendeeRow({ attendee }: { attendee: Attendee }) {
  const navigation = useNavigation();
  return (
    <MemberRow
      member={attendee}
      trailing={<AttendeeMark attendee={attendee} />}
      onPress={() => navigation.navigate('MemberProfile', { memberId: attendee.id })}
    />
  );
}

function AttendeeMark({ attendee }: { attendee: Attendee }) {
  const viewer = useCurrentMember();
  if (attendee.id === viewer.id) {
    return (
      <Chip label={viewer.hiddenFromLists ? strings.attendees.youHidden : strings.attendees.you} />
    );
  }
  return attendee.isSaved ? (
    <Chip label={strings.attendees.saved} tone="accent" icon="bookmark" />
  ) : null;
}
