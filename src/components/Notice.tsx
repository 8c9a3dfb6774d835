import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? title : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.notice,
        isLargeText && styles.wrapping,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={foreground} />
      <View style={[styles.text, isLargeText && styles.wideText]}>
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
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: spacing.xxs },
  // Together they move a wide `trailing` under the text.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideText: { flexBasis: '60%' },
}));
