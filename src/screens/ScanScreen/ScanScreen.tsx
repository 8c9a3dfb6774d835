import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { usePermission } from '../../hooks/usePermission';
import { strings } from '../../i18n/en';
import { CameraPrompt } from './CameraPrompt';
import { ScanCard } from './ScanCard';
import { EMBLEM_SIZE, useStyles } from './styles';
import { useAndroidBack } from './useAndroidBack';
import { useScanSession } from './useScanSession';
import { ViewfinderOverlay } from './ViewfinderOverlay';

export function ScanScreen() {
  const styles = useStyles();
  const { qrScanner, links } = useServices();
  const permission = usePermission(qrScanner);
  const session = useScanSession();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [cardAreaTop, setCardAreaTop] = useState(0);
  const text = strings.scan.permission;
  // A code that has not reached the server is discarded only by its button.
  useAndroidBack(session.hasResult && session.state.status !== 'failed', session.dismissResult);

  if (permission.status === 'requestable') {
    return (
      <CameraPrompt
        icon="scan-outline"
        title={text.title}
        message={text.message}
        action={{ label: text.request, onPress: permission.request }}
      />
    );
  }
  if (permission.status === 'denied') {
    return (
      <CameraPrompt
        icon="camera-outline"
        tone="warning"
        title={text.deniedTitle}
        message={text.deniedMessage}
        action={{ label: text.openSettings, onPress: links.openSystemSettings }}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <CameraPrompt
        icon="camera-outline"
        tone="danger"
        title={strings.scan.cameraFailedTitle}
        message={strings.scan.cameraFailedMessage}
        action={{ label: strings.common.retry, onPress: () => setHasCameraFailed(false) }}
      />
    );
  }

  return (
    <View style={styles.screen}>
      {permission.status === 'granted' && isFocused && isAppActive && (
        <qrScanner.Viewfinder
          onScan={session.handleScan}
          onError={() => setHasCameraFailed(true)}
        />
      )}
      <ViewfinderOverlay
        status={session.state.status}
        cardTop={session.hasResult ? cardAreaTop + EMBLEM_SIZE / 2 : null}
      />
      <View
        style={styles.cardArea}
        onLayout={(event) => setCardAreaTop(event.nativeEvent.layout.y)}
      >
        <ScanCard
          state={session.state}
          onRetry={session.retryScan}
          onDismiss={session.dismissResult}
        />
      </View>
    </View>
  );
}
