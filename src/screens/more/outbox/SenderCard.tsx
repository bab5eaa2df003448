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
  const {isBusy, pauseReason} = useSenderState();
  return (
    <Section>
      <ItemRow icon="dns" title="Server" detail={session?.serverUrl} />
      <ActionButton
        title="Send now"
        icon="cloud-upload"
        busy={isBusy}
        disabled={!isBusy && pauseReason === null}
        onPress={sendNow}
      />
      {pauseReason !== null && (
        <Banner
          tone="caution"
          icon="pause-circle-outline"
          text="Sending is paused">
          <Detail colour="cautionText">
            {pauseReason}. Nothing is lost, and the app keeps trying.
          </Detail>
        </Banner>
      )}
    </Section>
  );
};
