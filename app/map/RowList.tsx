import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

export const ROW_HEIGHT = 56;

/**
 * A long list that paints its first rows at once. It does not recycle rows, because these lists are reordered live
 * and a screen reader must still meet the worst problem first.
 */
export function RowList<Item>(props: FlatListProps<Item>): ReactNode {
  return <FlatList initialNumToRender={5} maxToRenderPerBatch={6} windowSize={5} {...props} />;
}
