import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventSummary, EventType } from '../api/generated';
import { strings } from '../i18n/en';
import type { Tone } from '../styles/theme';
import { hasEventEnded } from '../utils/eventTiming';
import { Chip } from './Chip';

const FEW_SPOTS_THRESHOLD = 10;

const typeTones: Record<EventType, Tone> = {
  talk: 'brand',
  workshop: 'workshop',
  social: 'accent',
};

function getStatusChip(event: EventSummary, now: Date): ComponentProps<typeof Chip> | null {
  const text = strings.events;
  if (event.status === 'cancelled') return { label: text.cancelled, tone: 'danger' };
  if (event.isCheckedIn) return { label: text.checkedIn, tone: 'success', icon: 'checkmark-done' };
  if (event.registrationState === 'registered')
    return { label: text.registered, tone: 'success', icon: 'checkmark' };
  if (event.registrationState === 'pending') return { label: text.pending, tone: 'warning' };
  if (event.spotsLeft === null || !event.isRegistrationOpen || hasEventEnded(event, now))
    return null;
  if (event.spotsLeft === 0) return { label: text.full, tone: 'neutral' };
  if (event.spotsLeft > FEW_SPOTS_THRESHOLD) return null;
  return { label: text.spotsLeft(event.spotsLeft), tone: 'warning' };
}

interface EventChipsProps extends PropsWithChildren {
  event: EventSummary;
  now: Date;
  isOnCover?: boolean;
}

/** `children` precede the type chip and the status chip. */
export function EventChips({ event, now, isOnCover = false, children }: EventChipsProps) {
  const statusChip = getStatusChip(event, now);
  return (
    <View style={styles.chips}>
      {children}
      <Chip
        label={strings.events.types[event.type]}
        tone={isOnCover ? 'overlay' : typeTones[event.type]}
      />
      {statusChip && <Chip {...statusChip} tone={isOnCover ? 'overlay' : statusChip.tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
