import { useNavigation } from '@react-navigation/native';

import type { EventSummary } from '../../api/generated';
import { Chevron } from '../../components/Chevron';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { strings } from '../../i18n/en';
import { hasEventEnded } from '../../utils/eventTiming';

const text = strings.eventDetail;

const hints = {
  unregistered: {
    tone: 'brand',
    icon: 'scan',
    title: text.checkInTitle,
    message: text.checkInUnregisteredMessage,
  },
  registered: {
    tone: 'brand',
    icon: 'scan',
    title: text.checkInTitle,
    message: text.checkInMessage,
  },
  checkedIn: {
    tone: 'success',
    icon: 'checkmark-circle',
    title: text.checkedInTitle,
    message: text.checkedInMessage,
  },
} as const;

export function CheckInHint({ event, now }: { event: EventSummary; now: Date }) {
  const navigation = useNavigation();

  if (event.registrationState !== 'registered' && !event.isCheckedIn) {
    return hasEventEnded(event, now) ? null : <Notice {...hints.unregistered} />;
  }

  return (
    <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true })}>
      <Notice
        {...(event.isCheckedIn ? hints.checkedIn : hints.registered)}
        trailing={<Chevron />}
      />
    </Touchable>
  );
}
