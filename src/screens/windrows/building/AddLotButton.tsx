import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {RawLot} from '../../../../domain/lots';
import {quantityLabel} from '../../../../domain/quantities';
import {ActionButton} from '../../../components/ActionButton';
import {PickList} from '../../../components/list/PickList';
import {Sheet} from '../../../components/Sheet';
import {useLots} from '../../../hooks/lots';
import {lotRow} from './lotRow';

type Props = {addedIds: string[]; onAdd: (lot: RawLot) => void};

export const AddLotButton = ({addedIds, onAdd}: Props) => {
  const stock = useLots();
  const [isOpen, setOpen] = useState(false);
  const otherLots = stock.data?.filter(({id}) => !addedIds.includes(id));

  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };

  const add = (lot: RawLot) => {
    setOpen(false);
    onAdd(lot);
  };

  return (
    <>
      <ActionButton type="outline" icon="add" title="Add lot" onPress={open} />
      {isOpen && (
        <Sheet title="Lots, oldest first" onClose={() => setOpen(false)}>
          <PickList
            query={{...stock, data: otherLots}}
            rowOf={lot => ({
              ...lotRow(lot),
              figure: quantityLabel(lot.remainingQty, lot.unit),
            })}
            empty={{
              icon: 'forest',
              title: addedIds.length > 0 ? 'No other lots' : 'No stock',
              hint: 'Each intake in the raw store makes a lot.',
            }}
            onPick={add}
          />
        </Sheet>
      )}
    </>
  );
};
