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

const contactNamed = (name: string) => ({
  id: uuid(),
  name,
  addressText: '',
  contactText: '',
});

const useContactForm = () => useCheckedForm(newContactSchema, contactNamed(''));

type NewContactProps = {
  kind: ContactKind;
  form: ReturnType<typeof useContactForm>;
  onSaved: (contact: Contact) => void;
  onCancel: () => void;
};

const NewContactForm = ({kind, ...card}: NewContactProps) => (
  <ScrollColumn>
    <FormCard
      {...card}
      title={`New ${kind}`}
      save={useAddContact(kind)}
      saveLabel={`Add ${kind}`}>
      <ContactDetailFields control={card.form.control} />
    </FormCard>
  </ScrollColumn>
);

/** Holds a supplier's or customer's id. A new one can be added without leaving the form. */
export const ContactField = <Typed extends FieldValues, Clean>(
  props: FieldProps<Typed, Clean> & {kind: ContactKind},
) => {
  const {label, kind} = props;
  const {value, error, onChange} = useField(props);
  const picked = useContacts(kind).data?.find(contact => contact.id === value);
  const [isOpen, setOpen] = useState(false);
  const [isAdding, setAdding] = useState(false);
  // Held here, so that closing the sheet loses nothing that was typed.
  const form = useContactForm();

  const startAdding = (name: string) => {
    form.reset(contactNamed(name));
    setAdding(true);
  };

  const pick = (contact: Contact) => {
    onChange(contact.id);
    setOpen(false);
    setAdding(false);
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
        <Sheet title={label} onClose={() => setOpen(false)}>
          {isAdding ? (
            <NewContactForm
              kind={kind}
              form={form}
              onSaved={pick}
              onCancel={() => setAdding(false)}
            />
          ) : (
            <ContactList kind={kind} onPick={pick} onAdd={startAdding} />
          )}
        </Sheet>
      )}
    </>
  );
};
