import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {PickList, type PickListProps} from '../list/PickList';
import {Sheet} from '../Sheet';
import {FieldButton} from './FieldButton';
import {type FieldProps, useField} from './useField';

type Props<Typed extends FieldValues, Clean, Item> = FieldProps<Typed, Clean> &
  Omit<PickListProps<Item>, 'add'> & {placeholder?: string};

/** Holds the id of one record, picked from a list. `onPick` can fill in other fields. */
export const PickField = <
  Typed extends FieldValues,
  Clean,
  Item extends {id: string},
>(
  props: Props<Typed, Clean, Item>,
) => {
  const {label, query, rowOf, empty, onPick} = props;
  const {value, error, onChange} = useField(props);
  const [isOpen, setOpen] = useState(false);
  const picked = query.data?.find(item => item.id === value);

  const pick = (item: Item) => {
    setOpen(false);
    onChange(item.id);
    onPick?.(item);
  };

  return (
    <>
      <FieldButton
        {...props}
        error={error}
        text={picked && rowOf(picked).title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <PickList query={query} rowOf={rowOf} empty={empty} onPick={pick} />
        </Sheet>
      )}
    </>
  );
};
