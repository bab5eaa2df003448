import {type Intake, receivedQtyOf} from '../../domain/intakes';
import {exactDifference, exactSum, inUnit} from '../../domain/quantities';
import type {NewWindrow} from '../../domain/windrows';
import {
  correctIntake,
  recordIntake,
} from '../../server/src/services/rawStore/intakes';
import {type Dice, rounded} from './dice';
import {
  correctedIntakeOn,
  materials,
  type SupplierPlan,
  supplierPlans,
} from './plan';
import {sampleId} from './sampleId';
import type {Workday} from './workdays';

type Line = NewWindrow['lines'][number];

type Heap = Line & {densityTPerM3: number};

const reserveM3 = 180;

const volumeOf = (heap: Heap) => inUnit(heap, 'm3', heap.densityTPerM3);

const loadOf = ({unit, usualQty}: SupplierPlan, dice: Dice) => {
  const qty = usualQty * dice.between(0.8, 1.2);
  const tareT = rounded(dice.between(11, 12), 2);
  return unit === 't'
    ? {unit, grossT: rounded(tareT + qty, 2), tareT}
    : {unit, volumeM3: Math.round(qty)};
};

function* inTurn<Item>(items: Item[]): Generator<Item, never> {
  while (true) {
    yield* items;
  }
}

/** Takes loads in, and remembers what is left of each for the builds. */
export const createRawStore = (dice: Dice) => {
  const suppliers = inTurn(supplierPlans);
  const heaps: Heap[] = [];

  const nextIntake = (day: Workday): Intake => {
    const supplier = suppliers.next().value;
    const {wasteKey, densityTPerM3} = materials[supplier.material];
    const intake = {
      id: sampleId('intake', heaps.length),
      supplierId: sampleId('supplier', supplier.name),
      materialTypeId: sampleId('material', supplier.material),
      wasteKey,
      description: supplier.description,
      densityTPerM3,
      receivedAt: day.date,
      plate: supplier.plate,
      ...loadOf(supplier, dice),
    };
    const qty = receivedQtyOf(intake);
    heaps.push({rawLotId: intake.id, qty, unit: intake.unit, densityTPerM3});
    return intake;
  };

  const takeLoad = (day: Workday) =>
    recordIntake(day.nextJob('operator'), nextIntake(day));

  const takeLoadAndCorrectIt = async (day: Workday) => {
    const intake = nextIntake(day);
    await recordIntake(day.nextJob('operator'), {...intake, plate: 'MB-X 1'});
    await correctIntake(day.nextJob('admin'), intake.id, {
      ...intake,
      id: sampleId('correction', intake.id),
      reason: 'The trailer’s plate was entered instead of the lorry’s',
    });
  };

  return {
    takeDailyLoad: (day: Workday) =>
      day.number === correctedIntakeOn
        ? takeLoadAndCorrectIt(day)
        : takeLoad(day),

    /** Lines of about this volume, oldest lots first. More loads come if the store runs low. */
    draw: async (day: Workday, volumeM3: number): Promise<Line[]> => {
      while (exactSum(heaps.map(volumeOf)) < volumeM3 + reserveM3) {
        await takeLoad(day);
      }
      const lines: Line[] = [];
      let missingM3 = volumeM3;
      for (const heap of heaps.filter(({qty}) => qty > 0)) {
        const {rawLotId, unit, densityTPerM3} = heap;
        const wanted = inUnit(
          {qty: missingM3, unit: 'm3'},
          unit,
          densityTPerM3,
        );
        const qty = Math.min(heap.qty, Math.ceil(wanted));
        if (qty <= 0) {
          break;
        }
        lines.push({rawLotId, qty, unit});
        missingM3 -= volumeOf({...heap, qty});
        heap.qty = exactDifference(heap.qty, qty);
      }
      return lines;
    },
  };
};

export type RawStore = ReturnType<typeof createRawStore>;
