import { FlashList } from '@shopify/flash-list';
import { RefreshControl } from 'react-native';
import { palette, spacing } from '../../constants/theme';
import { useAction } from '../../utils/useAction';
import { Button } from './Button';
import { ErrorState, LoadingState } from './States';

const getItemKey = item => item.id;

const ListPlaceholder = ({ list, empty }) => {
  if (list.isLoading) {
    return <LoadingState />;
  }
  return list.error && !list.hasData ? (
    <ErrorState error={list.error} onRetry={list.refresh} />
  ) : (
    empty
  );
};

const PagingFooter = ({ list }) => {
  if (list.isLoadingMore) {
    return <LoadingState />;
  }
  return list.error && list.nextCursor ? (
    <Button label="Load more" tone="text" onPress={list.loadMore} />
  ) : null;
};

/** Renders a `defineCachedList` hook's `list` with its states, paging and pull-to-refresh. */
export const CachedList = ({
  list,
  empty = null,
  gutter = spacing.xxl,
  contentContainerStyle,
  ...listProps
}) => {
  const pullToRefresh = useAction(list.refresh);
  return (
    <FlashList
      data={list.items}
      keyExtractor={getItemKey}
      keyboardShouldPersistTaps="handled"
      // A row that is added or moved to the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={pullToRefresh.isBusy}
          onRefresh={pullToRefresh.run}
          tintColor={palette.accent}
          colors={[palette.accent]}
        />
      }
      ListEmptyComponent={<ListPlaceholder list={list} empty={empty} />}
      ListFooterComponent={<PagingFooter list={list} />}
      contentContainerStyle={[
        { paddingHorizontal: gutter, paddingBottom: spacing.xxl },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
};
