import {useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {Keyboard, View} from 'react-native';
import {
  findWasteKey,
  type WasteKey,
  withoutKeyMarks,
} from '../../../domain/wasteCatalogue';
import {useRecentWasteKeys} from '../../hooks/lots';
import {ActionButton} from '../ActionButton';
import {HazardTag} from '../HazardTag';
import {WasteKeyList} from '../list/WasteKeyList';
import {Sheet} from '../Sheet';
import {TextField} from './TextField';
import type {FieldProps} from './useField';

/** A waste key, typed by those who know it or picked from the catalogue. */
export const WasteKeyField = <Typed extends FieldValues, Clean>(
  props: FieldProps<Typed, Clean>,
) => {
  const {control, name, label, hint} = props;
  const {field} = useController({control, name});
  // Fetched before the sheet opens, so that its rows don't move under a finger.
  const recentKeys = useRecentWasteKeys();
  const [isOpen, setOpen] = useState(false);
  const key = withoutKeyMarks(field.value ?? '');

  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };

  const pick = (entry: WasteKey) => {
    setOpen(false);
    field.onChange(entry.key);
  };

  return (
    <View>
      <TextField
        icon="tag"
        {...props}
        hint={findWasteKey(key)?.name ?? hint}
        input={{keyboardType: 'number-pad', placeholder: 'Six digits'}}
        trailing={
          <ActionButton
            type="clear"
            icon="search"
            title="Search"
            label="Search waste keys"
            onPress={open}
          />
        }
      />
      <HazardTag wasteKey={key} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <WasteKeyList recentKeys={recentKeys} onPick={pick} />
        </Sheet>
      )}
    </View>
  );
};
