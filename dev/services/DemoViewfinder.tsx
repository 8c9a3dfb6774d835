import type { ComponentType } from 'react';

import type { ViewfinderProps } from '../../src/services/qrScanner';

export function createDemoViewfinder(Viewfinder: ComponentType<ViewfinderProps>, _apiUrl: string) {
  return Viewfinder;
}
