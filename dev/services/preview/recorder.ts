import type { DeviceCall } from './controls';

export const deviceCalls: DeviceCall[] = [];

export function createRecorder(name: string) {
  return (...args: unknown[]): Promise<void> => {
    deviceCalls.push({ name, args });
    return Promise.resolve();
  };
}
