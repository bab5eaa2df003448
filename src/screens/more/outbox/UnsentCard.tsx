import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {timeOf} from '../../../../domain/log';
import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {Columns} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {type Question, useConfirm} from '../../../context/ConfirmContext';
import {useOutbox} from '../../../context/OutboxContext';
import {useAction} from '../../../hooks/useAction';
import type {UnsentEntry} from '../../../services/outbox/storedEntries';
import {momentLabel} from '../../../utils/phoneTime';
import {UnsentSummary} from '../../windrows/UnsentSummary';

type Props = {entry: UnsentEntry};

const beforeDiscarding = ({content, windrowLabel}: UnsentEntry): Question => ({
  title: 'Discard this entry?',
  facts: [
    ['Windrow', windrowLabel],
    ['Dated', momentLabel(timeOf(content))],
  ],
  message: 'It will be deleted from this phone and never sent.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
  destructive: true,
});

const WaysOut = ({entry}: Props) => {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const retrying = useAction(() => outbox.retry(entry));
  const discarding = useAction(async () => {
    if (await confirm(beforeDiscarding(entry))) {
      await outbox.discard(entry);
    }
  });
  const edit = () =>
    navigation.navigate('EditUnsent', {entryId: entry.content.id});
  return (
    <Columns>
      <ActionButton
        type="outline"
        destructive
        title="Discard"
        {...discarding}
      />
      <ActionButton type="outline" title="Retry" {...retrying} />
      <ActionButton title="Edit" onPress={edit} />
    </Columns>
  );
};

export const UnsentCard = memo(({entry}: Props) => {
  const {content, windrowLabel, failure} = entry;
  return (
    <Section title={windrowLabel}>
      <UnsentSummary content={content} hasFailed={failure !== null} />
      {failure !== null && (
        <>
          <Banner tone="error" text={failure} />
          <WaysOut entry={entry} />
        </>
      )}
    </Section>
  );
});
