import type { AuditEntry } from '../../api/generated';
import { useAuditEntries } from '../../api/organizer';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { strings } from '../../i18n/en';
import { formatDayMonth, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const text = strings.organizer.history;

const actionIcons: Record<AuditEntry['kind'], IconName> = {
  remove_photo: 'image-outline',
  remove_profile_photo: 'person-circle-outline',
  suspend_member: 'ban-outline',
  reinstate_member: 'arrow-undo-outline',
  dismiss_report: 'flag-outline',
};

function renderItem({ item }: { item: AuditEntry }) {
  return (
    <ListRow
      icon={actionIcons[item.kind]}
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
