import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tones } from '../styles/colors';
import { createThemedStyles, type Tone, useTheme } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  tone?: Tone;
  icon: IconName;
  title: string;
  message?: string;
  trailing?: ReactNode;
}

export function Notice({ tone = 'neutral', icon, title, message, trailing }: NoticeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <AppText variant={message ? 'rowTitle' : 'label'} color={foreground}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1, gap: 2 },
}));
