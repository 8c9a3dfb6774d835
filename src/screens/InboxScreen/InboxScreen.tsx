import { useInbox } from '../../api/notifications/notifications';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import type { RootStackScreenProps } from '../../constants/routes';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/en';
import { InboxRow } from './InboxRow';
import { useNewItemIds } from './useNewItemIds';

export function InboxScreen({ navigation }: RootStackScreenProps<'Inbox'>) {
  const inboxQuery = useInbox();
  const newItemIds = useNewItemIds(inboxQuery.data);
  const now = useNow();

  return (
    <Screen>
      <BackHeader title={strings.inbox.title} />
      <OfflineBanner />
      <QueryList
        query={inboxQuery}
        items={inboxQuery.data}
        isGrouped
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <InboxRow item={item} isNew={newItemIds.includes(item.id)} now={now} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={strings.inbox.emptyTitle}
            message={strings.inbox.emptyMessage}
            action={{
              label: strings.common.browseEvents,
              onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
            }}
          />
        }
      />
    </Screen>
  );
}
