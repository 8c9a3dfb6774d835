import { getErrorMessage, isNetworkError } from '../../api/errors';
import { Button } from '../../components/Button';
import { strings } from '../../i18n/en';
import { ErrorCard } from './ErrorCard';
import { ScannedMemberCard } from './ScannedMemberCard';
import type { ScanState } from './useScanSession';

const text = strings.scan;

const refusals = {
  unrecognised: { icon: 'help', title: text.notRecognised, message: text.notRecognisedMessage },
  ownCode: { icon: 'person-outline', title: text.ownCode, message: text.ownCodeMessage },
} as const;

interface ScanCardProps {
  state: ScanState;
  onRetry: () => void;
  onDismiss: () => void;
}

export function ScanCard({ state, onRetry, onDismiss }: ScanCardProps) {
  switch (state.status) {
    case 'idle':
    case 'pending':
      return null;
    case 'scanned':
      return <ScannedMemberCard result={state.result} onRescan={onRetry} onDismiss={onDismiss} />;
    case 'unrecognised':
    case 'ownCode':
      return (
        <ErrorCard tone="danger" {...refusals[state.status]}>
          <Button label={text.scanAgain} onPress={onDismiss} />
        </ErrorCard>
      );
    case 'failed':
      return (
        <ErrorCard
          icon={isNetworkError(state.error) ? 'cloud-offline-outline' : 'alert'}
          tone="warning"
          title={getErrorMessage(state.error)}
          message={text.codeKeptMessage}
        >
          <Button label={text.discard} variant="secondary" onPress={onDismiss} />
          <Button label={strings.common.retry} onPress={onRetry} />
        </ErrorCard>
      );
  }
}
