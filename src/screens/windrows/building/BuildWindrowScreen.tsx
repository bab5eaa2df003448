import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {windrowSchemaFor} from '../../../../domain/lotStock';
import {type NewWindrow, newWindrowSchema} from '../../../../domain/windrows';
import {DayField} from '../../../components/form/DayField';
import {FormScreen} from '../../../components/form/FormScreen';
import {useBuildWindrow} from '../../../hooks/lots';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import type {ScreenProps} from '../../../types/routes';
import {today} from '../../../utils/phoneTime';
import {CompositionField} from './CompositionField';
import {PlaceField} from './PlaceField';
import {usePickedLots} from './usePickedLots';
import {VolumeField} from './VolumeField';

export const BuildWindrowScreen = ({
  route,
  navigation,
}: ScreenProps<'BuildWindrow'>) => {
  const buildWindrow = useBuildWindrow();
  const {lots, rememberLot} = usePickedLots();
  // After a lost reply the missing stock may be this build's own, which only the server can tell.
  const [wasSent, setSent] = useState(false);
  const schema = wasSent ? newWindrowSchema : windrowSchemaFor(lots);
  const form = useCheckedForm(schema, {
    id: uuid(),
    placeId: route.params.placeId,
    builtAt: today(),
    lines: [],
    volumeM3: '',
  });

  const save = (windrow: NewWindrow) => {
    setSent(true);
    return buildWindrow(windrow);
  };

  return (
    <FormScreen
      form={form}
      save={save}
      onSaved={({id}) => navigation.replace('WindrowDetail', {windrowId: id})}>
      <PlaceField form={form} />
      <DayField control={form.control} name="builtAt" label="Build date" />
      <CompositionField form={form} lots={lots} onPick={rememberLot} />
      <VolumeField form={form} lots={lots} />
    </FormScreen>
  );
};
