import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../theme/sizes';
import {ActionButton} from '../ActionButton';
import {CardList} from './CardList';
import {
  EmptyState,
  type EmptyStateProps,
  type Fetched,
  NotLoaded,
} from '../States';
import {Caption} from '../Type';
import {AddButton, addButtonHeight, type AddButtonProps} from './AddButton';
import {useFollowedRow} from './useFollowedRow';

/** Present on a query from `usePages`. */
type Paging = {
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?: () => Promise<unknown>;
};

type Props<Item> = {
  query: Fetched<Item[]> & Paging;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactElement;
  add?: AddButtonProps;
  /** More than one makes a grid that fills the screen's width. */
  columns?: number;
  /** A row to keep in sight as it moves. */
  followedIndex?: number;
};

const Footer = ({query}: {query: Fetched<unknown> & Paging}) => (
  <>
    {query.hasNextPage && query.fetchNextPage && (
      <ActionButton
        type="clear"
        title="Show more"
        busy={query.isFetching}
        onPress={query.fetchNextPage}
      />
    )}
    {query.error && query.data !== undefined && (
      <Caption centred>
        Could not refresh. This is what the phone last knew.
      </Caption>
    )}
  </>
);

/** A virtualised list with its loading, retry and empty states, pull to refresh and paging. */
export const QueryList = <Item extends {id: string}>({
  query,
  renderItem,
  empty,
  header,
  add,
  columns = 1,
  followedIndex,
}: Props<Item>) => {
  const [isPulled, setPulled] = useState(false);
  const following = useFollowedRow<Item>(followedIndex);

  const refresh = async () => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };

  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching && !query.error) {
      void query.fetchNextPage?.();
    }
  };

  return (
    <View style={styles.screen}>
      <CardList
        {...following}
        data={query.data}
        keyExtractor={item => item.id}
        renderItem={({item, index}) => renderItem(item, index)}
        numColumns={columns}
        refreshing={isPulled}
        onRefresh={refresh}
        onEndReached={loadMore}
        ListHeaderComponent={header}
        fullWidth={columns > 1}
        ListEmptyComponent={
          query.data ? <EmptyState {...empty} /> : <NotLoaded query={query} />
        }
        ListFooterComponent={<Footer query={query} />}
        ListFooterComponentStyle={[styles.footer, add && styles.clearOfButton]}
      />
      {add && <AddButton {...add} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  footer: {marginTop: sizes.gap},
  clearOfButton: {marginBottom: addButtonHeight + sizes.padding},
});
