import {v4 as uuid} from 'uuid';
import {newPlaceSchema} from '../../../domain/places';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useAddPlace, useChangePlace} from '../../hooks/places';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import type {ScreenProps} from '../../types/routes';

export const PlaceFormScreen = ({route}: ScreenProps<'PlaceForm'>) => {
  const place = route.params?.place;
  const addPlace = useAddPlace();
  const changePlace = useChangePlace();
  const form = useCheckedForm(newPlaceSchema, place ?? {id: uuid(), name: ''});
  return (
    <FormScreen
      form={form}
      save={place ? ({name}) => changePlace(place.id, {name}) : addPlace}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        icon="grid-view"
        input={{autoFocus: !place}}
      />
    </FormScreen>
  );
};
