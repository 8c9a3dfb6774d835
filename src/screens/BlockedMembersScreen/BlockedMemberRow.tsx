import { useUnblockMember } from '../../api/blocks';
import type { MemberSummary } from '../../api/generated';
import { Button } from '../../components/Button';
import { MemberRow } from '../../components/MemberRow';
import { showErrorToast, showToast } from '../../components/Toast';
import { useNoteQueue } from '../../hooks/useNoteQueue';
import { strings } from '../../i18n/en';

export function BlockedMemberRow({ member }: { member: MemberSummary }) {
  const unblockMember = useUnblockMember(useNoteQueue());

  function unblock() {
    // The row unmounts on success, and `mutate` would then drop its callbacks.
    unblockMember
      .mutateAsync(member.id)
      .then(() => showToast(strings.blockedMembers.unblocked(member.name)), showErrorToast);
  }

  return (
    <MemberRow
      member={member}
      trailing={
        <Button
          label={strings.blockedMembers.unblock}
          accessibilityLabel={strings.blockedMembers.unblockMember(member.name)}
          variant="secondary"
          isCompact
          isLoading={unblockMember.isPending}
          onPress={unblock}
        />
      }
    />
  );
}
