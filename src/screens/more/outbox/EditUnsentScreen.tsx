import {useState} from 'react';
import type {LogContent} from '../../../../domain/log';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/States';
import {useOutbox, useUnsentEntries} from '../../../context/OutboxContext';
import {useWindrow} from '../../../hooks/windrows';
import type {UnsentEntry} from '../../../services/outbox/storedEntries';
import type {ScreenProps} from '../../../types/routes';
import {TurnForm} from '../../windrows/care/TurnForm';
import {WaterForm} from '../../windrows/care/WaterForm';
import {UnsentSetForm} from '../../windrows/reading/UnsentSetForm';

const UnsentForm = ({entry}: {entry: UnsentEntry}) => {
  const {windrowId, windrowLabel, content, failure} = entry;
  const outbox = useOutbox();
  const form = {
    title: windrowLabel,
    windrow: useWindrow(windrowId).data,
    above: failure !== null && <Banner tone="error" text={failure} />,
    save: (edited: LogContent) => outbox.retry(entry, edited),
  };
  switch (content.kind) {
    case 'reading':
      return <UnsentSetForm {...form} values={content} />;
    case 'turn':
      return <TurnForm {...form} values={content} />;
    case 'water':
      return <WaterForm {...form} values={content} />;
  }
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
  return <UnsentForm entry={entry} />;
};
