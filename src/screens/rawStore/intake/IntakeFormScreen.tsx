import {FormProvider} from 'react-hook-form';
import {intakeSchema} from '../../../../domain/intakes';
import {FormScreen} from '../../../components/form/FormScreen';
import {useRecordIntake} from '../../../hooks/lots';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import type {ScreenProps} from '../../../types/routes';
import {IntakeFields} from './IntakeFields';
import {emptyIntake} from './intakeForm';
import {LastLoadOffer} from './LastLoadOffer';
import {hazardQuestion} from './questions';
import {useSlipOf} from './useSlipOf';

export const IntakeFormScreen = ({navigation}: ScreenProps<'IntakeForm'>) => {
  const form = useCheckedForm(intakeSchema, emptyIntake());
  const recordIntake = useRecordIntake();
  const slipOf = useSlipOf();
  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        ask={hazardQuestion}
        save={intake => slipOf(intake.id, recordIntake(intake))}
        onSaved={documentId =>
          navigation.replace('DocumentPreview', {documentId, justIssued: true})
        }>
        <IntakeFields underPlate={<LastLoadOffer />} />
      </FormScreen>
    </FormProvider>
  );
};
