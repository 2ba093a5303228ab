import { Fragment, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { bodyStyles, Scroller } from './Scroller';
import { Column } from './Stack';

/** Up to this many rows are all near the window, so measuring and windowing them would be waste. */
const SHORT_LIST = 12;

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A screen's scrolling body, for rows that have no limit. It draws only those near the window. */
export function List<Item>({ items, keyOf, renderRow, header, footer }: Props<Item>): ReactNode {
  if (items.length <= SHORT_LIST) {
    return (
      <Scroller>
        {header}
        {items.map((item) => (
          <Fragment key={keyOf(item)}>{renderRow(item)}</Fragment>
        ))}
        {footer}
      </Scroller>
    );
  }
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header ? <Column gap="md">{header}</Column> : null}
      ListFooterComponent={footer ? <Column gap="md">{footer}</Column> : null}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={3}
      // Detaching rows natively saves little here, and can leave them blank on Android.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={bodyStyles.content}
    />
  );
}
