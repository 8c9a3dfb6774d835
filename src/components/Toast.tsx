import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { getErrorMessage } from '../api/errors';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
// Clears the tab bar and the action bars at the bottom of screens.
const BOTTOM_OFFSET = 88;

interface ToastOptions {
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: options,
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

function ToastMessage({ text1, isVisible, props: { action } }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // The library keeps a hidden toast mounted, where screen readers would still reach it.
  if (!isVisible) return null;
  return (
    <View style={[styles.toast, isLargeText && styles.wrappingToast]}>
      <AppText
        variant="secondary"
        color="white"
        style={[styles.message, isLargeText && styles.fullWidthMessage]}
      >
        {text1}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="label" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: (params: ToastConfigParams<ToastOptions>) => <ToastMessage {...params} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The library's own keyboard avoidance runs on iOS only.
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;

  return (
    <Toast
      config={toastConfig}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottomOffset}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  message: { flexGrow: 1, flexBasis: 0, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  wrappingToast: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  fullWidthMessage: { flexBasis: '100%' },
  action: {
    maxWidth: '50%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
