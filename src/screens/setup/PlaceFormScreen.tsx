import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {newPlaceSchema, type Place} from '../../../domain/places';
import {ActionButton} from '../../components/ActionButton';
import {Banner} from '../../components/Banner';
import {CheckRow} from '../../components/CheckRow';
import {ArchiveAction} from '../../components/form/ArchiveAction';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useAddPlace, useChangePlace} from '../../hooks/places';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import type {ScreenProps} from '../../types/routes';
import {placeNameAfter} from '../../utils/places';
import {useWindrowNames} from './useWindrowNames';

const NewPlaceForm = () => {
  const form = useCheckedForm(newPlaceSchema, {id: uuid(), name: ''});
  const [addsAnother, setAddsAnother] = useState(false);
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const navigation = useNavigation();

  const startNext = ({name}: Place) => {
    setAddedNames([...addedNames, name]);
    form.reset({id: uuid(), name: placeNameAfter(name)});
  };

  return (
    <FormScreen
      form={form}
      save={useAddPlace()}
      onSaved={addsAnother ? startNext : undefined}
      below={
        addedNames.length > 0 && (
          <Banner tone="success" text={`Added ${addedNames.join(', ')}`}>
            <ActionButton
              type="outline"
              title="Back to the list"
              onPress={navigation.goBack}
            />
          </Banner>
        )
      }>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        icon="grid-view"
        hint="As the yard calls it, such as Row 1"
        input={{autoFocus: true, submitBehavior: 'submit'}}
        submitsOnReturn
      />
      <CheckRow
        label="Add another after this"
        detail="After Row 1, Row 2 is filled in for you"
        checked={addsAnother}
        onChange={setAddsAnother}
      />
    </FormScreen>
  );
};

const EditPlaceForm = ({place}: {place: Place}) => {
  const form = useCheckedForm(newPlaceSchema, place);
  const changePlace = useChangePlace();
  const windrowName = useWindrowNames().get(place.id);
  return (
    <FormScreen
      form={form}
      save={({id, name}) => changePlace(id, {name})}
      below={
        <ArchiveAction
          record={place}
          change={changePlace}
          shownOn="the overview"
          obstacle={
            windrowName &&
            `This place holds the active windrow ${windrowName}. It can be archived once that is closed to compost.`
          }
        />
      }>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        icon="grid-view"
        submitsOnReturn
      />
    </FormScreen>
  );
};

export const PlaceFormScreen = ({route}: ScreenProps<'PlaceForm'>) =>
  route.params ? (
    <EditPlaceForm place={route.params.place} />
  ) : (
    <NewPlaceForm />
  );
