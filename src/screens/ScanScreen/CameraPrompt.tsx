import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

interface CameraPromptProps extends ComponentProps<typeof EmptyState> {
  action: { label: string; onPress: () => void };
}

/** Takes the viewfinder's place while the camera is unavailable. */
export function CameraPrompt({ action, ...content }: CameraPromptProps) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Screen>
      <TabHeader
        title={strings.scan.title}
        action={
          <Button
            label={strings.scan.myQr}
            icon="qr-code"
            variant="secondary"
            isCompact
            style={styles.pill}
            onPress={() => navigation.navigate('MyQr')}
          />
        }
      />
      <ScreenScrollView>
        <EmptyState {...content} />
        <Button {...action} />
      </ScreenScrollView>
    </Screen>
  );
}
