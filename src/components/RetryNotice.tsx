import { strings } from '../i18n/en';
import { Button } from './Button';
import { Notice } from './Notice';

/** Replaces one section that failed to load, on a screen whose other content is shown. */
export function RetryNotice({ title, onRetry }: { title: string; onRetry: () => void }) {
  return (
    <Notice
      icon="alert-circle-outline"
      title={title}
      trailing={<Button label={strings.common.retry} variant="ghost" isCompact onPress={onRetry} />}
    />
  );
}
