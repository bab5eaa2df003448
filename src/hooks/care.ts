import {v5 as uuidOf} from 'uuid';
import type {CareAction} from '../../domain/log';
import {useOutbox} from '../context/OutboxContext';
import {windrowLabel} from '../utils/windrowLabel';
import type {WindrowState} from '../utils/windrowState';

/** Puts one care action into the outbox for each of the windrows. */
export const useLogCare = () => {
  const outbox = useOutbox();
  return (care: CareAction, windrows: WindrowState[]) =>
    outbox.add(
      windrows.map(windrow => ({
        windrowId: windrow.id,
        windrowLabel: windrowLabel(windrow),
        // The same form and windrow always give the same id, so a second Save is a repeat.
        content: {...care, id: uuidOf(windrow.id, care.id)},
      })),
    );
};
