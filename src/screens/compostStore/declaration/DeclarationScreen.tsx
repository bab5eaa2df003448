import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {Batch, Declaration} from '../../../../domain/batches';
import {quantityLabel} from '../../../../domain/quantities';
import {ActionButton} from '../../../components/ActionButton';
import {FormCard} from '../../../components/form/FormCard';
import {SideAction} from '../../../components/form/SideAction';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {EmptyState, Loaded} from '../../../components/States';
import type {Question} from '../../../context/ConfirmContext';
import {useBatch, useDeclare, useSaveDraft} from '../../../hooks/batches';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import type {ScreenProps} from '../../../types/routes';
import {showDone} from '../../../utils/toasts';
import {qualityFacts, shortfallLabel} from '../batchLabels';
import {
  AnalysisFields,
  HygieneFields,
  ProductFields,
} from './DeclarationFields';
import {useDeclarationForm} from './useDeclarationForm';

const questionFor = (batch: Batch, declaration: Declaration): Question => ({
  title: `Declare batch ${batch.code}?`,
  facts: [
    ['Quantity', quantityLabel(batch.qtyT, 't')],
    ...qualityFacts(declaration),
  ],
  caution: shortfallLabel(batch.windrows),
  message: 'Nobody can change these values afterwards.',
  confirmLabel: 'Declare',
});

const DeclarationForm = ({batch}: {batch: Batch}) => {
  const navigation = useNavigation();
  const declare = useDeclare(batch.windrowIds);
  const saveDraft = useSaveDraft();
  const {form, checkAsDraft} = useDeclarationForm(batch);
  const {isDirty, isSubmitting} = form.formState;
  const [isSavingDraft, setSavingDraft] = useState(false);
  const withoutAsking = useLeaveGuard(isDirty, isSubmitting || isSavingDraft);

  const leaveWith = (message: string) => {
    showDone(message);
    withoutAsking(navigation.goBack);
  };

  const keepAsDraft = async () => {
    const draft = await checkAsDraft();
    if (draft) {
      setSavingDraft(true);
      await saveDraft(batch.id, draft).finally(() => setSavingDraft(false));
      leaveWith('Draft saved');
    }
  };

  return (
    <ScrollScreen>
      <FormCard
        form={form}
        title={`Batch ${batch.code}`}
        ask={declaration => questionFor(batch, declaration)}
        save={declaration => declare(batch.id, declaration)}
        saveLabel="Declare"
        onSaved={() => leaveWith('Batch declared')}
        onCancel={navigation.goBack}>
        <ProductFields control={form.control} />
        <AnalysisFields control={form.control} />
        <HygieneFields control={form.control} windrows={batch.windrows} />
      </FormCard>
      <SideAction
        title="Save draft"
        icon="save"
        note="Still waiting for results? Keep what you have, and declare later."
        action={keepAsDraft}
      />
    </ScrollScreen>
  );
};

export const DeclarationScreen = ({
  route,
  navigation,
}: ScreenProps<'Declaration'>) => (
  <Loaded query={useBatch(route.params.batchId)}>
    {batch =>
      batch.status === 'draft' ? (
        <DeclarationForm batch={batch} />
      ) : (
        <EmptyState
          icon="lock"
          title={`Batch ${batch.code} is declared`}
          hint={`${batch.declaredByName} declared it, so it cannot be changed.`}>
          <ActionButton title="Show batch" onPress={navigation.goBack} />
        </EmptyState>
      )
    }
  </Loaded>
);
