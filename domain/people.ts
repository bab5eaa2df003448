import * as z from 'zod';
import {changeOf, idField, maxLength, orNull, textField} from './fields';
import {type Role, roles} from './roles';
import type {Site} from './site';

export type User = {
  id: string;
  /** Null for an admin who has yet to set up a site. */
  siteId: string | null;
  email: string;
  /** The e-mail address, until the person gives a name. */
  name: string;
  role: Role;
  active: boolean;
  /** False until the invitation has been taken up. */
  joined: boolean;
};

export type SignedIn = {token: string; user: User};

export type Account = {user: User; site: Site | null; serverVersion: string};

export const passwordLength = {min: 10, max: 200} as const;

const notAnAddress = 'Enter an e-mail address, such as name@example.com';

export const emailField = textField(maxLength.email, notAnAddress)
  .toLowerCase()
  .pipe(z.email(notAnAddress));

const passwordField = z
  .string('Enter a password')
  .max(passwordLength.max, `Use at most ${passwordLength.max} characters`);

const notACode = 'Enter the 12 characters of the code, such as K7QM-2XHD-9TPA';

/** Gives the code's twelve characters, however they were spaced or cased. */
const codeField = z
  .string(notACode)
  .toUpperCase()
  .overwrite(text => text.replace(/[\s\-–—]/g, ''))
  .regex(/^[A-Z0-9]{12}$/, notACode);

const roleField = z.enum(roles, 'Pick a role');

export const signInSchema = z.object({
  email: emailField,
  password: passwordField.min(1, 'Enter a password'),
});

export const resetSchema = z.object({email: emailField});

export const newPasswordSchema = z.object({
  code: codeField,
  password: passwordField.min(
    passwordLength.min,
    `Use at least ${passwordLength.min} characters`,
  ),
  name: orNull(textField(maxLength.name)),
});

/** Or else the e-mail address would stand on the newcomer's slips for good. */
export const joiningSchema = newPasswordSchema.extend({
  name: newPasswordSchema.shape.name.refine(Boolean, 'Enter your name'),
});

export const invitationSchema = z.object({
  id: idField(),
  email: emailField,
  role: roleField,
});

export const userChangeSchema = changeOf({
  role: roleField,
  active: z.boolean('Must be true or false'),
});

export type Credentials = z.output<typeof signInSchema>;
export type NewPassword = z.output<typeof newPasswordSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type UserChange = z.output<typeof userChangeSchema>;
