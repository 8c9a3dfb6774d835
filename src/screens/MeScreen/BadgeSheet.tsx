import { View } from 'react-native';

import type { BadgeProgress } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { BadgeEmblem } from '../../components/BadgeEmblem';
import { BottomSheet } from '../../components/BottomSheet';
import { Chip } from '../../components/Chip';
import { ProgressBar } from '../../components/ProgressBar';
import { strings } from '../../i18n/en';
import { formatDate } from '../../utils/dates';
import { useStyles } from './styles';

interface BadgeSheetProps {
  badge: BadgeProgress;
  isVisible: boolean;
  onClose: () => void;
}

export function BadgeSheet({ badge, isVisible, onClose }: BadgeSheetProps) {
  const styles = useStyles();
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title={badge.title}>
      <View style={styles.badgeDetails}>
        <BadgeEmblem badge={badge} size={96} />
        <AppText align="center">{strings.me.badgeGoals[badge.code](badge.threshold)}</AppText>
        {badge.earnedAt ? (
          <Chip
            tone="success"
            size="large"
            icon="checkmark"
            label={strings.me.earnedOn(formatDate(badge.earnedAt, 'd MMM yyyy'))}
          />
        ) : (
          <View style={styles.badgeProgress}>
            <ProgressBar fraction={badge.progress / badge.threshold} />
            <AppText variant="label" color="textSecondary" align="center">
              {strings.me.badgeProgress(badge.progress, badge.threshold)}
            </AppText>
          </View>
        )}
      </View>
    </BottomSheet>
  );
}
