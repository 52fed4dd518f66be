import { FlashList, type FlashListRef } from '@shopify/flash-list';
import clsx from 'clsx';
import {
  useCallback,
  useContext,
  useDeferredValue,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH, SPACING } from '../../theme/shape';
import { ClearanceContext } from '../layout/clearance';
import { useKeepInputInView } from '../layout/useKeepInputInView';
import { usePullToRefresh, type Refresh } from '../layout/usePullToRefresh';
import { GroupCaption } from './GroupCaption';
import { listEntries, type ListEntry, type ListGroup } from './listEntries';
import { useReturnToTop } from './useReturnToTop';

type ListProps<Item> = {
  keyOf: (item: Item) => string;
  /** While it and the items stay the same, drawing the screen again skips the rows. */
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?: Refresh;
  /** Space in place of hairlines, for rows that are cards. */
  spaced?: boolean;
  /** Names the filter and search. A new one returns the list to the top. */
  filter?: string;
} & (
  { items: readonly Item[]; groups?: never } | { groups: readonly ListGroup<Item>[]; items?: never }
);

/** A Column around each row would be one more view in every one. */
const ONE_COLUMN = {
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.gutter,
} as const;
// Left on, a filter or search that puts rows above the first one would scroll the list.
const STAY_PUT = { disabled: true };
/** In points, either side of what is in view. */
const DRAW_AHEAD = 250;
/** Enough to fill a tablet. */
const FIRST_ENTRIES = 40;
/** Rows kept for reuse are redrawn by every filter and search, though nobody sees them. */
const SPARE_ROWS = 2;

/** A virtualised list. It fills a screen whose frame has `scroll={false}`. */
export function List<Item>({
  items,
  groups,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  spaced,
  filter = '',
}: ListProps<Item>): ReactElement {
  const clearance = useContext(ClearanceContext);
  const refreshControl = usePullToRefresh(onRefresh);
  // After a filter or search, the rows in view are shown without waiting for those beyond them.
  const isSettled = useDeferredValue<string | null>(filter, null) === filter;
  const entries = useMemo(
    () => listEntries(groups ?? [{ items }], isSettled ? Infinity : FIRST_ENTRIES),
    [groups, isSettled, items],
  );
  const divider = spaced ? 'pt-2.5' : 'border-t border-hairline';
  const list = useRef<FlashListRef<ListEntry<Item>>>(null);
  const { scrollProps, contentRef, noteAtTop } = useKeepInputInView(offset =>
    list.current?.scrollToOffset({ offset, animated: true }),
  );
  const { restarts, noteOffset } = useReturnToTop(filter, DRAW_AHEAD, () => {
    list.current?.scrollToTop({ animated: false });
    noteAtTop();
  });

  const keyOfEntry = (entry: ListEntry<Item>): string =>
    entry.type === 'row' ? keyOf(entry.item) : `caption ${entry.title}`;

  const renderEntry = useCallback(
    ({ item: entry }: { item: ListEntry<Item> }) =>
      entry.type === 'row' ? (
        <View className={clsx(!entry.first && divider)}>{renderItem(entry.item)}</View>
      ) : (
        <GroupCaption
          title={entry.title}
          aside={typeof entry.aside === 'function' ? entry.aside() : entry.aside}
        />
      ),
    [divider, renderItem],
  );

  return (
    <View ref={contentRef} onLayout={scrollProps.onLayout} className="flex-1">
      <FlashList
        key={restarts}
        ref={list}
        onScroll={event => {
          scrollProps.onScroll?.(event);
          noteOffset(event.nativeEvent.contentOffset.y);
        }}
        data={entries}
        drawDistance={isSettled ? DRAW_AHEAD : 0}
        maxItemsInRecyclePool={SPARE_ROWS}
        getItemType={entry => entry.type}
        keyExtractor={keyOfEntry}
        renderItem={renderEntry}
        ListHeaderComponent={header ? <View className="gap-3 pb-2 pt-1">{header}</View> : null}
        ListFooterComponent={footer ? <View className="gap-3 pt-3">{footer}</View> : null}
        ListEmptyComponent={<View>{empty}</View>}
        contentContainerStyle={{ ...ONE_COLUMN, paddingBottom: clearance }}
        maintainVisibleContentPosition={STAY_PUT}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
    </View>
  );
}
