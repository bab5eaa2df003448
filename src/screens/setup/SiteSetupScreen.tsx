import {FormProvider} from 'react-hook-form';
import {defaultOverheatC, newSiteSchema} from '../../../domain/site';
import {ActionButton} from '../../components/ActionButton';
import {Banner} from '../../components/Banner';
import {FormCard} from '../../components/form/FormCard';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Detail} from '../../components/Type';
import {useUser} from '../../context/AccountContext';
import {useSetUpSite, useSignOut} from '../../hooks/account';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {SiteFields} from './SiteFields';

export const SiteSetupScreen = () => {
  const {email} = useUser();
  const form = useCheckedForm(newSiteSchema, {
    name: '',
    addressText: '',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    overheatC: defaultOverheatC,
  });
  return (
    <ScrollScreen>
      <Banner text="First your site, then its windrow places. You can change all of it later." />
      <FormCard form={form} save={useSetUpSite()} saveLabel="Create site">
        <FormProvider {...form}>
          <SiteFields />
        </FormProvider>
      </FormCard>
      <Detail centred>Signed in as {email}</Detail>
      <ActionButton
        type="clear"
        destructive
        title="Sign out"
        onPress={useSignOut()}
      />
    </ScrollScreen>
  );
};
