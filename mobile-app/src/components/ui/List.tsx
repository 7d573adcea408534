import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { type Loadable, QueryView } from './QueryView';
import { usePageColumn } from './Screen';
import { NoMatch } from './States';

/** Rows that may arrive a page at a time, as from `usePagedQuery`. */
export type Pageable<Item> = Loadable<readonly Item[]> & { hasMore?: boolean; loadMore?: () => unknown };

type ListProps<Item> = {
  query: Pageable<Item>;
  keyOf: (item: Item, place: number) => string;
  /** Usually a `ListRow`. The rows are joined into one card. */
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the rows: search, filters, a summary. */
  header?: ReactNode;
  empty: ReactNode;
  /** A search or filter is set, so no rows means "no match" rather than "none yet". */
  filtered?: boolean;
  /** Each letter typed in the header redraws the rows, so until the list is scrolled it keeps few beyond those in view. */
  searchesAsTyped?: boolean;
};

/** A virtualised list with all its states. It does the scrolling, so its `Screen` takes `scroll={false}`. */
export function List<Item>({
  query,
  keyOf,
  renderItem,
  header,
  empty,
  filtered,
  searchesAsTyped = false,
}: ListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const column = usePageColumn();
  const { bottom } = useSafeAreaInsets();
  const [pulling, setPulling] = useState(false);
  const [isAtTop, setAtTop] = useState(true);
  const items = query.data ?? [];

  const pull = (): void => {
    setPulling(true);
    void Promise.resolve(query.refetch()).finally(() => setPulling(false));
  };

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshing={pulling}
      onRefresh={pull}
      initialNumToRender={12}
      windowSize={searchesAsTyped && isAtTop ? 2 : 5}
      onScroll={searchesAsTyped ? ({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < 1) : undefined}
      onEndReached={() => {
        if (query.hasMore && !query.error) query.loadMore?.();
      }}
      contentContainerClassName={column}
      contentContainerStyle={{ paddingBottom: bottom }}
      ListHeaderComponent={
        <View className="gap-3 pb-3 pt-2">
          {header}
          <QueryView query={query} skeletonRows={5}>
            {(rows) => rows.length === 0 && (filtered ? <NoMatch /> : empty)}
          </QueryView>
        </View>
      }
      renderItem={({ item, index }) => (
        <View
          className={`overflow-hidden bg-white ${index === 0 ? 'rounded-t-card' : 'border-t border-line'} ${index === items.length - 1 ? 'rounded-b-card' : ''}`}
        >
          {renderItem(item)}
        </View>
      )}
      ListFooterComponent={
        <View className="py-3">
          {query.hasMore && (
            <Button variant="quiet" label={t('common.showMore')} onPress={() => query.loadMore?.()} />
          )}
        </View>
      }
    />
  );
}
