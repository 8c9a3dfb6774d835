import { useUnblockMember } from '../../api/blocks';
import type { MemberSummary } from '../../api/generated';
import { MemberActionRow } from '../../components/MemberActionRow';
import { showErrorToast, showToast } from '../../components/Toast';
import { useNoteQueue } from '../../hooks/useNoteQueue';
import { strings } from '../../i18n/en';
import { formatMemberHeadline } from '../../utils/text';

export function BlockedMemberRow({ member }: { member: MemberSummary }) {
  const unblockMutation = useUnblockMember(useNoteQueue());

  function unblockMember() {
    // The row unmounts on success, and `mutate` would then drop its callbacks.
    unblockMutation
      .mutateAsync(member.id)
      .then(() => showToast(strings.blockedMembers.unblocked(member.name)), showErrorToast);
  }

  return (
    <MemberActionRow
      member={member}
      subtitle={formatMemberHeadline(member)}
      action={{
        label: strings.blockedMembers.unblock,
        accessibilityLabel: strings.blockedMembers.unblockLabel(member.name),
        isLoading: unblockMutation.isPending,
        onPress: unblockMember,
      }}
    />
  );
}
