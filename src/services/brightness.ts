import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import { createSerialQueue } from '../utils/serialQueue';

export interface ScreenBrightness {
  raise(): Promise<void>;
  /** Returns to the level from before `raise`. Does nothing unless the level is raised. */
  restore(): Promise<void>;
}

const MAX_LEVEL = 1;

// Without the queue, a quick restore and raise would read MAX_LEVEL as the original level.
const enqueue = createSerialQueue();
let originalLevel: number | null = null;

async function raiseBrightness(): Promise<void> {
  originalLevel ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(MAX_LEVEL);
}

async function restoreBrightness(): Promise<void> {
  if (originalLevel === null) return;
  if (Platform.OS === 'android') {
    // Setting a level would keep overriding adaptive brightness for this activity.
    await Brightness.restoreSystemBrightnessAsync();
  } else {
    await Brightness.setBrightnessAsync(originalLevel);
  }
  originalLevel = null;
}

export const expoBrightness: ScreenBrightness = {
  raise: () => enqueue(raiseBrightness),
  restore: () => enqueue(restoreBrightness),
};
