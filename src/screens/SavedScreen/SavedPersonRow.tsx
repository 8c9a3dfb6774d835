import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { SavedPerson } from '../../api/generated';
import type { NoteDraft } from '../../api/notes/noteStorage';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconLabel } from '../../components/IconLabel';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { strings } from '../../i18n/en';
import { formatRecentDate } from '../../utils/dates';
import { formatMemberHeadline } from '../../utils/text';
import { useStyles } from './styles';
import { SwipeableRow } from './SwipeableRow';

interface SavedPersonRowProps {
  person: SavedPerson;
  draft: NoteDraft | undefined;
  now: Date;
  onUnsave: () => Promise<void>;
}

export function SavedPersonRow({ person, draft, now, onUnsave }: SavedPersonRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;
  const { member, event } = person;
  const headline = formatMemberHeadline(member);
  const notePreview = (draft?.text ?? person.note).replace(/\s+/g, ' ').trim();

  return (
    <SwipeableRow
      memberId={member.id}
      onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}
      onUnsave={onUnsave}
    >
      <Avatar member={member} />
      <View style={styles.rowText}>
        <View style={!isLargeText && styles.rowHeader}>
          <AppText variant="rowTitle" numberOfLines={lineCount} style={!isLargeText && styles.name}>
            {member.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatRecentDate(person.savedAt, now)}
          </AppText>
        </View>
        {headline ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={lineCount}>
            {headline}
          </AppText>
        ) : null}
        {notePreview ? (
          <AppText variant="secondary" numberOfLines={lineCount} style={styles.detail}>
            {notePreview}
          </AppText>
        ) : null}
        {event && (
          <IconLabel
            icon="location-outline"
            label={strings.saved.metAt(event.title)}
            numberOfLines={lineCount}
            style={styles.detail}
          />
        )}
        {draft && (
          <IconLabel
            icon={draft.status === 'pending' ? 'time-outline' : 'alert-circle'}
            label={strings.saved.notSynced}
            color="warning"
            style={styles.detail}
          />
        )}
      </View>
    </SwipeableRow>
  );
}
