import {useState} from 'react';
import {holdsEveryWord, searchWordsOf} from '../../../domain/searchKeys';
import {ItemCard, type ItemProps} from './Item';
import {QueryList} from './QueryList';
import {SearchBox} from './SearchBox';
import type {EmptyStateProps, Fetched} from '../States';

export type PickListProps<Item> = {
  query: Fetched<Item[]>;
  rowOf: (item: Item) => Pick<ItemProps, 'title' | 'detail' | 'figure'>;
  empty: EmptyStateProps;
  onPick?: (item: Item) => void;
  /** `onPress` gets the text that was searched for. */
  add?: {label: string; onPress: (searched: string) => void};
};

export const nothingFound: EmptyStateProps = {
  icon: 'search-off',
  title: 'Nothing found',
  hint: 'Try fewer or other words.',
};

/** A list that is searched on the phone, by the words of its rows. */
export const PickList = <Item extends {id: string}>({
  query,
  rowOf,
  empty,
  onPick,
  add,
}: PickListProps<Item>) => {
  const [searched, setSearched] = useState('');
  const words = searchWordsOf(searched);
  const matches = (item: Item) => {
    const {title, detail = ''} = rowOf(item);
    return holdsEveryWord(`${title} ${detail}`, words);
  };
  return (
    <QueryList
      query={
        words.length > 0 ? {...query, data: query.data?.filter(matches)} : query
      }
      header={
        <SearchBox label="Search" value={searched} onChange={setSearched} />
      }
      renderItem={item => (
        <ItemCard {...rowOf(item)} onPress={onPick && (() => onPick(item))} />
      )}
      empty={words.length > 0 ? nothingFound : empty}
      add={
        add && {label: add.label, onPress: () => add.onPress(searched.trim())}
      }
    />
  );
};
