import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { EventSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { AvatarStack } from '../../components/AvatarStack';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { strings } from '../../i18n/en';
import { countCalendarDays, formatDayMonth, formatTime } from '../../utils/dates';
import { formatAttendeeCount } from '../../utils/eventText';
import { useStyles } from './styles';

function formatGalleryStatus(
  { status, uploadsOpenAt, uploadsCloseAt, timeZone }: EventSummary,
  now: Date,
): string {
  const text = strings.eventDetail;
  if (status === 'cancelled' || now >= new Date(uploadsCloseAt)) return text.seePhotos;
  if (now >= new Date(uploadsOpenAt)) return text.seeAndAddPhotos;
  return countCalendarDays(now, uploadsOpenAt, timeZone) === 0
    ? text.galleryOpensAt(formatTime(uploadsOpenAt, timeZone))
    : text.galleryOpensOn(formatDayMonth(uploadsOpenAt, timeZone));
}

export function EventTiles({ event, now }: { event: EventSummary; now: Date }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      <Tile
        title={strings.eventDetail.attendees}
        subtitle={formatAttendeeCount(event, now)}
        onPress={() => navigation.navigate('Attendees', { eventId: event.id })}
      >
        {event.attendeeAvatars.length > 0 ? (
          <AvatarStack members={event.attendeeAvatars} size={32} />
        ) : (
          <Icon name="people-outline" size={26} color="brand" />
        )}
      </Tile>
      <Tile
        title={strings.eventDetail.gallery}
        subtitle={formatGalleryStatus(event, now)}
        onPress={() => navigation.navigate('Gallery', { eventId: event.id })}
      >
        <Icon name="images-outline" size={26} color="brand" />
      </Tile>
    </View>
  );
}

interface TileProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  onPress: () => void;
}

function Tile({ title, subtitle, onPress, children }: TileProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={onPress} style={[styles.tile, isLargeText && styles.fullWidth]}>
      <Card style={styles.tileCard}>
        <View style={styles.tileArt}>{children}</View>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </Card>
    </Touchable>
  );
}
