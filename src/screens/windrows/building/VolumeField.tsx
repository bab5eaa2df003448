import {useWatch} from 'react-hook-form';
import type {RawLot} from '../../../../domain/lots';
import {decimalLabel, quantityLabel} from '../../../../domain/quantities';
import {lineSchema, proposedVolume} from '../../../../domain/windrows';
import {NumberField} from '../../../components/form/TextField';
import type {BuildForm} from './buildForm';

type Props = {form: BuildForm; lots: RawLot[]};

/** Shows the proposal until it is typed over. For an empty field the server works out the same one. */
export const VolumeField = ({form: {control}, lots}: Props) => {
  const parts = useWatch({control, name: 'lines'}).flatMap(typed => {
    const line = lineSchema.safeParse(typed).data;
    const lot = lots.find(({id}) => id === typed.rawLotId);
    return line && lot ? [{line, lot}] : [];
  });
  const proposed = proposedVolume(parts);
  return (
    <NumberField
      control={control}
      name="volumeM3"
      label="Volume"
      icon="view-in-ar"
      unit="m³"
      input={{placeholder: proposed > 0 ? decimalLabel(proposed) : undefined}}
      hint={
        proposed > 0
          ? `The lots make ${quantityLabel(proposed, 'm3')}. Type over it if you measured the windrow`
          : 'Worked out from the lots, unless you type one'
      }
    />
  );
};
