import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EventSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { showToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { strings } from '../../i18n/en';
import { formatDate, formatLongDate } from '../../utils/dates';
import { formatTimeRange, formatTimeZone } from '../../utils/eventText';
import { joinDetails } from '../../utils/text';
import { useStyles } from './styles';

export function EventFacts({ event }: { event: EventSummary }) {
  const styles = useStyles();
  const { links } = useServices();
  const { startsAt, timeZone, venueName, venueAddress, lat, lng } = event;
  const hasLocation = venueName !== '' || lat !== null;

  function openMap() {
    links
      .openMap({ venueName, venueAddress, lat, lng })
      .catch(() => showToast(strings.eventDetail.mapFailed));
  }

  return (
    <View style={styles.facts}>
      <Fact
        tile={
          <>
            <AppText variant="chip" color="accent" allowFontScaling={false} style={styles.month}>
              {formatDate(startsAt, 'MMM', timeZone)}
            </AppText>
            <AppText variant="section" allowFontScaling={false} style={styles.day}>
              {formatDate(startsAt, 'd', timeZone)}
            </AppText>
          </>
        }
        title={formatLongDate(startsAt, timeZone)}
        subtitle={joinDetails(formatTimeRange(event), formatTimeZone(timeZone))}
      />
      <Fact
        tile={<Icon name="location-outline" />}
        title={venueName || strings.events.venueUnknown}
        subtitle={venueAddress}
        action={
          hasLocation && (
            <Button
              label={strings.eventDetail.map}
              variant="ghost"
              isCompact
              onPress={openMap}
              style={styles.mapButton}
            />
          )
        }
      />
    </View>
  );
}

interface FactProps {
  tile: ReactNode;
  title: string;
  subtitle: string;
  action?: ReactNode;
}

function Fact({ tile, title, subtitle, action }: FactProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.fact}>
      <View aria-hidden style={styles.factTile}>
        {tile}
      </View>
      <View style={styles.factText}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle !== '' && (
          <AppText selectable variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isLargeText && <View style={styles.stackedFactAction}>{action}</View>}
      </View>
      {!isLargeText && action}
    </View>
  );
}
