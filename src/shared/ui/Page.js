import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { refreshAll } from '../api/query-client';
import { useFormat } from '../i18n';
import { flushOutbox } from '../outbox';
import { space, useColors } from '../theme';
import { Button } from './Button';
import { keepFocusInView } from './keep-focus-in-view';
import { Stack } from './layout';
import { ListCell } from './ListCell';

const KEEP_OFFSET = { disabled: true };
const idOf = (item) => item.id;

function usePullToRefresh(still) {
  const { primary } = useColors();
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    flushOutbox();
    await refreshAll();
    setRefreshing(false);
  }
  return still ? undefined : (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={primary}
      colors={[primary]}
    />
  );
}

/** A scrolling body. `still` is for forms, which have nothing to refresh; `top` runs edge to edge. */
export function Page({ still, top, children }) {
  return (
    <ScrollView
      onLayout={keepFocusInView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(still)}
    >
      {top}
      <Stack style={styles.content}>{children}</Stack>
    </ScrollView>
  );
}

function MorePages({ pages }) {
  const { t } = useFormat();
  if (pages.isFetchingNextPage)
    return <ActivityIndicator aria-label={t('common.loading')} style={styles.content} />;
  return (
    pages.hasNextPage && (
      <Button look="plain" title={t('common.showMore')} onPress={() => pages.fetchNextPage()} />
    )
  );
}

/** A body that draws only the rows on screen. With a `pages` query, it loads more at its end. */
export function List({
  items,
  renderItem,
  keyOf = idOf,
  header,
  footer,
  empty,
  pages,
  gap = 'none',
  still,
  ...props
}) {
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      CellRendererComponent={ListCell}
      // A spare row can be left pointing past the end of a list that shrinks, which also throws.
      maxItemsInRecyclePool={0}
      drawDistance={250}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: space[gap] }}>
          {renderItem(item, { first: index === 0, last: index === items.length - 1 })}
        </View>
      )}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListFooterComponent={
        pages ? (
          <MorePages pages={pages} />
        ) : footer ? (
          <Stack style={styles.footer}>{footer}</Stack>
        ) : null
      }
      ListEmptyComponent={empty}
      onEndReached={() => pages?.hasNextPage && !pages.isFetching && pages.fetchNextPage()}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={KEEP_OFFSET}
      onLayout={keepFocusInView}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(still)}
      tabIndex={0}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xl },
  header: { paddingBottom: space.sm },
  footer: { paddingTop: space.md },
});
