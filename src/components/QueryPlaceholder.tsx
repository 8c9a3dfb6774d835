import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useContentPadding } from '../hooks/useContentPadding';
import type { Refetch } from '../hooks/useRefresh';
import { strings } from '../i18n/en';
import { ErrorState } from './ErrorState';
import { RowListSkeleton } from './RowListSkeleton';

/** The fields of a TanStack Query result that determine the placeholder. */
export interface QueryStatus {
  error: unknown;
  isFetching: boolean;
  isPaused: boolean;
  refetch: Refetch;
}

interface QueryPlaceholderProps {
  query: QueryStatus;
  skeleton?: ReactNode;
}

/** Renders the loading, offline or error state of a query that has no data. */
export function QueryPlaceholder({ query, skeleton = <RowListSkeleton /> }: QueryPlaceholderProps) {
  const padding = useContentPadding();

  if (query.isPaused || (query.error !== null && !query.isFetching)) {
    return (
      <ScrollView contentContainerStyle={[styles.error, padding]}>
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      </ScrollView>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={[styles.skeleton, padding]}
    >
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexGrow: 1 },
  skeleton: { flex: 1, overflow: 'hidden' },
});
