import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import type {Reading} from '../../../../domain/log';
import {useOutbox} from '../../../context/OutboxContext';
import {messageOf} from '../../../utils/messageOf';
import {windrowLabel} from '../../../utils/windrowLabel';
import type {WindrowState} from '../../../utils/windrowState';

/** Puts one set into the outbox. `failure` says why the last try did not. */
export const useSaveSet = (
  windrow: WindrowState,
  onSaved: (readings: Reading[]) => void,
) => {
  const outbox = useOutbox();
  const [id] = useState(() => uuid());
  const [failure, setFailure] = useState<string>();

  const saveSet = (readings: Reading[]) => {
    const takenAt = new Date().toISOString();
    return outbox
      .add([
        {
          windrowId: windrow.id,
          windrowLabel: windrowLabel(windrow),
          content: {kind: 'reading', id, takenAt, readings},
        },
      ])
      .then(
        () => onSaved(readings),
        error => setFailure(messageOf(error)),
      );
  };

  return {saveSet, failure};
};
