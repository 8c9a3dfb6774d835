import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

/** Shows the error of a form field, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error);

  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="secondary"
      color={error ? 'danger' : 'textSecondary'}
    >
      {error ?? hint}
    </AppText>
  );
}
