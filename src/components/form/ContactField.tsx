import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import {
  type Contact,
  type ContactKind,
  newContactSchema,
} from '../../../domain/contacts';
import {useAddContact, useContacts} from '../../hooks/contacts';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {ContactList} from '../list/ContactList';
import {ScrollColumn} from '../ScrollScreen';
import {Sheet} from '../Sheet';
import {ContactDetailFields} from './ContactDetailFields';
import {FieldButton} from './FieldButton';
import {FormCard} from './FormCard';
import {type FieldProps, useField} from './useField';

type NewContactProps = {
  kind: ContactKind;
  name: string;
  onSaved: (contact: Contact) => void;
  onCancel: () => void;
};

const NewContactForm = ({kind, name, ...actions}: NewContactProps) => {
  const form = useCheckedForm(newContactSchema, {
    id: uuid(),
    name,
    addressText: '',
    contactText: '',
  });
  return (
    <ScrollColumn>
      <FormCard
        {...actions}
        form={form}
        title={`New ${kind}`}
        save={useAddContact(kind)}
        saveLabel={`Add ${kind}`}>
        <ContactDetailFields control={form.control} />
      </FormCard>
    </ScrollColumn>
  );
};

/** Holds a supplier's or customer's id. A new one can be added without leaving the form. */
export const ContactField = <Typed extends FieldValues, Clean>(
  props: FieldProps<Typed, Clean> & {kind: ContactKind},
) => {
  const {label, kind} = props;
  const {value, error, onChange} = useField(props);
  const picked = useContacts(kind).data?.find(contact => contact.id === value);
  const [isOpen, setOpen] = useState(false);
  const [newName, setNewName] = useState<string | null>(null);

  const close = () => {
    setOpen(false);
    setNewName(null);
  };

  const pick = (contact: Contact) => {
    onChange(contact.id);
    close();
  };

  return (
    <>
      <FieldButton
        icon="business"
        {...props}
        error={error}
        text={picked?.name}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={close}>
          {newName === null ? (
            <ContactList kind={kind} onPick={pick} onAdd={setNewName} />
          ) : (
            <NewContactForm
              kind={kind}
              name={newName}
              onSaved={pick}
              onCancel={() => setNewName(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
};
