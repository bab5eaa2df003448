import {defaultOverheatC, newSiteSchema} from '../../../domain/site';
import {FormCard} from '../../components/form/FormCard';
import {NumberField, TextField} from '../../components/form/TextField';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useSetUpSite} from '../../hooks/account';
import {useCheckedForm} from '../../hooks/useCheckedForm';

export const SiteSetupScreen = () => {
  const form = useCheckedForm(newSiteSchema, {
    name: '',
    addressText: '',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    overheatC: defaultOverheatC,
  });
  const {control} = form;
  return (
    <ScrollScreen>
      <FormCard
        form={form}
        title="Your site"
        save={useSetUpSite()}
        saveLabel="Create site">
        <TextField
          control={control}
          name="name"
          label="Site name"
          icon="business"
        />
        <TextField
          control={control}
          name="addressText"
          label="Address"
          icon="place"
          hint="Printed on every slip"
          input={{multiline: true}}
        />
        <TextField
          control={control}
          name="timeZone"
          label="Time zone"
          icon="public"
        />
        <NumberField
          control={control}
          name="overheatC"
          label="Overheating threshold"
          icon="thermostat"
          unit="°C"
        />
      </FormCard>
    </ScrollScreen>
  );
};
