import {reasonSchema} from '../../../domain/fields';
import {FormScreen} from '../../components/form/FormScreen';
import {ReasonField} from '../../components/form/ReasonField';
import {LogContentSummary} from '../../components/LogContentSummary';
import {Section} from '../../components/Section';
import {Detail} from '../../components/Type';
import {useStrikeEntry} from '../../hooks/log';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import type {ScreenProps} from '../../types/routes';
import {EntryHeading} from './EntryHeading';

export const StrikeEntryScreen = ({route}: ScreenProps<'StrikeEntry'>) => {
  const {entry} = route.params;
  const strike = useStrikeEntry();
  const form = useCheckedForm(reasonSchema, {reason: ''});
  return (
    <FormScreen
      destructive
      form={form}
      save={({reason}) => strike(entry, reason)}
      saveLabel="Strike out"
      above={
        <Section>
          <EntryHeading content={entry} userName={entry.userName} />
          <LogContentSummary content={entry} />
        </Section>
      }>
      <ReasonField control={form.control} name="reason" />
      <Detail>
        The entry stays in the log with your name and reason. It no longer
        counts for the charts, warnings or hygiene. This cannot be undone.
      </Detail>
    </FormScreen>
  );
};
