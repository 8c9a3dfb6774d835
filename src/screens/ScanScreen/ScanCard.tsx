import { getErrorMessage, isNetworkError } from '../../api/errors';
import { Button } from '../../components/Button';
import { strings } from '../../i18n/en';
import { ProblemCard } from './ProblemCard';
import { ScannedMemberCard } from './ScannedMemberCard';
import { useStyles } from './styles';
import type { ScanState } from './useScanSession';

interface ScanCardProps {
  state: ScanState;
  onRetry: () => void;
  onDismiss: () => void;
}

export function ScanCard({ state, onRetry, onDismiss }: ScanCardProps) {
  const styles = useStyles();
  const text = strings.scan;
  const scanAgainButton = (
    <Button label={text.scanAgain} style={styles.action} onPress={onDismiss} />
  );

  switch (state.status) {
    case 'idle':
    case 'pending':
      return null;
    case 'scanned':
      return <ScannedMemberCard result={state.result} onRescan={onRetry} onDismiss={onDismiss} />;
    case 'unrecognised':
      return (
        <ProblemCard
          icon="help"
          tone="danger"
          title={text.notRecognised}
          message={text.notRecognisedMessage}
        >
          {scanAgainButton}
        </ProblemCard>
      );
    case 'ownCode':
      return (
        <ProblemCard
          icon="person-outline"
          tone="danger"
          title={text.ownCode}
          message={text.ownCodeMessage}
        >
          {scanAgainButton}
        </ProblemCard>
      );
    case 'failed':
      return (
        <ProblemCard
          icon={isNetworkError(state.error) ? 'cloud-offline-outline' : 'alert'}
          tone="warning"
          title={getErrorMessage(state.error)}
          message={text.codeKeptMessage}
        >
          <Button
            label={text.discard}
            variant="secondary"
            style={styles.action}
            onPress={onDismiss}
          />
          <Button label={strings.common.retry} style={styles.action} onPress={onRetry} />
        </ProblemCard>
      );
  }
}
