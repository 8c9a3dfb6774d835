import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useContentPadding } from '../hooks/useContentPadding';
import { strings } from '../i18n/en';
import { ErrorState } from './ErrorState';
import { RowListSkeleton } from './RowListSkeleton';

/** The part of a TanStack Query result that determines what is rendered. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Rendered inside the screen margins. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders cached data whenever there is any; otherwise the loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeleton = <RowListSkeleton />,
  children,
}: QueryViewProps<Data>) {
  const padding = useContentPadding();

  if (query.data !== undefined) return children(query.data);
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
