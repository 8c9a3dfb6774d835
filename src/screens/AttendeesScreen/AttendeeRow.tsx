import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Attendee } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { MemberRow } from '../../components/MemberRow';
import { useCurrentMember } from '../../context/AuthContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

export function AttendeeRow({ attendee }: { attendee: Attendee }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const chip = <AttendeeChip attendee={attendee} />;

  return (
    <MemberRow
      member={attendee}
      trailing={!isNarrow && chip}
      onPress={() => navigation.navigate('MemberProfile', { memberId: attendee.id })}
    >
      {isNarrow && <View style={styles.stackedChip}>{chip}</View>}
    </MemberRow>
  );
}

function AttendeeChip({ attendee }: { attendee: Attendee }) {
  const viewer = useCurrentMember();
  if (attendee.id === viewer.id) {
    return (
      <Chip label={viewer.hiddenFromLists ? strings.attendees.youHidden : strings.common.you} />
    );
  }
  return attendee.isSaved ? (
    <Chip label={strings.attendees.saved} tone="accent" icon="bookmark" />
  ) : null;
}
