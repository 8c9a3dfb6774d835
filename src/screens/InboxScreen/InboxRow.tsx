import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { InboxNotification } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { strings } from '../../i18n/en';
import { tones } from '../../styles/colors';
import { useTheme, type Tone } from '../../styles/theme';
import { formatRecentDate, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useStyles } from './styles';

const KIND_APPEARANCES: Record<InboxNotification['kind'], { icon: IconName; tone: Tone }> = {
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
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { eventId, createdAt } = item;
  const { icon, tone } = KIND_APPEARANCES[item.kind];

  const content = (
    <>
      <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
        <Icon name={icon} color={tones[tone].foreground} />
      </View>
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {item.title}
        </AppText>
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

  if (!eventId)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('EventDetail', { eventId })}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}
