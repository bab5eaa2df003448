import {useFormContext} from 'react-hook-form';
import type * as z from 'zod';
import type {newSiteSchema} from '../../../domain/site';
import {NumberField, TextField} from '../../components/form/TextField';

/** The fields that Site setup and Site settings share. */
export const SiteFields = () => {
  const {control} = useFormContext<z.input<typeof newSiteSchema>>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Site name"
        icon="business"
        input={{autoCapitalize: 'words'}}
      />
      <TextField
        control={control}
        name="addressText"
        label="Address"
        icon="place"
        hint="Optional. Printed on every slip"
        input={{multiline: true}}
      />
      <TextField
        control={control}
        name="timeZone"
        label="Time zone"
        icon="public"
        hint="Decides which day a record belongs to"
        input={{autoCapitalize: 'none', autoCorrect: false}}
      />
      <NumberField
        control={control}
        name="overheatC"
        label="Overheating threshold"
        icon="local-fire-department"
        unit="°C"
        hint="A reading above this warns everyone at the site"
      />
    </>
  );
};
