import {
  emailField,
  invitationSchema,
  newPasswordSchema,
  signInSchema,
} from '../people';
import {id, problemOf, problemsOf} from './builders';

const email = 'yard@example.com';

const newPassword = (changes = {}) => ({
  code: 'K7QM-2XHD-9TPA',
  password: 'turn the heap',
  ...changes,
});

describe('an e-mail address', () => {
  it('loses its capitals and outer spaces', () => {
    expect(emailField.parse(' Yard@Example.COM ')).toBe(email);
  });

  it('keeps dots and a plus tag', () => {
    const tagged = 'north.yard+gate@mail.example.com';
    expect(emailField.parse(tagged)).toBe(tagged);
  });

  it.each([
    '',
    'yard',
    'yard@example',
    'north yard@example.com',
    'yard@example.com, gate@example.com',
    'yard@example.com\r\nBcc: gate@example.com',
  ])('refuses %j, which is not one address', typed => {
    expect(problemOf(emailField, typed)).toMatch('Enter an e-mail address');
  });
});

describe('a mailed code', () => {
  it.each([
    'K7QM-2XHD-9TPA',
    'k7qm2xhd9tpa',
    ' k7qm 2xhd 9tpa\n',
    'K7QM–2XHD—9TPA',
  ])('may be typed as %j', code => {
    expect(newPasswordSchema.parse(newPassword({code})).code).toBe(
      'K7QM2XHD9TPA',
    );
  });

  it.each(['', 'K7QM-2XHD-9TP', 'K7QM-2XHD-9TPAA', 'K7QM-2XHD-9TP?'])(
    'refuses %j and shows what a code looks like',
    code => {
      expect(problemsOf(newPasswordSchema, newPassword({code}))).toEqual({
        code: 'Enter the 12 characters of the code, such as K7QM-2XHD-9TPA',
      });
    },
  );
});

describe('a password', () => {
  it('is kept exactly as typed', () => {
    const password = ' Turn  the Heap ';
    expect(signInSchema.parse({email, password}).password).toBe(password);
  });

  it('is needed to sign in', () => {
    expect(problemsOf(signInSchema, {email, password: ''})).toEqual({
      password: 'Enter a password',
    });
  });

  it.each([
    [9, 'Use at least 10 characters'],
    [201, 'Use at most 200 characters'],
  ])('cannot be set to %d characters', (length, message) => {
    const request = newPassword({password: 'a'.repeat(length)});
    expect(problemsOf(newPasswordSchema, request)).toEqual({password: message});
  });
});

it('refuses an invitation to an unknown role', () => {
  expect(problemsOf(invitationSchema, {id, email, role: 'owner'})).toEqual({
    role: 'Pick a role',
  });
});
