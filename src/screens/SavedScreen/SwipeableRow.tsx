import { useRecyclingState } from '@shopify/flash-list';
import { type PropsWithChildren, useLayoutEffect, useRef } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { strings } from '../../i18n/en';
import { useTheme } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { SWIPE_ACTION_WIDTH, useStyles } from './styles';

const UNSAVE_THRESHOLD = SWIPE_ACTION_WIDTH * 0.75;

const accessibilityActions = [{ name: 'unsave', label: strings.saved.unsave }];

interface SwipeableRowProps extends PropsWithChildren {
  memberId: string;
  onPress: () => void;
  onUnsave: () => Promise<void>;
}

/** A swipe unsaves. The row stays open during the request, and closes again if it fails. */
export function SwipeableRow({ memberId, onPress, onUnsave, children }: SwipeableRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [memberId]);
  const [isUnsaving, setIsUnsaving] = useRecyclingState(false, [memberId]);

  // A recycled row must not inherit the open swipe of the person that it showed before.
  useLayoutEffect(() => swipeable.current?.reset(), [memberId]);

  async function unsavePerson() {
    if (isUnsaving) return;
    setIsUnsaving(true);
    await onUnsave();
    setIsUnsaving(false);
    swipeable.current?.close();
  }

  const renderAction = () => (
    <View aria-hidden style={styles.swipeAction}>
      {isUnsaving ? (
        <ActivityIndicator color={colors.white} />
      ) : (
        <>
          <Icon name="bookmark-outline" color="white" />
          <AppText variant="chip" color="white" maxFontSizeMultiplier={maxFontScales.header}>
            {strings.saved.unsave}
          </AppText>
        </>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={UNSAVE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      onSwipeableWillOpen={() => void unsavePerson()}
      childrenContainerStyle={styles.swipeContent}
    >
      <Touchable
        // The release that ends a swipe must not count as a press.
        disabled={isSwiped}
        onPress={onPress}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={() => void unsavePerson()}
        style={styles.row}
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}
