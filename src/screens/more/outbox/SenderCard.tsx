import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {ItemRow} from '../../../components/list/Item';
import {Section} from '../../../components/Section';
import {Detail} from '../../../components/Type';
import {useOutbox, useSenderState} from '../../../context/OutboxContext';
import {useSession} from '../../../context/SessionContext';

/** Where the entries go, and why they are not going. Send now works offline too: the signal may just be back. */
export const SenderCard = () => {
  const {session} = useSession();
  const {sendNow} = useOutbox();
  const sender = useSenderState();
  return (
    <Section>
      <ItemRow icon="dns" title="Server" detail={session?.serverUrl} />
      <ActionButton
        title="Send now"
        icon="cloud-upload"
        busy={sender.isBusy}
        disabled={sender.status === 'idle'}
        onPress={sendNow}
      />
      {sender.status === 'paused' && (
        <Banner
          tone="caution"
          icon="pause-circle-outline"
          text="Sending is paused">
          <Detail colour="cautionText">
            {sender.reason}. Nothing is lost, and the app keeps trying.
          </Detail>
        </Banner>
      )}
      {sender.status === 'unreadable' && (
        <Banner tone="error" text="The outbox could not be read in full">
          <Detail colour="errorText">
            Unsent entries may be missing from this list. Restart the phone, and
            do not remove the app or its data.
          </Detail>
        </Banner>
      )}
    </Section>
  );
};
