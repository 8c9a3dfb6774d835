import type { ComponentProps } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ScanHeader } from './ScanHeader';

interface CameraPromptProps extends ComponentProps<typeof EmptyState> {
  action: { label: string; onPress: () => void };
}

/** Replaces the viewfinder while the camera is unavailable. */
export function CameraPrompt({ action, ...content }: CameraPromptProps) {
  return (
    <Screen>
      <ScanHeader />
      <ScreenScrollView>
        <EmptyState {...content} />
        <Button {...action} />
      </ScreenScrollView>
    </Screen>
  );
}
