import type {Control} from 'react-hook-form';
import type * as z from 'zod';
import type {Contact, newContactSchema} from '../../../domain/contacts';
import {TextField} from './TextField';

type Props = {
  control: Control<z.input<typeof newContactSchema>, unknown, Contact>;
};

export const ContactDetailFields = ({control}: Props) => (
  <>
    <TextField
      control={control}
      name="name"
      label="Name"
      icon="business"
      input={{autoCapitalize: 'words'}}
    />
    <TextField
      control={control}
      name="addressText"
      label="Address"
      icon="place"
      hint="Optional. Printed on slips"
      input={{multiline: true}}
    />
    <TextField
      control={control}
      name="contactText"
      label="Contact"
      icon="call"
      hint="Optional. A person, phone number or e-mail address"
      input={{multiline: true}}
    />
  </>
);
