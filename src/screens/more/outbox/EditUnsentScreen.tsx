import {useState} from 'react';
import type {CareAction} from '../../../../domain/log';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/States';
import {useOutbox, useUnsentEntries} from '../../../context/OutboxContext';
import {useWindrow} from '../../../hooks/windrows';
import type {UnsentEntry} from '../../../services/outbox/storedEntries';
import type {ScreenProps} from '../../../types/routes';
import {TurnForm} from '../../windrows/care/TurnForm';
import {WaterForm} from '../../windrows/care/WaterForm';
import {UnsentSetForm} from '../../windrows/reading/UnsentSetForm';

const UnsentCareForm = ({
  entry,
  care,
}: {
  entry: UnsentEntry;
  care: CareAction;
}) => {
  const outbox = useOutbox();
  const form = {
    title: entry.windrowLabel,
    windrow: useWindrow(entry.windrowId).data,
    above: entry.failure !== null && (
      <Banner tone="error" text={entry.failure} />
    ),
    save: (edited: CareAction) => outbox.retry(entry, edited),
  };
  return care.kind === 'turn' ? (
    <TurnForm {...form} values={care} />
  ) : (
    <WaterForm {...form} values={care} />
  );
};

export const EditUnsentScreen = ({route}: ScreenProps<'EditUnsent'>) => {
  const unsent = useUnsentEntries();
  // Held as it was found, because saving takes it out of the outbox.
  const [entry] = useState(() =>
    unsent.find(
      ({content, failure}) =>
        content.id === route.params.entryId && failure !== null,
    ),
  );
  if (!entry) {
    return (
      <EmptyState
        icon="cloud-done"
        title="Nothing to correct"
        hint="This entry is on its way, sent or discarded."
      />
    );
  }
  return entry.content.kind === 'reading' ? (
    <UnsentSetForm entry={entry} />
  ) : (
    <UnsentCareForm entry={entry} care={entry.content} />
  );
};
