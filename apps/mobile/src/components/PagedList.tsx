import { spacing } from '@degul/theme';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQuery } from '../lib/queryState';
import { useIsOnline } from '../lib/useIsOnline';
import { OutdatedBanner } from './OutdatedBanner';
import { showToast } from './overlays/toast';
import { PagedListFooter } from './PagedListFooter';
import { QueryFallback } from './QueryFallback';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onScroll' | 'getItemType' | 'progressViewOffset'
> {
  ref?: RefObject<FlashListRef<Item> | null>;
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  skeleton?: ReactNode;
  emptyState: ReactNode;
  header?: ReactElement;
  /** The height of what floats over the end of the list. */
  bottomClearance?: number;
  minContentHeight?: number;
  /** Reloads what the header shows. */
  onRefresh?: () => void;
}

/** An infinite list with pull to refresh and its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  header,
  bottomClearance = 0,
  minContentHeight,
  ref,
  onRefresh,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);
  const isOutdated =
    isOnline && query.isError && !query.isNextPageError && query.items !== undefined;

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    onRefresh?.();
    const isRefreshed = isOnline && (await query.refresh());
    setIsRefreshing(false);

    if (!isRefreshed) {
      showToast(t('states.refreshError'));
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={query.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        <>
          {header}
          {isOutdated && <OutdatedBanner onRetry={() => void query.refetch()} />}
        </>
      }
      ListEmptyComponent={
        <View style={styles.item}>
          {query.items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={<PagedListFooter query={query} />}
      onEndReached={query.hasNextPage && !query.isNextPageError ? query.fetchNextPage : undefined}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={() => void handleRefresh()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{
        minHeight: minContentHeight,
        paddingBottom: insets.bottom + bottomClearance,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
