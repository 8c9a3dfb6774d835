import { View } from 'react-native';

import type { EventQuery } from '../../api/events';
import type { EventSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { EventChips } from '../../components/EventChips';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/en';
import { hasEventStarted, isEventLive } from '../../utils/eventTiming';
import { CheckInHint } from './CheckInHint';
import { CoverScrollView } from './CoverScrollView';
import { EventDescription } from './EventDescription';
import { EventFacts } from './EventFacts';
import { EventTiles } from './EventTiles';
import { RegistrationBar } from './RegistrationBar';
import { useStyles } from './styles';

const LONG_TITLE_LENGTH = 60;

export function EventContent({ event, query }: { event: EventSummary; query: EventQuery }) {
  const styles = useStyles();
  const now = useNow();
  const isCancelled = event.status === 'cancelled';
  const isTitleLong = event.title.length > LONG_TITLE_LENGTH;

  return (
    <View style={styles.screen}>
      <CoverScrollView event={event} now={now} onRefresh={query.refetch}>
        <OfflineBanner />
        <View style={styles.content}>
          <View style={styles.heading}>
            <EventChips event={event} now={now} />
            <AppText role="heading" variant={isTitleLong ? 'heading' : 'title'}>
              {event.title}
            </AppText>
          </View>
          {isCancelled && (
            <Notice
              tone="danger"
              icon="close-circle"
              title={strings.eventDetail.cancelledTitle}
              message={strings.eventDetail.cancelledMessage}
            />
          )}
          {isEventLive(event, now) && <CheckInHint event={event} now={now} />}
          <EventFacts event={event} />
          {(!isCancelled || hasEventStarted(event, now)) && <EventTiles event={event} now={now} />}
          <EventDescription query={query} />
        </View>
      </CoverScrollView>
      {!isCancelled && <RegistrationBar event={event} now={now} />}
    </View>
  );
}
