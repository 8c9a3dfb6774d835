import { useNavigation } from '@react-navigation/native';

import type { EventSummary } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { strings } from '../../i18n/en';
import { hasEventEnded } from '../../utils/eventTiming';

export function CheckInHint({ event, now }: { event: EventSummary; now: Date }) {
  const navigation = useNavigation();
  const text = strings.eventDetail;

  if (event.registrationState !== 'registered' && !event.isCheckedIn) {
    if (hasEventEnded(event, now)) return null;
    return (
      <Notice
        tone="brand"
        icon="scan"
        title={text.checkInTitle}
        message={text.checkInUnregisteredMessage}
      />
    );
  }
  const trailing = <Icon name="chevron-forward" size={18} color="textSecondary" />;
  return (
    <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true })}>
      {event.isCheckedIn ? (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={text.checkedInTitle}
          message={text.checkedInMessage}
          trailing={trailing}
        />
      ) : (
        <Notice
          tone="brand"
          icon="scan"
          title={text.checkInTitle}
          message={text.checkInMessage}
          trailing={trailing}
        />
      )}
    </Touchable>
  );
}
