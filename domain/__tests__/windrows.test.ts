import {
  newWindrowSchema,
  proposedVolume,
  stageChangeSchema,
  takenFromLot,
} from '../windrows';
import {id, problemsOf} from './builders';

const lot = {unit: 't', densityTPerM3: 0.4} as const;

const windrowOf = (...quantities: (string | number)[]) => ({
  id,
  placeId: id,
  builtAt: '2027-01-07',
  lines: quantities.map(qty => ({rawLotId: id, qty, unit: 't'})),
});

it('takes a line typed in m³ from its lot in tonnes', () => {
  expect(takenFromLot({qty: 12, unit: 'm3'}, lot)).toBe(4.8);
});

it('proposes a volume from lines in either unit', () => {
  const weighed = {line: {qty: 8, unit: 't'}, lot} as const;
  const measured = {line: {qty: 5.5, unit: 'm3'}, lot} as const;
  expect(proposedVolume([weighed, measured])).toBe(25.5);
});

it('refuses a windrow made of nothing', () => {
  expect(problemsOf(newWindrowSchema, windrowOf())).toEqual({
    lines: 'Add at least one lot',
  });
});

it.each([0, -1])('names the line whose quantity is %d', qty => {
  expect(problemsOf(newWindrowSchema, windrowOf('3,8', qty))).toEqual({
    'lines.1.qty': 'Must be between 0.001 and 5000',
  });
});

it('does not close a windrow by a change of stage', () => {
  expect(problemsOf(stageChangeSchema, {stage: 'closed'})).toEqual({
    stage: 'Pick intensive, rotting or mature',
  });
});
