import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Screens stay mounted behind others, so the style applies only while this one is focused. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
