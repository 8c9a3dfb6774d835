import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { ServerStatus } from '../../api/generated';
import { useServerStatus } from '../../api/organizer';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/en';
import { formatRecentDate, formatTime } from '../../utils/dates';
import { useStyles } from './styles';

const text = strings.organizer.status;

export function StatusTab() {
  const statusQuery = useServerStatus();
  return (
    <QueryView query={statusQuery} skeleton={<RowListSkeleton rowCount={3} />}>
      {(status) => (
        <ScreenScrollView onRefresh={statusQuery.refetch}>
          {status.syncError !== null && (
            <Notice
              tone="danger"
              icon="alert-circle"
              title={text.syncFailed}
              message={text.syncFailedMessage}
            />
          )}
          <RowGroup>
            <SyncRow status={status} />
            {status.syncError !== null && (
              <ListRow
                icon="code-slash-outline"
                title={text.syncError}
                subtitle={status.syncError}
              />
            )}
            <StatusRow
              icon="ticket-outline"
              title={text.stuckBookings}
              subtitle={text.stuckBookingsHint}
              chip={<FailureCount count={status.stuckBookingCount} />}
            />
            <StatusRow
              icon="notifications-off-outline"
              title={text.failedDeliveries}
              subtitle={text.failedDeliveriesHint}
              chip={<FailureCount count={status.failedDeliveryCount} />}
            />
          </RowGroup>
        </ScreenScrollView>
      )}
    </QueryView>
  );
}

function getSyncChipProps({ lastSyncedAt, syncError }: ServerStatus) {
  if (syncError !== null) return { tone: 'danger', label: text.failing } as const;
  if (lastSyncedAt === null) return { tone: 'warning', label: text.waiting } as const;
  return { tone: 'success', label: text.ok } as const;
}

function SyncRow({ status }: { status: ServerStatus }) {
  const now = useNow();
  const { lastSyncedAt } = status;
  const subtitle = lastSyncedAt
    ? text.lastSynced(formatRecentDate(lastSyncedAt, now), formatTime(lastSyncedAt))
    : text.neverSynced;
  return (
    <StatusRow
      icon="sync-outline"
      title={text.sync}
      subtitle={subtitle}
      chip={<Chip {...getSyncChipProps(status)} />}
    />
  );
}

function FailureCount({ count }: { count: number }) {
  if (count === 0) return <Chip tone="success" label={text.none} />;
  return <Chip tone="warning" label={String(count)} />;
}

interface StatusRowProps extends ComponentProps<typeof ListRow> {
  chip: ReactNode;
}

function StatusRow({ chip, ...rowProps }: StatusRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <ListRow {...rowProps} trailing={!isLargeText && chip}>
      {isLargeText && <View style={styles.chips}>{chip}</View>}
    </ListRow>
  );
}
