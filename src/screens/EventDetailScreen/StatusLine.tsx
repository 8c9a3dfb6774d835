import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { maxFontScales } from '../../styles/typography';
import { useStyles } from './styles';

interface StatusLineProps {
  title: string;
  message: string;
  action?: ReactNode;
}

export function StatusLine({ title, message, action }: StatusLineProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stackedStatus : styles.status}>
      <View aria-live="polite" style={styles.statusText}>
        <AppText variant="rowTitle" maxFontSizeMultiplier={maxFontScales.header}>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.header}
        >
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}
