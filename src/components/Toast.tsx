import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { getErrorMessage } from '../api/errors';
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

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

function ToastMessage({ text1, isVisible, props: { action } }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  // The library keeps a hidden toast mounted, where screen readers would still reach it.
  if (!isVisible) return null;
  return (
    <View style={styles.toast}>
      <AppText variant="secondary" color="white" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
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
  return (
    <Toast config={toastConfig} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
    boxShadow: '0 6px 20px rgba(13, 11, 30, 0.25)',
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  action: {
    maxWidth: '50%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
