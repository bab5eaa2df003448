import {useState} from 'react';
import {Keyboard, Vibration} from 'react-native';
import type {Measure, Position, Reading} from '../../../../domain/log';
import {overheatedReading} from '../../../../domain/overheating';
import {useSite} from '../../../context/AccountContext';
import {useProbeLink} from '../../../context/ProbeContext';
import {liveValuesOf} from '../../../services/probe/sampler';
import {
  checkSet,
  chosenAt,
  cleared,
  emptyDraft,
  keptReadings,
  movedTo,
  nextOpenPosition,
  readingToKeep,
  refusedAt,
  type SetDraft,
  withKept,
  withoutCursorIn,
  withTyped,
} from './setDraft';

const oneBuzz = 120;
const alarmBuzzes = [0, 400, 150, 400, 150, 400];

type Options = {
  startsChosen: boolean;
  saveSet: (readings: Reading[]) => Promise<void>;
};

/** A set being taken, and what the operator can do to it. */
export const useSetDraft = ({startsChosen, saveSet}: Options) => {
  const link = useProbeLink();
  const {overheatC} = useSite();
  const [draft, setDraft] = useState(emptyDraft(startsChosen));

  const liveValues = () => liveValuesOf(link.sample.getSnapshot());

  const listenAfresh = (next: SetDraft) => {
    link.discardSample();
    Keyboard.dismiss();
    setDraft(next);
  };

  const hold = (readings: Reading[]): SetDraft => {
    const held = readings.reduce(withKept, draft);
    setDraft(held);
    Keyboard.dismiss();
    Vibration.vibrate(
      overheatedReading(readings, overheatC) ? alarmBuzzes : oneBuzz,
    );
    return held;
  };

  const keep = async () => {
    const reading = readingToKeep(draft, liveValues());
    if (!reading) {
      setDraft(refusedAt(draft, draft.position));
      return;
    }
    const held = hold([reading]);
    const next = nextOpenPosition(held);
    if (next) {
      listenAfresh(movedTo(held, next));
    } else {
      await saveSet(keptReadings(held));
    }
  };

  const save = async () => {
    const {readings, faultyPosition} = checkSet(draft, liveValues());
    if (faultyPosition && faultyPosition !== draft.position) {
      listenAfresh(refusedAt(draft, faultyPosition));
    } else if (faultyPosition || readings.length === 0) {
      setDraft(refusedAt(draft, draft.position));
    } else {
      hold(readings);
      await saveSet(readings);
    }
  };

  const actions = {
    keep,
    save,
    choose: (position: Position) => listenAfresh(chosenAt(draft, position)),
    clear: () => listenAfresh(cleared(draft)),
    measureAgain: () => listenAfresh(chosenAt(cleared(draft), draft.position)),
    enterField: (measure: Measure, text: string) =>
      setDraft(current => ({...current, cursor: {measure, text}})),
    type: (measure: Measure, text: string) =>
      setDraft(current => withTyped(current, {[measure]: text})),
    leaveField: (measure: Measure) =>
      setDraft(current => withoutCursorIn(current, measure)),
  };

  return {draft, actions};
};

export type DraftActions = ReturnType<typeof useSetDraft>['actions'];
