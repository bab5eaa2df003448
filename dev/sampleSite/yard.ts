import type {Reading} from '../../domain/log';
import {addEntry} from '../../server/src/services/log/adding';
import {strikeEntry} from '../../server/src/services/log/striking';
import {buildWindrow} from '../../server/src/services/windrows/building';
import {
  closeWindrow,
  setStage,
} from '../../server/src/services/windrows/staging';
import {getWindrow} from '../../server/src/services/windrows/windrows';
import {readingInOpenAir, readingsOf} from './curves';
import type {Dice} from './dice';
import {type WindrowPlan, windrowPlans} from './plan';
import type {RawStore} from './rawStore';
import {sampleId} from './sampleId';
import type {Workday} from './workdays';

// Ages are in working days since the build.
const turnAges = [3, 7, 12, 18, 26];
const waterAges = [7, 18];
const stageChanges = [
  {age: 15, stage: 'rotting', shareLeft: 0.75},
  {age: 30, stage: 'mature', shareLeft: 0.5},
] as const;

const idOf = (plan: WindrowPlan) => sampleId('windrow', plan.builtOn);

const standingOn = ({number}: Workday) =>
  windrowPlans.filter(
    ({builtOn, closing}) =>
      builtOn < number && (!closing || number <= closing.on),
  );

const logReadings = (
  day: Workday,
  plan: WindrowPlan,
  id: string,
  readings: Reading[],
) => {
  const job = day.nextJob('operator', 4);
  const takenAt = job.now().toISOString();
  return addEntry(job, idOf(plan), {id, kind: 'reading', takenAt, readings});
};

const mismeasure = async (day: Workday, plan: WindrowPlan) => {
  const entryId = sampleId('mistake', plan.builtOn);
  await logReadings(day, plan, entryId, [readingInOpenAir]);
  await strikeEntry(
    day.nextJob('operator', 1),
    {windrowId: idOf(plan), entryId},
    'The probe was not yet in the windrow',
  );
};

const turn = (day: Workday, plan: WindrowPlan) => {
  const job = day.nextJob('operator');
  const isFirst = day.number - plan.builtOn === turnAges[0];
  return addEntry(job, idOf(plan), {
    id: sampleId('turn', plan.builtOn, day.number),
    kind: 'turn',
    at: job.now().toISOString(),
    machine: isFirst ? 'Wheel loader' : 'Windrow turner',
    note: isFirst ? 'Edges folded into the core' : null,
  });
};

const water = (day: Workday, plan: WindrowPlan) => {
  const job = day.nextJob('operator');
  return addEntry(job, idOf(plan), {
    id: sampleId('water', plan.builtOn, day.number),
    kind: 'water',
    at: job.now().toISOString(),
    litres: plan.volumeM3 * 20,
    source: 'Rainwater basin',
  });
};

const moveStageOn = async (day: Workday, plan: WindrowPlan) => {
  const change = stageChanges.find(
    ({age}) => plan.builtOn + age === day.number,
  );
  if (!change) {
    return;
  }
  const job = day.nextJob('operator', 2);
  // An interrupted run may have gone on to close it.
  const {closedAt} = await getWindrow(job, idOf(plan));
  if (!closedAt) {
    const volumeM3 = Math.round(plan.volumeM3 * change.shareLeft);
    await setStage(job, idOf(plan), {stage: change.stage, volumeM3});
  }
};

export const measureWindrows = async (day: Workday, dice: Dice) => {
  for (const plan of standingOn(day)) {
    if (plan.mistakeOn === day.number) {
      await mismeasure(day, plan);
    }
    const id = sampleId('readings', plan.builtOn, day.number);
    await logReadings(day, plan, id, readingsOf(plan, day.number, dice));
  }
};

export const tendWindrows = async (day: Workday) => {
  for (const plan of standingOn(day)) {
    const age = day.number - plan.builtOn;
    if (waterAges.includes(age)) {
      await water(day, plan);
    }
    if (turnAges.includes(age)) {
      await turn(day, plan);
    }
    await moveStageOn(day, plan);
    if (plan.closing?.on === day.number) {
      await closeWindrow(day.nextJob('operator'), idOf(plan), {
        batchId: sampleId('batch', plan.closing.batch),
        qtyT: plan.closing.qtyT,
      });
    }
  }
};

export const buildWindrows = async (day: Workday, store: RawStore) => {
  const due = windrowPlans.filter(({builtOn}) => builtOn === day.number);
  for (const plan of due) {
    const lines = await store.draw(day, plan.volumeM3);
    await buildWindrow(day.nextJob('operator'), {
      id: idOf(plan),
      placeId: sampleId('place', plan.place),
      builtAt: day.date,
      lines,
      volumeM3: plan.volumeM3,
    });
  }
};
