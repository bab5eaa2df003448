import * as z from 'zod';
import {changeOf, idField, linesField, maxLength, textField} from './fields';
import type {Permission} from './roles';

export const contactKinds = ['supplier', 'customer'] as const;

export type ContactKind = (typeof contactKinds)[number];

export const permissionToAdd: Record<ContactKind, Permission> = {
  supplier: 'addSupplier',
  customer: 'addCustomer',
};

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

export const contactChangeSchema = changeOf({
  name: nameField,
  addressText: detailField,
  contactText: detailField,
});

export type ContactChange = z.output<typeof contactChangeSchema>;
