import type {Ref} from 'react';
import {FlatList, type FlatListProps, StyleSheet, View} from 'react-native';
import {sizes} from '../../theme/sizes';
import {useColumnStyle} from '../ScrollScreen';

type Props<Item> = FlatListProps<Item> & {
  ref?: Ref<FlatList<Item>>;
  fullWidth?: boolean;
};

// Not a `gap`: FlatList finds no row at an offset within one, and then renders every row from the first.
const Space = () => <View style={styles.space} />;

/** A virtualised column, or grid, of cards. */
export const CardList = <Item,>({
  fullWidth,
  numColumns = 1,
  ...listProps
}: Props<Item>) => (
  <FlatList
    key={numColumns}
    numColumns={numColumns}
    columnWrapperStyle={numColumns > 1 ? styles.gridRow : undefined}
    contentContainerStyle={[
      useColumnStyle(fullWidth ? '100%' : undefined),
      styles.content,
    ]}
    ItemSeparatorComponent={Space}
    ListHeaderComponentStyle={styles.header}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    {...listProps}
  />
);

const styles = StyleSheet.create({
  content: {gap: 0},
  space: {height: sizes.gap},
  gridRow: {gap: sizes.gap},
  header: {gap: sizes.gap, marginBottom: sizes.gap},
});
