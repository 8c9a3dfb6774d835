import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useBlockMember } from '../../api/blocks';
import { getErrorMessage } from '../../api/errors';
import type { MemberSummary } from '../../api/generated';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { ReportSheet } from '../../components/ReportSheet';
import { showToast } from '../../components/Toast';
import { strings } from '../../i18n/en';

export function ProfileMenu({ member }: { member: MemberSummary }) {
  const navigation = useNavigation();
  const blockMutation = useBlockMember();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function openBlockConfirmation() {
    blockMutation.reset();
    setOpenSheet('block');
  }

  function leaveBlockedProfile() {
    closeSheet();
    navigation.goBack();
    showToast(strings.memberProfile.blocked(member.name));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={strings.memberProfile.moreOptions}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={member.name}
        actions={[
          {
            label: strings.memberProfile.report,
            icon: 'flag-outline',
            onPress: () => setOpenSheet('report'),
          },
          {
            label: strings.memberProfile.block,
            icon: 'ban-outline',
            isDestructive: true,
            onPress: openBlockConfirmation,
          },
        ]}
      />
      <ReportSheet
        targetType="member"
        targetId={member.id}
        isVisible={openSheet === 'report'}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        isVisible={openSheet === 'block'}
        onClose={closeSheet}
        title={strings.memberProfile.blockTitle(member.name)}
        message={strings.memberProfile.blockMessage}
        confirmLabel={strings.memberProfile.block}
        onConfirm={() => blockMutation.mutate(member.id, { onSuccess: leaveBlockedProfile })}
        isDestructive
        isLoading={blockMutation.isPending}
        error={blockMutation.isError ? getErrorMessage(blockMutation.error) : undefined}
      />
    </>
  );
}
