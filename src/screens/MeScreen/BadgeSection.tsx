import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { BadgeProgress, MemberProgress } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { BadgeEmblem } from '../../components/BadgeEmblem';
import { Card } from '../../components/Card';
import type { QueryState } from '../../components/QueryView';
import { RetryNotice } from '../../components/RetryNotice';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { strings } from '../../i18n/en';
import { maxFontScales } from '../../styles/typography';
import { joinDetails } from '../../utils/text';
import { BadgeSheet } from './BadgeSheet';
import { useStyles } from './styles';

const BADGE_COUNT = 4;
/** Below this window width, at normal text size, the longest title does not fit a quarter. */
const MIN_WIDTH_FOR_ONE_ROW = 375;

function useCellStyle() {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return [styles.badge, width / fontScale < MIN_WIDTH_FOR_ONE_ROW && styles.halfWidthBadge];
}

export function BadgeSection({ progressQuery }: { progressQuery: QueryState<MemberProgress> }) {
  if (progressQuery.data) return <BadgeGrid badges={progressQuery.data.badges} />;
  if (progressQuery.isFetching) return <BadgeGridSkeleton />;
  return (
    <RetryNotice title={strings.me.badgesFailed} onRetry={() => void progressQuery.refetch()} />
  );
}

function BadgeGrid({ badges }: { badges: BadgeProgress[] }) {
  const styles = useStyles();
  const [selectedCode, setSelectedCode] = useState<BadgeProgress['code']>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedBadge = badges.find(({ code }) => code === selectedCode);

  function openSheet(badge: BadgeProgress) {
    setSelectedCode(badge.code);
    setIsSheetVisible(true);
  }

  return (
    <Card style={styles.badgeGrid}>
      {badges.map((badge) => (
        <BadgeCell key={badge.code} badge={badge} onPress={() => openSheet(badge)} />
      ))}
      {selectedBadge && (
        <BadgeSheet
          badge={selectedBadge}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Card>
  );
}

function BadgeCell({ badge, onPress }: { badge: BadgeProgress; onPress: () => void }) {
  const styles = useStyles();
  const cellStyle = useCellStyle();
  const status = badge.earnedAt
    ? strings.me.earned
    : strings.me.badgeProgress(badge.progress, badge.threshold);

  return (
    <Touchable aria-label={joinDetails(badge.title, status)} onPress={onPress} style={cellStyle}>
      <BadgeEmblem badge={badge} />
      <AppText
        variant="chip"
        align="center"
        maxFontSizeMultiplier={maxFontScales.title}
        style={styles.badgeTitle}
      >
        {badge.title}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {status}
      </AppText>
    </Touchable>
  );
}

function BadgeGridSkeleton() {
  const styles = useStyles();
  const cellStyle = useCellStyle();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={styles.badgeGrid}
    >
      {Array.from({ length: BADGE_COUNT }, (_, index) => (
        <View key={index} style={[cellStyle, styles.badgeSkeleton]}>
          <Skeleton width={54} height={54} radius={18} />
          <Skeleton width={64} height={11} />
          <Skeleton width={40} height={11} />
        </View>
      ))}
    </Card>
  );
}
