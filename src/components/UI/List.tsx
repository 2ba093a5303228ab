import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { bodyStyles } from './Scroller';

/** A screen's scrolling body, for rows that have no limit. It draws only those near the window. */
export function List<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
  return (
    <FlatList
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={3}
      // Detaching rows natively saves little here, and can leave them blank on Android.
      removeClippedSubviews={false}
      contentContainerStyle={bodyStyles.content}
      {...props}
    />
  );
}
