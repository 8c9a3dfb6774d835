import { differenceInHours } from 'date-fns/differenceInHours';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useMyProgress } from '../../api/points';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useServices } from '../../context/ServicesContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

const CHECK_IN_DISPLAY_HOURS = 4;

/** `checkInId` is undefined while loading, so that only a check-in made after that is announced. */
function useCheckInAnnouncement(checkInId: string | null | undefined): void {
  const { haptics } = useServices();
  const previousId = useRef(checkInId);

  useEffect(() => {
    if (previousId.current !== undefined && checkInId && checkInId !== previousId.current) {
      haptics.playSuccess();
      AccessibilityInfo.announceForAccessibility(strings.myQr.checkedIn);
    }
    previousId.current = checkInId;
  }, [checkInId, haptics]);
}

/** The socket refreshes the member's progress at the moment that someone scans this code. */
export function CheckInStatus() {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const { data: progress } = useMyProgress();
  const checkIn = progress?.latestCheckIn;
  useCheckInAnnouncement(checkIn && checkIn.id);

  if (!checkIn || differenceInHours(now, checkIn.createdAt) >= CHECK_IN_DISPLAY_HOURS) {
    return (
      <AppText variant="secondary" align="center" style={[styles.caption, styles.hint]}>
        {strings.myQr.hint}
      </AppText>
    );
  }
  return (
    <Animated.View entering={FadeIn} style={[styles.checkIn, !isLargeText && styles.checkInRow]}>
      {!isLargeText && <Icon name="checkmark-circle" size={26} color="white" />}
      <View style={!isLargeText && styles.checkInText}>
        <AppText variant="rowTitle" color="white">
          {strings.myQr.checkedIn}
        </AppText>
        <AppText variant="secondary" color="white" numberOfLines={2}>
          {checkIn.eventTitle}
        </AppText>
      </View>
      <AppText variant="section" color="white">
        {strings.scan.points(checkIn.points)}
      </AppText>
    </Animated.View>
  );
}
