import type { SuspendedMember } from '../../api/generated';
import { type ModerationAction, useSuspendedMembers } from '../../api/organizer';
import { EmptyState } from '../../components/EmptyState';
import { MemberActionRow } from '../../components/MemberActionRow';
import { QueryList } from '../../components/QueryList';
import { strings } from '../../i18n/en';
import { formatDayMonth } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const text = strings.organizer.suspended;

interface SuspendedMemberListProps {
  onAction: (action: ModerationAction) => void;
}

export function SuspendedMemberList({ onAction }: SuspendedMemberListProps) {
  const suspendedQuery = useSuspendedMembers();

  function renderItem({ item }: { item: SuspendedMember }) {
    const { member, suspendedAt, suspendedByName } = item;
    return (
      <MemberActionRow
        member={member}
        subtitle={joinDetails(
          suspendedAt && formatDayMonth(suspendedAt),
          suspendedByName && text.suspendedBy(suspendedByName),
        )}
        action={{
          label: strings.organizer.actions.reinstate_member.label,
          accessibilityLabel: text.reinstateLabel(member.name),
          onPress: () =>
            onAction({ kind: 'reinstate_member', targetId: member.id, memberName: member.name }),
        }}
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
