import {countLabel} from '../../../domain/quantities';
import {ActionButton} from '../../components/ActionButton';
import {useUser} from '../../context/AccountContext';
import {useConfirm} from '../../context/ConfirmContext';
import {useOnline} from '../../context/ConnectionContext';
import {useUnsentEntries} from '../../context/OutboxContext';
import {useSignOut} from '../../hooks/account';

const keptFor = (name: string, count: number) =>
  `This phone keeps ${countLabel(count, 'unsent entry', 'unsent entries')} for ${name}. Sending goes on when you sign in here again.`;

const noWayBack = 'You cannot sign in again until there is a connection.';

/** Asks first if entries are unsent, or if there is no connection to sign in again with. */
export const SignOutButton = () => {
  const {name} = useUser();
  const unsentCount = useUnsentEntries().length;
  const isOnline = useOnline();
  const confirm = useConfirm();
  const signOut = useSignOut();

  const reasonsToAsk = [
    unsentCount > 0 && keptFor(name, unsentCount),
    !isOnline && noWayBack,
  ].filter(Boolean);

  const ask = () =>
    confirm({
      title: 'Sign out now?',
      message: reasonsToAsk.join('\n\n'),
      confirmLabel: 'Sign out',
      destructive: true,
    });

  const leave = async () => {
    if (reasonsToAsk.length === 0 || (await ask())) {
      await signOut();
    }
  };

  return (
    <ActionButton destructive title="Sign out" icon="logout" onPress={leave} />
  );
};
