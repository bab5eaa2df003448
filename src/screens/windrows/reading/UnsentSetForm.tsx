import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import type * as z from 'zod';
import {
  type LogContent,
  type Measure,
  measureLabels,
  measures,
  type Position,
  type Reading,
  type ReadingSet,
  readingSetSchema,
} from '../../../../domain/log';
import {FormScreen} from '../../../components/form/FormScreen';
import {MomentField} from '../../../components/form/MomentField';
import {NumberField} from '../../../components/form/TextField';
import {Columns} from '../../../components/Row';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import type {WindrowState} from '../../../utils/windrowState';
import {entryMomentField} from '../entryMoment';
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
      label={`${measureLabels[measure].name}, ${position}`}
      unit={measureLabels[measure].unit}
      signed={measure === 'tempC'}
    />
  );
  return (
    <>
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

type Props = {
  title: string;
  /** Absent if the phone does not know it. */
  windrow: WindrowState | undefined;
  values: ReadingSet;
  save: (edited: LogContent) => Promise<void>;
  above: ReactNode;
};

/** Edits a reading set that the server turned down. */
export const UnsentSetForm = ({windrow, values, save, ...screen}: Props) => {
  const takenAt = entryMomentField(windrow ? [windrow] : []);
  const form = useCheckedForm(readingSetSchema.extend({takenAt}), values);

  const saveSet = (edited: ReadingSet) =>
    save({
      ...edited,
      kind: 'reading',
      readings: edited.readings.map((reading, index) =>
        markIfChanged(reading, values.readings[index]),
      ),
    });

  return (
    <FormScreen {...screen} form={form} save={saveSet} worksOffline>
      <MomentField control={form.control} name="takenAt" label="Date" />
      {values.readings.map(({position}, index) => (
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
