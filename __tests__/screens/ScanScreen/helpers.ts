import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { renderScreen } from '../../../test/render';

jest.mock('../../../src/hooks/useCountUp', () => ({ useCountUp: (target: number) => target }));

export const TOKEN = 'b'.repeat(32);
export const OTHER_TOKEN = 'c'.repeat(32);

export function renderScanTab(services = createFakeServices()) {
  return renderScreen('Tabs', { screen: 'Scan' }, { services });
}

/** Resolves once the camera runs. `showPayload` reports `frameCount` frames before a re-render. */
export async function renderViewfinder() {
  const rendered = await renderScanTab();
  await screen.findByTestId('viewfinder');

  function showPayload(payload: string, frameCount = 1) {
    act(() => {
      for (let frame = 0; frame < frameCount; frame++)
        rendered.services.qrScanner.emitScan(payload);
    });
  }

  const showCode = (qrToken = TOKEN, frameCount = 1) =>
    showPayload(`app://m/${qrToken}`, frameCount);
  return { ...rendered, showPayload, showCode };
}
