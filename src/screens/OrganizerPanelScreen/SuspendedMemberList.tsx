import type { SuspendedMember } from '../../api/generated';
import { type ModerationAction, useSuspendedMembers } from '../../api/organizer';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { strings } from '../../i18n/en';
import { formatDayMonth } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const text = strings.organizer.suspended;

export function SuspendedMemberList({
  onAction,
}: {
  onAction: (action: ModerationAction) => void;
}) {
  const suspendedQuery = useSuspendedMembers();

  function renderItem({ item }: { item: SuspendedMember }) {
    const { member, suspendedAt, suspendedByName } = item;
    return (
      <ListRow
        title={member.name}
        subtitle={joinDetails(
          suspendedAt && formatDayMonth(suspendedAt),
          suspendedByName && text.suspendedBy(suspendedByName),
        )}
        numberOfLines={2}
        leading={<Avatar member={member} size={44} />}
        trailing={
          <Button
            label={strings.organizer.actions.reinstate_member.label}
            accessibilityLabel={text.reinstateLabel(member.name)}
            variant="secondary"
            isCompact
            onPress={() =>
              onAction({ kind: 'reinstate_member', targetId: member.id, memberName: member.name })
            }
          />
        }
      />
    );
  }

  return (
    <QueryList
      query={suspendedQuery}
      items={suspendedQuery.data}
      keyExtractor={({ member }) => member.id}
      renderItem={renderItem}
      isGrouped
      empty={
        <EmptyState icon="people-outline" title={text.emptyTitle} message={text.emptyMessage} />
      }
    />
  );
}
