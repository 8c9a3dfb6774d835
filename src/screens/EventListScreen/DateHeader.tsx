import { View } from 'react-native';

import type { EventSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { strings } from '../../i18n/en';
import {
  countCalendarDays,
  countCalendarWeeks,
  formatDate,
  formatShortDate,
} from '../../utils/dates';
import { useStyles } from './styles';

function formatRelativeDate({ startsAt, timeZone }: EventSummary, now: Date): string | null {
  const dayCount = countCalendarDays(now, startsAt, timeZone);
  if (dayCount === 0) return strings.common.today;
  if (dayCount === 1) return strings.common.tomorrow;
  if (dayCount === -1) return strings.common.yesterday;

  const weekCount = countCalendarWeeks(now, startsAt, timeZone);
  if (weekCount === 0) return strings.events.thisWeek;
  if (weekCount === 1) return strings.events.nextWeek;

  const year = formatDate(startsAt, 'yyyy', timeZone);
  return year === formatDate(now, 'yyyy', timeZone) ? null : year;
}

export function DateHeader({ event, now }: { event: EventSummary; now: Date }) {
  const styles = useStyles();
  return (
    <View style={styles.dateHeader}>
      <AppText role="heading" variant="rowTitle">
        {formatShortDate(event.startsAt, event.timeZone)}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {formatRelativeDate(event, now)}
      </AppText>
    </View>
  );
}
