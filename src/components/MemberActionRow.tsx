import type { ComponentProps } from 'react';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { createThemedStyles } from '../styles/theme';
import { Avatar, type AvatarMember } from './Avatar';
import { Button } from './Button';
import { ListRow } from './ListRow';

interface MemberActionRowProps {
  member: AvatarMember;
  subtitle: string;
  action: ComponentProps<typeof Button>;
}

/** A member beside one button. With large text the button moves under the name. */
export function MemberActionRow({ member, subtitle, action }: MemberActionRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const button = (
    <Button variant="secondary" isCompact style={isLargeText && styles.stackedButton} {...action} />
  );

  return (
    <ListRow
      title={member.name}
      subtitle={subtitle}
      numberOfLines={2}
      leading={<Avatar member={member} size={40} />}
      trailing={!isLargeText && button}
    >
      {isLargeText && button}
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stackedButton: { marginTop: spacing.sm },
}));
