import type { AuditEntry } from '../../api/generated';
import { useAuditEntries } from '../../api/organizer';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { moderationKinds } from '../../components/moderationKinds';
import { QueryList } from '../../components/QueryList';
import { strings } from '../../i18n/en';
import { formatDayMonth, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const text = strings.organizer.history;

function renderItem({ item }: { item: AuditEntry }) {
  return (
    <ListRow
      icon={moderationKinds[item.kind].icon}
      title={strings.organizer.actions[item.kind].history(item.memberName ?? text.formerMember)}
      subtitle={joinDetails(
        item.organizerName ?? text.formerOrganizer,
        formatDayMonth(item.createdAt),
        formatTime(item.createdAt),
      )}
    />
  );
}

export function AuditLog() {
  const entriesQuery = useAuditEntries();
  return (
    <QueryList
      query={entriesQuery}
      items={entriesQuery.data}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      isGrouped
      empty={<EmptyState icon="time-outline" title={text.emptyTitle} message={text.emptyMessage} />}
    />
  );
}
