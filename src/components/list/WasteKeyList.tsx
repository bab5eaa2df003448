import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  wasteGroupName,
  type WasteKey,
  wasteKeyLabel,
  withoutKeyMarks,
} from '../../../domain/wasteCatalogue';
import {searchWasteKeys} from '../../../domain/wasteKeySearch';
import {useSettled} from '../../hooks/useSettled';
import {HazardTag} from '../HazardTag';
import {Row} from '../Row';
import {CardList} from './CardList';
import {EmptyState} from '../States';
import {Tag} from '../Tag';
import {Body, Detail} from '../Type';
import {ItemCard} from './Item';
import {nothingFound} from './PickList';
import {SearchBox} from './SearchBox';

type Props = {recentKeys: string[]; onPick: (entry: WasteKey) => void};

const recentFirst = (entries: WasteKey[], recentKeys: string[]) => [
  ...recentKeys.flatMap(key => entries.filter(entry => entry.key === key)),
  ...entries.filter(entry => !recentKeys.includes(entry.key)),
];

const NoMatch = ({searched}: {searched: string}) =>
  /^\d+$/.test(withoutKeyMarks(searched)) ? (
    <EmptyState
      icon="search-off"
      title="Unknown waste key"
      hint={`${searched} is not in the catalogue. Check the digits, or search by name.`}
    />
  ) : (
    <EmptyState {...nothingFound} />
  );

/** The whole waste catalogue, with a search box. */
export const WasteKeyList = ({recentKeys, onPick}: Props) => {
  const [typed, setTyped] = useState('');
  const searched = useSettled(typed.trim());
  const matches = useMemo(() => searchWasteKeys(searched), [searched]);
  return (
    <CardList
      data={recentFirst(matches, recentKeys)}
      renderItem={({item}) => (
        <ItemCard title={wasteKeyLabel(item)} onPress={() => onPick(item)}>
          <Body>{item.name}</Body>
          <Detail>{wasteGroupName(item.key)}</Detail>
          <Row wrap style={styles.tags}>
            {recentKeys.includes(item.key) && (
              <Tag tone="info" icon="history" text="Recently used" />
            )}
            <HazardTag wasteKey={item.key} />
          </Row>
        </ItemCard>
      )}
      ListHeaderComponent={
        <SearchBox
          label="Number, name or group"
          value={typed}
          onChange={setTyped}
        />
      }
      ListEmptyComponent={<NoMatch searched={searched} />}
    />
  );
};

const styles = StyleSheet.create({tags: {marginTop: 4}});
