import type { PropsWithChildren, ReactNode } from 'react';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { formatMemberHeadline } from '../utils/text';
import { Avatar, type AvatarMember } from './Avatar';
import { ListRow } from './ListRow';

interface MemberRowProps extends PropsWithChildren {
  member: AvatarMember & { role: string | null; company: string | null };
  onPress?: () => void;
  trailing?: ReactNode;
}

export function MemberRow({ member, onPress, trailing = null, children }: MemberRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={member.name}
      subtitle={formatMemberHeadline(member)}
      numberOfLines={isLargeText ? 2 : 1}
      leading={<Avatar member={member} />}
      trailing={trailing}
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}
