import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '../i18n/en';
import { createThemedStyles } from '../styles/theme';
import { maxFontScales } from '../styles/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const titleProps = {
  align: 'center',
  maxFontSizeMultiplier: maxFontScales.header,
} as const;

interface BackHeaderProps {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
}

export function BackHeader({ title, subtitle, action }: BackHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={strings.common.back}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {title ? (
          <AppText role="heading" variant="section" numberOfLines={2} {...titleProps}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} {...titleProps}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.sm },
  action: { minWidth: sizes.touchTarget },
}));
