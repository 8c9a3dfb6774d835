import { View } from 'react-native';

import { type ModerationAction, useReports } from '../../api/organizer';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Skeleton } from '../../components/Skeleton';
import { strings } from '../../i18n/en';
import { useTheme } from '../../styles/theme';
import { ReportCard } from './ReportCard';
import { useStyles } from './styles';

export function ReportQueue({ onAction }: { onAction: (action: ModerationAction) => void }) {
  const styles = useStyles();
  const { radii } = useTheme();
  const reportsQuery = useReports();
  return (
    <QueryList
      query={reportsQuery}
      items={reportsQuery.data}
      keyExtractor={({ id }) => id}
      getItemType={({ targetType }) => targetType}
      renderItem={({ item }) => <ReportCard report={item} onAction={onAction} />}
      skeleton={
        <View style={styles.skeletonCards}>
          <Skeleton height={260} radius={radii.card} />
          <Skeleton height={260} radius={radii.card} />
        </View>
      }
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          tone="success"
          title={strings.organizer.reports.emptyTitle}
          message={strings.organizer.reports.emptyMessage}
        />
      }
    />
  );
}
