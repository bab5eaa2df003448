import {useState} from 'react';
import type {RawLot} from '../../../../domain/lots';
import {useLots} from '../../../hooks/lots';

/** The lots picked so far, with their stock now. One that runs out leaves the store's list, but its line still needs it. */
export const usePickedLots = () => {
  const inStock = useLots().data ?? [];
  const [picked, setPicked] = useState<RawLot[]>([]);
  return {
    lots: picked.map(
      lot => inStock.find(({id}) => id === lot.id) ?? {...lot, remainingQty: 0},
    ),
    rememberLot: (lot: RawLot) => setPicked([...picked, lot]),
  };
};
