import { StyleSheet } from 'react-native';

import { strings } from '../i18n/en';
import { Button, COMPACT_BUTTON_PADDING } from './Button';
import { Notice } from './Notice';

/** Replaces one section that failed to load, on a screen whose other content is shown. */
export function RetryNotice({ title, onRetry }: { title: string; onRetry: () => void }) {
  return (
    <Notice
      icon="alert-circle-outline"
      title={title}
      trailing={
        <Button
          label={strings.common.retry}
          variant="ghost"
          isCompact
          onPress={onRetry}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -COMPACT_BUTTON_PADDING },
});
