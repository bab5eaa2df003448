import {FormProvider} from 'react-hook-form';
import {siteSettingsSchema} from '../../../domain/site';
import {FormScreen} from '../../components/form/FormScreen';
import {useSite} from '../../context/AccountContext';
import {useChangeSite} from '../../hooks/account';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import type {ScreenProps} from '../../types/routes';
import {showDone} from '../../utils/toasts';
import {HygieneProfileFields} from './HygieneProfileFields';
import {SiteFields} from './SiteFields';

const blankOwnStep = {tempC: '', days: '', turns: ''};

export const SiteSettingsScreen = ({
  navigation,
}: ScreenProps<'SiteSettings'>) => {
  const site = useSite();
  const form = useCheckedForm(siteSettingsSchema, {
    ...site,
    hygieneProfile: {...blankOwnStep, ...site.hygieneProfile},
  });

  const finish = () => {
    showDone('Settings saved');
    navigation.goBack();
  };

  return (
    <FormScreen form={form} save={useChangeSite()} onSaved={finish}>
      <FormProvider {...form}>
        <SiteFields />
        <HygieneProfileFields />
      </FormProvider>
    </FormScreen>
  );
};
