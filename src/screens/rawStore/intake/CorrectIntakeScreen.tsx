import {FormProvider} from 'react-hook-form';
import type {Correction} from '../../../../domain/intakes';
import type {RawLot} from '../../../../domain/lots';
import {correctionSchemaFor, usedQtyOf} from '../../../../domain/lotStock';
import {quantityLabel} from '../../../../domain/quantities';
import {Banner} from '../../../components/Banner';
import {FormScreen} from '../../../components/form/FormScreen';
import {ReasonField} from '../../../components/form/ReasonField';
import {EmptyState, Loaded} from '../../../components/States';
import {useCorrectIntake, useLotToCorrect} from '../../../hooks/lots';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import type {ScreenProps} from '../../../types/routes';
import {IntakeFields} from './IntakeFields';
import {correctionOf} from './intakeForm';
import {correctionQuestion} from './questions';
import {useLoadAlreadySaved} from './useLoadAlreadySaved';

type FormProps = {lot: RawLot; onSaved: (documentId: string) => void};

const effectOn = (lot: RawLot): string => {
  const used = usedQtyOf(lot);
  const onSlip = `Saving voids ${lot.slipNumber} and issues a new slip for the same lot.`;
  return used > 0
    ? `${onSlip} The ${quantityLabel(used, lot.unit)} in windrows stays there.`
    : onSlip;
};

const CorrectionForm = ({lot, onSaved}: FormProps) => {
  const form = useCheckedForm(correctionSchemaFor(lot), correctionOf(lot));
  const correctIntake = useCorrectIntake(lot);
  const offerSavedSlip = useLoadAlreadySaved(lot.id);

  const save = async (correction: Correction) => {
    await correctIntake(correction).catch(offerSavedSlip);
    return correction.id;
  };

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        above={<Banner text={effectOn(lot)} />}
        ask={correction => correctionQuestion(lot, correction)}
        save={save}
        onSaved={onSaved}>
        <IntakeFields />
        <ReasonField
          control={form.control}
          name="reason"
          hint="Printed on both slips"
        />
      </FormScreen>
    </FormProvider>
  );
};

export const CorrectIntakeScreen = ({
  route,
  navigation,
}: ScreenProps<'CorrectIntake'>) => (
  <Loaded query={useLotToCorrect(route.params.lotId)}>
    {lot =>
      lot.voided ? (
        <EmptyState
          icon="block"
          title={`${lot.slipNumber} is void`}
          hint="A voided slip cannot be corrected. Record a new intake instead."
        />
      ) : (
        <CorrectionForm
          lot={lot}
          onSaved={documentId =>
            navigation.replace('DocumentPreview', {
              documentId,
              justIssued: true,
            })
          }
        />
      )
    }
  </Loaded>
);
