import type {User} from '../../../../domain/people';
import {SideAction} from '../../../components/form/SideAction';
import {useUser} from '../../../context/AccountContext';
import {useConfirm} from '../../../context/ConfirmContext';
import {useChangeUser, useInviteAgain} from '../../../hooks/users';
import {showDone} from '../../../utils/toasts';

type Props = {user: User};

const SendAgain = ({user}: Props) => {
  const inviteAgain = useInviteAgain();

  const send = async () => {
    await inviteAgain(user.id);
    showDone(`A new code was sent to ${user.email}`);
  };

  return (
    <SideAction
      title="Send again"
      icon="forward-to-inbox"
      note="The invitation has not been taken up. A new one replaces its code."
      action={send}
    />
  );
};

const effectOfDeactivating = ({joined}: User, isSelf: boolean) => {
  if (isSelf) {
    return 'You are signed out at once, and only another admin can let you back in.';
  }
  return joined
    ? 'They are signed out at once. Entries still on their phone cannot be sent until you reactivate them.'
    : 'Their invitation stops working at once.';
};

const Deactivate = ({user}: Props) => {
  const isSelf = useUser().id === user.id;
  const changeUser = useChangeUser();
  const confirm = useConfirm();

  const deactivate = async () => {
    const isAgreed = await confirm({
      title: `Deactivate ${isSelf ? 'yourself' : user.name}?`,
      message: effectOfDeactivating(user, isSelf),
      confirmLabel: 'Deactivate',
      destructive: true,
    });
    if (isAgreed) {
      await changeUser(user.id, {active: false});
    }
  };

  return (
    <SideAction
      title="Deactivate"
      icon="block"
      destructive
      note="A deactivated user cannot sign in. Their name stays on their records."
      action={deactivate}
    />
  );
};

const Reactivate = ({user}: Props) => {
  const changeUser = useChangeUser();
  return (
    <SideAction
      title="Reactivate"
      icon="how-to-reg"
      note={
        user.joined
          ? 'Once reactivated, they can sign in with their old password.'
          : 'Once reactivated, they can be sent a new invitation.'
      }
      action={() => changeUser(user.id, {active: true})}
    />
  );
};

/** What an admin can do about whether someone gets in. */
export const AccessActions = ({user}: Props) =>
  user.active ? (
    <>
      {!user.joined && <SendAgain user={user} />}
      <Deactivate user={user} />
    </>
  ) : (
    <Reactivate user={user} />
  );
