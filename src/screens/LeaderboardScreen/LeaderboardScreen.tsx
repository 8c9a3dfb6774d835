import { useState } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry, LeaderboardPeriod } from '../../api/generated';
import { useLeaderboard } from '../../api/points';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { RootStackScreenProps } from '../../constants/routes';
import { strings } from '../../i18n/en';
import { EntryRow } from './EntryRow';
import { LeaderboardSkeleton } from './LeaderboardSkeleton';
import { Podium, PODIUM_SIZE } from './Podium';
import { useStyles } from './styles';
import { ViewerBar } from './ViewerBar';

const periodOptions = [
  { value: 'season', label: strings.leaderboard.season },
  { value: 'all_time', label: strings.leaderboard.allTime },
] as const;

export function LeaderboardScreen({ navigation }: RootStackScreenProps<'Leaderboard'>) {
  const [period, setPeriod] = useState<LeaderboardPeriod>('season');
  const leaderboardQuery = useLeaderboard(period);

  const emptyState = (
    <EmptyState
      icon="trophy-outline"
      title={strings.leaderboard.emptyTitles[period]}
      message={strings.leaderboard.emptyMessage}
      action={{
        label: strings.common.browseEvents,
        onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
      }}
    />
  );

  return (
    <Screen>
      <BackHeader title={strings.leaderboard.title} />

      <OfflineBanner />
      <SegmentedControl options={periodOptions} value={period} onChange={setPeriod} />
      <QueryView query={leaderboardQuery} skeleton={<LeaderboardSkeleton />}>
        {({ items, viewerEntry }) => (
          <>
            <ScreenScrollView key={period} onRefresh={leaderboardQuery.refetch}>
              {items.length === 0 ? emptyState : <Ranking entries={items} />}
            </ScreenScrollView>
            {items.length > 0 && <ViewerBar entry={viewerEntry} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Ranking({ entries }: { entries: LeaderboardEntry[] }) {
  const styles = useStyles();
  return (
    <>
      <View>
        <Podium entries={entries.slice(0, PODIUM_SIZE)} />
        {entries.length <= PODIUM_SIZE && <View style={styles.podiumBase} />}
        <RowGroup>
          {entries.slice(PODIUM_SIZE).map((entry) => (
            <EntryRow key={entry.member.id} entry={entry} />
          ))}
        </RowGroup>
      </View>
      <Notice
        icon="sparkles-outline"
        title={strings.leaderboard.rulesTitle}
        message={strings.leaderboard.rules}
      />
    </>
  );
}
