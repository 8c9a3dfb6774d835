import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { EventSpeaker } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { strings } from '../../i18n/en';
import { formatMemberHeadline } from '../../utils/text';
import { useStyles } from './styles';

const COLLAPSED_SPEAKER_COUNT = 4;

export function Speakers({ speakers }: { speakers: EventSpeaker[] }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSpeakers = isExpanded ? speakers : speakers.slice(0, COLLAPSED_SPEAKER_COUNT);

  return (
    <View>
      <SectionTitle title={strings.eventDetail.speakers} />
      <View style={styles.speakerRows}>
        {visibleSpeakers.map((speaker, index) => (
          <SpeakerRow key={index} {...speaker} />
        ))}
      </View>
      {visibleSpeakers.length < speakers.length && (
        <Button
          label={strings.eventDetail.showAllSpeakers(speakers.length)}
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
          style={styles.showAllButton}
        />
      )}
    </View>
  );
}

function SpeakerRow({ name, title, member }: EventSpeaker) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={name}
      subtitle={title ?? (member && formatMemberHeadline(member))}
      leading={<Avatar member={member ?? { id: name, name, photoUrl: null }} size={44} />}
      onPress={
        member ? () => navigation.navigate('MemberProfile', { memberId: member.id }) : undefined
      }
    />
  );
}
