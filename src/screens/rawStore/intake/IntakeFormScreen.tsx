import {FormProvider} from 'react-hook-form';
import {type Intake, intakeSchema} from '../../../../domain/intakes';
import {FormScreen} from '../../../components/form/FormScreen';
import {useLots, useRecordIntake} from '../../../hooks/lots';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import {NewSlip, type SlipToIssue} from '../../documents/issuing/NewSlip';
import {IntakeFields} from './IntakeFields';
import {emptyIntake} from './intakeForm';
import {LastLoadOffer} from './LastLoadOffer';
import {intakeQuestion} from './questions';
import {useLoadAlreadySaved} from './useLoadAlreadySaved';

const IntakeForm = ({slip}: {slip: SlipToIssue}) => {
  const form = useCheckedForm(intakeSchema, emptyIntake(slip.id));
  const stock = useLots().data ?? [];
  const recordIntake = useRecordIntake();
  const offerSavedSlip = useLoadAlreadySaved(slip.id);

  const save = async (intake: Intake) => {
    await slip.hold();
    await recordIntake(intake).catch(offerSavedSlip);
  };

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        ask={intake => intakeQuestion(intake, stock)}
        save={save}
        onSaved={slip.open}>
        <IntakeFields underPlate={<LastLoadOffer />} />
      </FormScreen>
    </FormProvider>
  );
};

export const IntakeFormScreen = () => (
  <NewSlip type="intakeSlip">{slip => <IntakeForm slip={slip} />}</NewSlip>
);
