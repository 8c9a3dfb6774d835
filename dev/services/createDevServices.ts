import { Platform } from 'react-native';

import { deviceServices } from '../../src/services/deviceServices';
import type { Services } from '../../src/services/types';
import { createDemoViewfinder } from './DemoViewfinder';
import { fakeGoogleSignIn } from './fakeGoogleSignIn';
import { createPreviewServices } from './preview/createPreviewServices';

/** A phone gets its real services and the browser preview gets stand-ins. Google is fake in both. */
export function createDevServices(apiUrl: string): Services {
  const services = Platform.OS === 'web' ? createPreviewServices() : deviceServices;
  const { qrScanner } = services;
  return {
    ...services,
    googleSignIn: fakeGoogleSignIn,
    qrScanner: { ...qrScanner, Viewfinder: createDemoViewfinder(qrScanner.Viewfinder, apiUrl) },
  };
}
