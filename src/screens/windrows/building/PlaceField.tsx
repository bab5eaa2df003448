import {useWatch} from 'react-hook-form';
import {PickField} from '../../../components/form/PickField';
import {useOverview} from '../../../hooks/windrows';
import type {BuildForm} from './buildForm';

/** Offers the empty places, and keeps naming the picked one if it fills meanwhile. */
export const PlaceField = ({form: {control}}: {form: BuildForm}) => {
  const overview = useOverview();
  const pickedId = useWatch({control, name: 'placeId'});
  const places = overview.data
    ?.filter(({place, windrow}) => !windrow || place.id === pickedId)
    .map(({place}) => place);
  return (
    <PickField
      control={control}
      name="placeId"
      label="Place"
      icon="grid-view"
      query={{...overview, data: places}}
      rowOf={place => ({title: place.name})}
      empty={{
        icon: 'grid-view',
        title: 'No empty place',
        hint: 'Close a windrow to free its place.',
      }}
    />
  );
};
