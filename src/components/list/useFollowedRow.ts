import {useEffect, useRef} from 'react';
import type {FlatList} from 'react-native';
import {useSettled} from '../../hooks/useSettled';

// The list knows where a row has moved to only after laying it out.
const layoutMs = 100;

/** Props that make a list scroll the row at `index` to its middle. */
export const useFollowedRow = <Item>(index: number | undefined) => {
  const ref = useRef<FlatList<Item>>(null);
  const settledIndex = useSettled(index, layoutMs);

  useEffect(() => {
    if (settledIndex !== undefined) {
      ref.current?.scrollToIndex({index: settledIndex, viewPosition: 0.5});
    }
  }, [settledIndex]);

  // Without a handler, the list throws for a row that it has not measured.
  return {ref, onScrollToIndexFailed: () => {}};
};
