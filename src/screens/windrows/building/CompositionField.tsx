import {useFieldArray, useFormState} from 'react-hook-form';
import type {RawLot} from '../../../../domain/lots';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {AddLotButton} from './AddLotButton';
import type {BuildForm} from './buildForm';
import {LineFields} from './LineFields';

type Props = {form: BuildForm; lots: RawLot[]; onPick: (lot: RawLot) => void};

export const CompositionField = ({form, lots, onPick}: Props) => {
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  const error = useFormState({control}).errors.lines;

  const addLine = (lot: RawLot) => {
    onPick(lot);
    // The keyboard would cover "All of it", which is what most lines need.
    append({rawLotId: lot.id, qty: '', unit: lot.unit}, {shouldFocus: false});
  };

  return (
    <FieldFrame label="Composition" error={(error?.root ?? error)?.message}>
      {fields.map((line, index) => {
        const lot = lots.find(({id}) => id === line.rawLotId);
        return (
          lot && (
            <LineFields
              key={line.id}
              form={form}
              index={index}
              lot={lot}
              onRemove={() => remove(index)}
            />
          )
        );
      })}
      <AddLotButton
        addedIds={fields.map(line => line.rawLotId)}
        onAdd={addLine}
      />
    </FieldFrame>
  );
};
