import { useRef, useState, type PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { strings } from '../../i18n/en';
import { useTheme } from '../../styles/theme';
import { SWIPE_ACTION_WIDTH, useStyles } from './styles';

interface SwipeToUnsaveProps extends PropsWithChildren {
  onUnsave: () => Promise<void>;
}

/** Stays open with a spinner during the request, and closes again if the request fails. */
export function SwipeToUnsave({ onUnsave, children }: SwipeToUnsaveProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isUnsaving, setIsUnsaving] = useState(false);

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
          <AppText variant="chip" color="white" maxFontSizeMultiplier={1.5}>
            {strings.saved.unsave}
          </AppText>
        </>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_ACTION_WIDTH * 0.75}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableWillOpen={() => void unsavePerson()}
      childrenContainerStyle={styles.swipeContent}
    >
      {children}
    </Swipeable>
  );
}
