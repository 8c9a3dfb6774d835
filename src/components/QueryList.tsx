import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';

import { useContentPadding } from '../hooks/useContentPadding';
import { useRefresh } from '../hooks/useRefresh';
import { strings } from '../i18n/en';
import { useTheme } from '../styles/theme';
import { Button } from './Button';
import { GroupedRow } from './GroupedRow';
import { type QueryState, QueryView } from './QueryView';
import { ScreenScrollView } from './ScreenScrollView';

interface ListQueryState extends QueryState<unknown> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface QueryListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'ListHeaderComponent'
> {
  query: ListQueryState;
  items: readonly Item[] | undefined;
  renderItem: (info: ListRenderItemInfo<Item>) => ReactElement | null;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Draws the rows as one card with dividers. */
  isGrouped?: boolean;
  ListHeaderComponent?: ReactElement | null;
  ref?: RefObject<FlashListRef<Item> | null>;
}

export function QueryList<Item>({
  query,
  items = [],
  renderItem,
  empty,
  skeleton,
  isGrouped = false,
  contentContainerStyle,
  ref,
  ...listProps
}: QueryListProps<Item>) {
  const padding = useContentPadding();
  const refreshProps = useRefresh(query.refetch);
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);

  function renderGroupedItem(info: ListRenderItemInfo<Item>) {
    return (
      <GroupedRow index={info.index} count={items.length}>
        {renderItem(info)}
      </GroupedRow>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {() =>
        items.length === 0 ? (
          <ScreenScrollView onRefresh={query.refetch}>
            {listProps.ListHeaderComponent}
            {empty}
          </ScreenScrollView>
        ) : (
          <FlashList
            ref={listRef}
            data={items}
            renderItem={isGrouped ? renderGroupedItem : renderItem}
            contentContainerStyle={StyleSheet.flatten([padding, contentContainerStyle])}
            refreshControl={<RefreshControl {...refreshProps} />}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            // Anchoring would hide rows that a refetch inserts at the top.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
            onEndReachedThreshold={1}
            ListFooterComponent={<PagingFooter query={query} onRetry={loadNextPage} />}
            {...listProps}
          />
        )
      }
    </QueryView>
  );
}

function PagingFooter({ query, onRetry }: { query: ListQueryState; onRetry: () => void }) {
  const { colors, spacing } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={strings.common.loading}
        color={colors.brand}
        style={{ padding: spacing.lg }}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return <Button label={strings.common.loadMoreFailed} variant="ghost" onPress={onRetry} />;
  }
  return null;
}
