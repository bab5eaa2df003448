import type {Contact} from '../../../../domain/contacts';
import {ContactList} from '../../../components/list/ContactList';
import {AboveKeyboard} from '../../../components/ScrollScreen';
import {useMay} from '../../../context/AccountContext';
import type {ScreenProps} from '../../../types/routes';

export const ContactsScreen = ({
  navigation,
  route,
}: ScreenProps<'Contacts'>) => {
  const {kind} = route.params;
  const mayEdit = useMay('editContacts');
  const add = (name: string) =>
    navigation.navigate('ContactForm', {kind, name});
  const edit = (contact: Contact) =>
    navigation.navigate('ContactForm', {kind, contact});
  return (
    <AboveKeyboard>
      <ContactList
        kind={kind}
        onAdd={add}
        onPick={mayEdit ? edit : undefined}
      />
    </AboveKeyboard>
  );
};
