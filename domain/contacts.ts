import * as z from 'zod';
import {idField, linesField, maxLength, textField} from './fields';

export type ContactKind = 'supplier' | 'customer';

export type Contact = {
  id: string;
  name: string;
  addressText: string;
  contactText: string;
};

const nameField = textField(maxLength.name, 'Enter a name');
const detailField = linesField(maxLength.address);

export const newContactSchema = z.object({
  id: idField(),
  name: nameField,
  addressText: detailField.default(''),
  contactText: detailField.default(''),
});

export const contactChangeSchema = z
  .object({name: nameField, addressText: detailField, contactText: detailField})
  .partial();

export type ContactChange = z.output<typeof contactChangeSchema>;
