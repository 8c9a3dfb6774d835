import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  /** Omitted with large text, whose words need the width. */
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  /** Line limit of the title and of the subtitle. */
  numberOfLines?: number;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  onPress,
  trailing = onPress && <Chevron />,
  isDestructive = false,
  numberOfLines,
  children,
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} color={isDestructive ? 'danger' : 'brand'} />}
      {leading}
      <View style={styles.text}>
        <AppText
          variant="rowTitle"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={numberOfLines}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
