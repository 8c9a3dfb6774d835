import { getErrorMessage, isNetworkError } from '../api/errors';
import { strings } from '../i18n/en';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Null when the request was never sent because the device is offline. */
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const action = { label: strings.common.retry, onPress: onRetry };
  if (error === null || isNetworkError(error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={strings.common.needsConnection}
        message={strings.common.needsConnectionMessage}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={strings.common.loadFailed}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
