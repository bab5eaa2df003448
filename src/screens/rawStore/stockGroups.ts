import type {RawLot} from '../../../domain/lots';
import {exactSum, type Quantity, units} from '../../../domain/quantities';
import {keyName} from '../../../domain/wasteCatalogue';

export type StockGroup = {id: string; name: string; lots: RawLot[]};

/** By material type, in the order of their names. A lot without one goes under its waste key. */
export const groupsOf = (lots: RawLot[]): StockGroup[] => {
  const groups = new Map<string, StockGroup>();
  for (const lot of lots) {
    const id = lot.materialTypeId ?? lot.wasteKey;
    const name = lot.materialTypeName ?? keyName(lot.wasteKey);
    const group = groups.get(id) ?? {id, name, lots: []};
    group.lots.push(lot);
    groups.set(id, group);
  }
  return [...groups.values()].sort((a, b) => a.name.localeCompare(b.name));
};

/** One total for each unit in use: a density is only an estimate, so none is converted. */
export const totalsOf = (lots: RawLot[]): Quantity[] =>
  units
    .map(unit => ({
      unit,
      qty: exactSum(
        lots.filter(lot => lot.unit === unit).map(lot => lot.remainingQty),
      ),
    }))
    .filter(({qty}) => qty > 0);
