import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {Turn} from '../../../../domain/log';
import {ActionButton} from '../../../components/ActionButton';
import {BottomBar} from '../../../components/BottomBar';
import {FormProblem} from '../../../components/form/FormProblem';
import {Columns} from '../../../components/Row';
import {AboveKeyboard} from '../../../components/ScrollScreen';
import {Section} from '../../../components/Section';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {messageOf} from '../../../utils/messageOf';
import type {WindrowState} from '../../../utils/windrowState';
import {useTurnForm} from './careForms';
import {TurnFields} from './TurnForm';
import {WindrowChecklist} from './WindrowChecklist';

type Props = {
  windrows: WindrowState[];
  machine: string;
  save: (turn: Turn, turned: WindrowState[]) => Promise<void>;
};

/** One turn for several windrows. Save stays at the foot, however long their list is. */
export const SharedTurnForm = ({windrows, machine, save}: Props) => {
  const navigation = useNavigation();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const turned = windrows.filter(({id}) => tickedIds.includes(id));
  const form = useTurnForm(turned, {machine});
  const {errors, isDirty, isSubmitting} = form.formState;
  const withoutAsking = useLeaveGuard(
    isDirty || turned.length > 0,
    isSubmitting,
  );

  const submit = form.handleSubmit(async turn => {
    try {
      await save(turn, turned);
      withoutAsking(navigation.goBack);
    } catch (error) {
      form.setError('root', {message: messageOf(error)});
    }
  });

  return (
    <AboveKeyboard>
      <WindrowChecklist
        windrows={windrows}
        tickedIds={tickedIds}
        onChange={setTickedIds}
        above={
          <Section>
            <TurnFields control={form.control} />
          </Section>
        }
      />
      <BottomBar>
        {Object.keys(errors).length > 0 && (
          <FormProblem failure={errors.root?.message} />
        )}
        <Columns>
          <ActionButton
            type="outline"
            title="Cancel"
            onPress={navigation.goBack}
          />
          <ActionButton
            title={turned.length > 0 ? `Save for ${turned.length}` : 'Save'}
            disabled={turned.length === 0}
            busy={isSubmitting}
            onPress={submit}
          />
        </Columns>
      </BottomBar>
    </AboveKeyboard>
  );
};
