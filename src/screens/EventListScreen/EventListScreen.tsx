import { useState } from 'react';

import type { EventScope } from '../../api/generated';
import { InboxButton } from '../../components/InboxButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { strings } from '../../i18n/en';
import { EventList } from './EventList';

const SCOPES: EventScope[] = ['upcoming', 'registered', 'past'];
const SCOPE_OPTIONS = SCOPES.map((value) => ({ value, label: strings.events.scopes[value] }));

export function EventListScreen() {
  const [scope, setScope] = useState<EventScope>('upcoming');
  return (
    <Screen>
      <TabHeader title={strings.events.title} action={<InboxButton />} />
      <OfflineBanner />

      <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setScope} />

      {/* The key resets the scroll position when the scope changes. */}
      <EventList key={scope} scope={scope} onChangeScope={setScope} />
    </Screen>
  );
}
