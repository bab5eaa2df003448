import {
  type Measure,
  measures,
  type Position,
  positions,
  type Reading,
  readingSchema,
} from '../../../../domain/log';
import {decimalLabel} from '../../../../domain/quantities';
import type {ProbeValues} from '../../../services/probe/parseRecord';

type Typed = Partial<Record<Measure, string>>;

/** What one position holds. Live values are not among it until they are kept. */
type Slot = {kept?: Reading; typed?: Typed};

/** A reading set while it is being taken. */
export type SetDraft = {
  slots: Record<Position, Slot>;
  position: Position;
  /**
   * The operator has picked this position or typed into it since coming here.
   * Where the app moved by itself, the probe may still be somewhere else.
   */
  isChosen: boolean;
  /** Keep or Save has been refused here, so empty fields show their errors too. */
  isRefused: boolean;
  /** A live value stands still under the cursor, or it could not be typed over. */
  cursor?: {measure: Measure; text: string};
};

export const byHand = {source: 'manual', probeId: null} as const;

export const emptyDraft = (isChosen: boolean): SetDraft => ({
  slots: {bottom: {}, middle: {}, top: {}},
  position: 'bottom',
  isChosen,
  isRefused: false,
});

export const movedTo = (draft: SetDraft, position: Position): SetDraft => ({
  slots: draft.slots,
  position,
  isChosen: false,
  isRefused: false,
});

export const chosenAt = (draft: SetDraft, position: Position): SetDraft => ({
  ...movedTo(draft, position),
  isChosen: true,
});

export const refusedAt = (draft: SetDraft, position: Position): SetDraft => ({
  ...(position === draft.position ? draft : movedTo(draft, position)),
  isRefused: true,
});

const withSlot = (draft: SetDraft, position: Position, slot: Slot) => ({
  ...draft,
  slots: {...draft.slots, [position]: slot},
});

export const withKept = (draft: SetDraft, reading: Reading): SetDraft =>
  withSlot(draft, reading.position, {kept: reading});

export const withTyped = (draft: SetDraft, change: Typed): SetDraft => {
  const {kept, typed} = draft.slots[draft.position];
  const slot = {kept, typed: {...typed, ...change}};
  return {...withSlot(draft, draft.position, slot), isChosen: true};
};

export const withoutCursorIn = (draft: SetDraft, measure: Measure): SetDraft =>
  draft.cursor?.measure === measure ? {...draft, cursor: undefined} : draft;

export const cleared = (draft: SetDraft): SetDraft =>
  movedTo(withSlot(draft, draft.position, {}), draft.position);

const asShown = ({cursor}: SetDraft, live?: ProbeValues) =>
  live && cursor ? {...live, [cursor.measure]: cursor.text} : live;

/** What a position's fields hold: typed values over kept ones, or else over live ones. */
export const valuesAt = (
  draft: SetDraft,
  position: Position,
  live?: ProbeValues,
) => {
  const {kept, typed} = draft.slots[position];
  const measured = {
    position,
    source: 'probe',
    ...(kept ?? asShown(draft, live)),
  };
  return typed ? {...measured, ...typed, ...byHand} : measured;
};

/** What the selected position would be kept as, unless a field refuses. */
export const readingToKeep = (
  draft: SetDraft,
  live?: ProbeValues,
): Reading | undefined =>
  readingSchema.safeParse(valuesAt(draft, draft.position, live)).data;

type Values = ReturnType<typeof valuesAt>;

export const textOf = (values: Values, measure: Measure): string => {
  const value = values[measure] ?? '';
  return typeof value === 'number' ? decimalLabel(value) : value;
};

const isFilled = (values: Values) =>
  measures.some(measure => textOf(values, measure).trim() !== '');

export const holdsValues = (draft: SetDraft, position: Position): boolean =>
  isFilled(valuesAt(draft, position));

export const hasUnsavedValues = (draft: SetDraft): boolean =>
  positions.some(position => holdsValues(draft, position));

/** A reading that was typed over is open until it is kept again. */
export const keptAt = (
  draft: SetDraft,
  position: Position,
): Reading | undefined => {
  const {kept, typed} = draft.slots[position];
  return typed ? undefined : kept;
};

export const keptReadings = (draft: SetDraft): Reading[] =>
  positions.flatMap(position => keptAt(draft, position) ?? []);

/** The next one up that is not kept yet, or else the next one down. */
export const nextOpenPosition = (draft: SetDraft): Position | undefined => {
  const here = positions.indexOf(draft.position);
  const upwards = positions.slice(here + 1);
  const downwards = positions.slice(0, here).reverse();
  return [...upwards, ...downwards].find(position => !keptAt(draft, position));
};

type CheckedSet = {readings: Reading[]; faultyPosition?: Position};

/** The readings that Save would store, and the first position that stands in its way. */
export const checkSet = (draft: SetDraft, live?: ProbeValues): CheckedSet => {
  const liveAt = (position: Position) =>
    position === draft.position && draft.isChosen ? live : undefined;
  const checked = positions
    .map(position => valuesAt(draft, position, liveAt(position)))
    .filter(isFilled)
    .map(values => ({
      position: values.position,
      reading: readingSchema.safeParse(values).data,
    }));
  return {
    readings: checked.flatMap(({reading}) => reading ?? []),
    faultyPosition: checked.find(({reading}) => !reading)?.position,
  };
};
