import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {Detail} from '../../../components/Type';
import {type Question, useConfirm} from '../../../context/ConfirmContext';
import {useOutbox} from '../../../context/OutboxContext';
import {useAction} from '../../../hooks/useAction';

const beforeDiscarding: Question = {
  title: 'Discard what is damaged?',
  message:
    'It will be deleted from this phone and never sent. Check the windrows’ logs for a missing reading, turn or watering.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
  destructive: true,
};

export const DamageBanner = () => {
  const outbox = useOutbox();
  const confirm = useConfirm();
  const discarding = useAction(async () => {
    if (await confirm(beforeDiscarding)) {
      await outbox.discardDamaged();
    }
  });
  return (
    <Banner tone="error" text="Part of the outbox is damaged">
      <Detail colour="errorText">
        At least one entry cannot be read. The others are sent as usual. Restart
        the phone, and discard it only if this message stays.
      </Detail>
      <ActionButton
        destructive
        type="outline"
        title="Discard what is damaged"
        {...discarding}
      />
    </Banner>
  );
};
