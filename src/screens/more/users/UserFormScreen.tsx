import {StackActions, useNavigation} from '@react-navigation/native';
import {v4 as uuid} from 'uuid';
import {invitationSchema, type User} from '../../../../domain/people';
import type {Role} from '../../../../domain/roles';
import {EmailField} from '../../../components/form/EmailField';
import {FormScreen} from '../../../components/form/FormScreen';
import {Section} from '../../../components/Section';
import {useUser} from '../../../context/AccountContext';
import type {Question} from '../../../context/ConfirmContext';
import {useSession} from '../../../context/SessionContext';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import {useChangeUser, useInviteUser, useUsers} from '../../../hooks/users';
import type {ScreenProps} from '../../../types/routes';
import {showDone} from '../../../utils/toasts';
import {UserSummary} from '../UserSummary';
import {AccessActions} from './AccessActions';
import {RoleField} from './RoleField';

const InvitationForm = () => {
  const {lastServerUrl} = useSession();
  const navigation = useNavigation();
  const form = useCheckedForm(invitationSchema, {
    id: uuid(),
    email: '',
    role: 'operator',
  });

  const finish = ({email}: User) => {
    showDone(`Invitation sent to ${email}`);
    navigation.goBack();
  };

  return (
    <FormScreen
      form={form}
      save={useInviteUser()}
      saveLabel="Invite"
      onSaved={finish}>
      <EmailField
        control={form.control}
        name="email"
        hint={`They get a code to join with. Give them the server address too: ${lastServerUrl}`}
        input={{autoComplete: 'off'}}
      />
      <RoleField control={form.control} name="role" />
    </FormScreen>
  );
};

const roleSchema = invitationSchema.pick({role: true});

const stepDownQuestion: Question = {
  title: 'Give up your admin role?',
  message: 'Only another admin can give it back to you.',
  confirmLabel: 'Give up',
  destructive: true,
};

const EditUserForm = ({opened}: {opened: User}) => {
  const navigation = useNavigation();
  const user = useUsers().data?.find(({id}) => id === opened.id) ?? opened;
  const isSelf = useUser().id === user.id;
  const changeUser = useChangeUser();
  const form = useCheckedForm(roleSchema, {role: user.role});

  const isSteppingDown = (role: Role) => isSelf && role !== 'admin';

  const leave = ({role}: User) =>
    isSteppingDown(role)
      ? navigation.dispatch(StackActions.popToTop())
      : navigation.goBack();

  return (
    <FormScreen
      form={form}
      above={
        <Section>
          <UserSummary large user={user} />
        </Section>
      }
      ask={({role}) => (isSteppingDown(role) ? stepDownQuestion : undefined)}
      save={change => changeUser(user.id, change)}
      onSaved={leave}
      below={<AccessActions user={user} />}>
      <RoleField control={form.control} name="role" />
    </FormScreen>
  );
};

export const UserFormScreen = ({route}: ScreenProps<'UserForm'>) =>
  route.params ? (
    <EditUserForm opened={route.params.user} />
  ) : (
    <InvitationForm />
  );
