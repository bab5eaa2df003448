import {v4 as uuid} from 'uuid';
import {newContactSchema} from '../../../../domain/contacts';
import {ContactDetailFields} from '../../../components/form/ContactDetailFields';
import {FormScreen} from '../../../components/form/FormScreen';
import {useAddContact, useChangeContact} from '../../../hooks/contacts';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import type {ScreenProps} from '../../../types/routes';

export const ContactFormScreen = ({route}: ScreenProps<'ContactForm'>) => {
  const {kind, contact, name = ''} = route.params;
  const add = useAddContact(kind);
  const change = useChangeContact(kind);
  const form = useCheckedForm(
    newContactSchema,
    contact ?? {id: uuid(), name, addressText: '', contactText: ''},
  );
  return (
    <FormScreen
      form={form}
      save={contact ? ({id, ...details}) => change(id, details) : add}>
      <ContactDetailFields control={form.control} />
    </FormScreen>
  );
};
