import type {Control} from 'react-hook-form';
import type * as z from 'zod';
import {
  type Measure,
  measureLabels,
  measures,
  type Position,
  positionLabels,
  type Reading,
  type ReadingSet,
  readingSetSchema,
} from '../../../../domain/log';
import {Banner} from '../../../components/Banner';
import {FormScreen} from '../../../components/form/FormScreen';
import {MomentField} from '../../../components/form/MomentField';
import {NumberField} from '../../../components/form/TextField';
import {Columns} from '../../../components/Row';
import {Heading} from '../../../components/Type';
import {useOutbox} from '../../../context/OutboxContext';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import type {UnsentEntry} from '../../../services/outbox/storedEntries';
import {byHand} from './setDraft';

type PositionProps = {
  control: Control<z.input<typeof readingSetSchema>, unknown, ReadingSet>;
  index: number;
  position: Position;
};

const PositionFields = ({control, index, position}: PositionProps) => {
  const fieldFor = (measure: Measure) => (
    <NumberField
      control={control}
      name={`readings.${index}.${measure}`}
      label={measureLabels[measure].name}
      unit={measureLabels[measure].unit}
      signed={measure === 'tempC'}
    />
  );
  return (
    <>
      <Heading role="heading">{positionLabels[position]}</Heading>
      <Columns>
        {fieldFor('tempC')}
        {fieldFor('co2Pct')}
      </Columns>
      <Columns>
        {fieldFor('o2Pct')}
        {fieldFor('ch4Pct')}
      </Columns>
    </>
  );
};

const markIfChanged = (edited: Reading, original?: Reading): Reading =>
  measures.every(measure => edited[measure] === original?.[measure])
    ? edited
    : {...edited, ...byHand};

/** Edits a reading set that the server turned down, and sends it again. */
export const UnsentSetForm = ({entry}: {entry: UnsentEntry}) => {
  const {content, failure, windrowLabel} = entry;
  const originals = content.kind === 'reading' ? content.readings : [];
  const outbox = useOutbox();
  const form = useCheckedForm(readingSetSchema, content);

  const retry = (edited: ReadingSet) =>
    outbox.retry(entry, {
      ...edited,
      kind: 'reading',
      readings: edited.readings.map((reading, index) =>
        markIfChanged(reading, originals[index]),
      ),
    });

  return (
    <FormScreen
      form={form}
      title={windrowLabel}
      above={failure !== null && <Banner tone="error" text={failure} />}
      save={retry}
      worksOffline>
      <MomentField control={form.control} name="takenAt" label="Date" />
      {originals.map(({position}, index) => (
        <PositionFields
          key={position}
          control={form.control}
          index={index}
          position={position}
        />
      ))}
    </FormScreen>
  );
};
