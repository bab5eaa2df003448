import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {type Closing, closingSchema} from '../../../domain/batches';
import {progressLabel} from '../../../domain/hygieneLabels';
import {countLabel, quantityLabel} from '../../../domain/quantities';
import type {Windrow} from '../../../domain/windrows';
import {ActionButton} from '../../components/ActionButton';
import {FormScreen} from '../../components/form/FormScreen';
import {PickField} from '../../components/form/PickField';
import {NumberField} from '../../components/form/TextField';
import {HygieneResult} from '../../components/HygieneResult';
import {Section} from '../../components/Section';
import {EmptyState, Loaded} from '../../components/States';
import type {Question} from '../../context/ConfirmContext';
import {useUnsentEntries} from '../../context/OutboxContext';
import {useBatchesInStore, useCloseWindrow} from '../../hooks/batches';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {useWindrow} from '../../hooks/windrows';
import type {ScreenProps} from '../../types/routes';
import {windrowLabel} from '../../utils/windrowLabel';
import {batchRow} from './batchLabels';

const cautionFor = ({hygiene}: Windrow, unsentCount: number) =>
  [
    !hygiene.met &&
      `The records do not meet the hygiene profile: ${progressLabel(hygiene)}.`,
    unsentCount > 0 &&
      `This phone still holds ${countLabel(unsentCount, 'unsent entry', 'unsent entries')} for this windrow.`,
  ]
    .filter(Boolean)
    .join(' ') || undefined;

/** A new batch, then the drafts. */
const useBatchChoices = (newId: string) => {
  const drafts = useBatchesInStore('draft');
  const draftRows = (drafts.data ?? []).map(draft => ({
    id: draft.id,
    ...batchRow(draft),
  }));
  return {...drafts, data: [{id: newId, title: 'New batch'}, ...draftRows]};
};

type FormProps = {windrow: Windrow; onClosed: (batchId: string) => void};

const ClosingForm = ({windrow, onClosed}: FormProps) => {
  const [newId] = useState(() => uuid());
  const choices = useBatchChoices(newId);
  const closeWindrow = useCloseWindrow();
  const unsent = useUnsentEntries().filter(
    entry => entry.windrowId === windrow.id,
  );
  const form = useCheckedForm(closingSchema, {qtyT: '', batchId: newId});

  const ask = ({qtyT, batchId}: Closing): Question => ({
    title: `Close ${windrow.name}?`,
    facts: [
      ['Finished weight', quantityLabel(qtyT, 't')],
      ['Batch', choices.data.find(({id}) => id === batchId)?.title ?? ''],
    ],
    caution: cautionFor(windrow, unsent.length),
    message: `Its log ends and ${windrow.placeName} becomes free. This cannot be undone.`,
    confirmLabel: 'Yes, close it',
  });

  return (
    <FormScreen
      form={form}
      above={
        <Section title={windrowLabel(windrow)}>
          <HygieneResult hygiene={windrow.hygiene} />
        </Section>
      }
      ask={ask}
      save={closing => closeWindrow(windrow.id, closing)}
      saveLabel="Close windrow"
      onSaved={batch => onClosed(batch.id)}>
      <NumberField
        control={form.control}
        name="qtyT"
        label="Finished weight"
        icon="scale"
        unit="t"
      />
      <PickField
        control={form.control}
        name="batchId"
        label="Batch"
        icon="compost"
        hint="A draft batch can gather several windrows"
        query={choices}
        rowOf={({id: _id, ...row}) => row}
        empty={{icon: 'compost', title: 'No draft batches'}}
      />
    </FormScreen>
  );
};

export const CloseWindrowScreen = ({
  route,
  navigation,
}: ScreenProps<'CloseWindrow'>) => {
  const showBatch = (batchId: string) =>
    navigation.replace('BatchDetail', {batchId});
  return (
    <Loaded query={useWindrow(route.params.windrowId)}>
      {windrow => {
        const {name, batchId, batchCode} = windrow;
        return batchId ? (
          <EmptyState
            icon="task-alt"
            title={`${name} is closed`}
            hint={`Its compost is in batch ${batchCode}.`}>
            <ActionButton
              title="Show batch"
              onPress={() => showBatch(batchId)}
            />
          </EmptyState>
        ) : (
          <ClosingForm windrow={windrow} onClosed={showBatch} />
        );
      }}
    </Loaded>
  );
};
