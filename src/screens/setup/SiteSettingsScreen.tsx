import {FormProvider} from 'react-hook-form';
import {type SiteChange, siteSettingsSchema} from '../../../domain/site';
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
  const {dirtyFields} = form.formState;
  const changeSite = useChangeSite();

  // Sending every setting would undo what a colleague has changed meanwhile.
  const saveChanged = async (settings: SiteChange) => {
    const changed = Object.entries(settings).filter(
      ([name]) => name in dirtyFields,
    );
    if (changed.length > 0) {
      await changeSite(Object.fromEntries(changed));
    }
  };

  const finish = () => {
    showDone('Settings saved');
    navigation.goBack();
  };

  return (
    <FormScreen form={form} save={saveChanged} onSaved={finish}>
      <FormProvider {...form}>
        <SiteFields />
        <HygieneProfileFields />
      </FormProvider>
    </FormScreen>
  );
};
