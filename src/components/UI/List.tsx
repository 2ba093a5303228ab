import { Fragment, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { space } from '../../constants/metrics';
import { Scroller } from './Scroller';
import { Column } from './Stack';

/** A list that fills up to this many windows is all near the window, so windowing it would be waste. */
const SHORT_LIST_WINDOWS = 1.5;

/** So much of the row above stays in sight, to show that there is one. */
const GLIMPSE = 48;

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** The list scrolls to this row when it opens, and whenever another takes its place. */
  itemToShow?: Item;
  /** How many rows fill a tall phone's window. */
  rowsInSight?: number;
}

const renderScroller = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <Scroller {...props} />
);

/** A screen's scrolling body, for rows that have no limit. It draws only those near the window. */
export function List<Item>({
  items,
  keyOf,
  renderRow,
  header,
  footer,
  itemToShow,
  rowsInSight = 8,
}: Props<Item>): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const list = useRef<FlatList<Item>>(null);
  const indexToShow = itemToShow ? items.indexOf(itemToShow) : -1;
  const showInLongList = useCallback(() => {
    if (indexToShow > 0)
      list.current?.scrollToIndex({ index: indexToShow, viewOffset: GLIMPSE, animated: false });
  }, [indexToShow]);
  useEffect(showInLongList, [showInLongList]);

  if (items.length <= SHORT_LIST_WINDOWS * rowsInSight) {
    return (
      <Scroller ref={scroll}>
        {header}
        {items.map((item, index) =>
          index > 0 && index === indexToShow ? (
            <View
              key={keyOf(item)}
              onLayout={({ nativeEvent }) =>
                scroll.current?.scrollTo({ y: nativeEvent.layout.y - GLIMPSE, animated: false })
              }
            >
              {renderRow(item)}
            </View>
          ) : (
            <Fragment key={keyOf(item)}>{renderRow(item)}</Fragment>
          ),
        )}
        {footer}
      </Scroller>
    );
  }
  return (
    <FlatList
      ref={list}
      onLayout={showInLongList}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({
          offset: index * averageItemLength,
          animated: false,
        })
      }
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.spaced}>{renderRow(item)}</View>}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.spaced}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={footer ? <Column gap="md">{footer}</Column> : null}
      initialNumToRender={rowsInSight}
      maxToRenderPerBatch={rowsInSight}
      windowSize={3}
      // Detaching rows natively saves little here, and can leave them blank on Android.
      removeClippedSubviews={false}
      renderScrollComponent={renderScroller}
      contentContainerStyle={styles.noGap}
    />
  );
}

// The space belongs to the rows. When the window's edge falls in a gap, FlatList draws every row.
const styles = StyleSheet.create({ noGap: { gap: 0 }, spaced: { paddingBottom: space.md } });
