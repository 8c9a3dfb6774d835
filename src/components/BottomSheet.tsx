import { type PropsWithChildren, useEffect, useEffectEvent, useRef } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardEvents } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetQueue } from '../hooks/useSheetQueue';
import { strings } from '../i18n/en';
import { createThemedStyles, useTheme } from '../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SHEET_MARGIN = 20;
const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 220;

interface BottomSheetProps extends PropsWithChildren {
  /** The sheet opens once every sheet that was requested before it has been dismissed. */
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  /** Called once the sheet has left the screen. iOS presents no system dialog before then. */
  onDismiss?: () => void;
}

export function BottomSheet({ isVisible, onClose, title, onDismiss, children }: BottomSheetProps) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const { isPresented, reportDismissal } = useSheetQueue(isVisible);
  useAndroidDismissal(isPresented, onDismiss);

  useEffect(() => {
    offset.set(withTiming(isPresented ? 0 : SLIDE_DISTANCE, { duration: SLIDE_DURATION_MS }));
  }, [isPresented, offset]);

  function handleDismissal() {
    reportDismissal();
    onDismiss?.();
  }

  return (
    <Modal
      visible={isPresented}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={handleDismissal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, slideStyle]}>
          <View style={styles.header}>
            <View style={styles.title}>
              {title ? (
                <AppText role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </AppText>
              ) : null}
            </View>
            <IconButton icon="close" label={strings.common.close} onPress={onClose} />
          </View>
          <SheetContent>{children}</SheetContent>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetContent({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);

  // The keyboard shortens the sheet, whose text field and submit button come last.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      bounces={false}
      // With large text the buttons can be out of view, and only the scroll bar shows that.
      persistentScrollbar
      onContentSizeChange={() => scrollView.current?.flashScrollIndicators()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

/** Modal does not call `onDismiss` on Android. */
function useAndroidDismissal(isVisible: boolean, onDismiss?: () => void) {
  const wasVisible = useRef(isVisible);
  const notifyDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) notifyDismissal();
    wasVisible.current = isVisible;
  }, [isVisible]);
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    paddingTop: spacing.md,
    paddingLeft: SHEET_MARGIN,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: 9 },
  content: { gap: spacing.md, paddingHorizontal: SHEET_MARGIN, paddingTop: spacing.xs },
}));
