import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { InboxNotification } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Chevron } from '../../components/Chevron';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { strings } from '../../i18n/en';
import type { Tone } from '../../styles/theme';
import { formatRecentDate, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useStyles } from './styles';

const kindIcons: Record<InboxNotification['kind'], { icon: IconName; tone: Tone }> = {
  reminder: { icon: 'alarm-outline', tone: 'brand' },
  event_changed: { icon: 'calendar-outline', tone: 'warning' },
  event_cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  booking_failed: { icon: 'alert-circle-outline', tone: 'danger' },
  capacity_available: { icon: 'ticket-outline', tone: 'success' },
  news: { icon: 'megaphone-outline', tone: 'accent' },
};

interface InboxRowProps {
  item: InboxNotification;
  isNew: boolean;
  now: Date;
}

export function InboxRow({ item, isNew, now }: InboxRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  const navigation = useNavigation();
  const { eventId, createdAt } = item;

  const content = (
    <>
      {!isLargeText && <IconTile {...kindIcons[item.kind]} />}
      <View style={styles.text}>
        <AppText variant="rowTitle">{item.title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {item.body}
        </AppText>
        <View style={styles.footer}>
          {isNew && <Chip label={strings.inbox.unread} tone="accent" />}
          <AppText variant="caption" color="textSecondary">
            {joinDetails(formatRecentDate(createdAt, now), formatTime(createdAt))}
          </AppText>
        </View>
      </View>
    </>
  );

  if (!eventId) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('EventDetail', { eventId })}>
      {content}
      <View style={styles.chevron}>
        <Chevron />
      </View>
    </Touchable>
  );
}
