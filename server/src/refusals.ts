import {dayLabel} from '../../domain/days';
import type {Day} from '../../domain/fields';
import {countLabel, shortStockLabel} from '../../domain/quantities';
import type {RefusalBody} from '../../domain/replies';

/** A request that the server turns down, with a message fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

const conflict = (code: string, message: string, field?: string) =>
  new Refusal(409, code, message, field);

const invalid = (message: string, field?: string) =>
  new Refusal(422, 'invalid', message, field);

export const refusal = {
  notSignedIn: () => new Refusal(401, 'notSignedIn', 'Sign in to continue'),
  wrongCredentials: () =>
    new Refusal(401, 'wrongCredentials', 'Wrong e-mail address or password'),
  notAllowed: () =>
    new Refusal(403, 'notAllowed', 'Your role does not allow this'),
  noSite: () => new Refusal(403, 'noSite', 'Set up your site first'),
  notFound: (what: string) =>
    new Refusal(404, 'notFound', `This ${what} does not exist`),
  tooLarge: (limit: string) =>
    new Refusal(413, 'tooLarge', `A request may hold at most ${limit}`),
  tooManyAttempts: (minutes: number) =>
    new Refusal(
      429,
      'tooManyAttempts',
      `Too many attempts. Try again in ${countLabel(minutes, 'minute')}`,
    ),
  serverFault: () =>
    new Refusal(500, 'serverFault', 'The server ran into a fault. Try again'),
  databaseDown: () =>
    new Refusal(
      503,
      'databaseDown',
      'The server cannot reach its database. Try again in a moment',
    ),
  mailDown: () =>
    new Refusal(
      503,
      'mailDown',
      'The invitation could not be mailed. Check the address and the mail server, then try again',
    ),

  invalid,
  wrongCode: () =>
    invalid('This code is wrong, used or expired. Ask for a new one', 'code'),
  unknownTimeZone: () =>
    invalid('Unknown time zone. Use a name such as Europe/Berlin', 'timeZone'),
  dayTooLate: (latest: Day, field: string) =>
    invalid(`The date cannot be later than ${dayLabel(latest)}`, field),
  aheadOfServer: (field: string) =>
    invalid(
      'This entry is dated in the future. Check its date and the phone’s clock',
      field,
    ),
  beforeBuild: (builtAt: Day, field: string) =>
    invalid(
      `This entry is dated before the windrow was built on ${dayLabel(builtAt)}. Check its date and the phone’s clock`,
      field,
    ),
  takesNothing: (field: string) =>
    invalid('This is too little to take anything from the lot', field),

  alreadySaved: (name: string) =>
    conflict(
      'alreadySaved',
      `This was already saved, with other values, as ${name}`,
    ),
  idTaken: () => conflict('idTaken', 'This id is in use. Send a new one'),
  nameTaken: (what: string) =>
    conflict(
      'nameTaken',
      `Another ${what} has this name, perhaps an archived one`,
      'name',
    ),
  emailTaken: () =>
    conflict('emailTaken', 'This address already has an account', 'email'),
  hasSite: () => conflict('hasSite', 'Your site is already set up'),
  lastAdmin: () =>
    conflict(
      'lastAdmin',
      'This is the site’s last admin. Make someone else an admin first',
    ),
  notInvited: () =>
    conflict('notInvited', 'This person has joined or has been deactivated'),
  placeArchived: () =>
    conflict('placeArchived', 'This place is archived', 'placeId'),
  placeOccupied: (windrow: string) =>
    conflict('placeOccupied', `This place holds the active windrow ${windrow}`),
  notEnoughStock: (left: string, source: string, field: string) =>
    conflict('notEnoughStock', shortStockLabel(source, left), field),
  windrowClosed: (name: string) =>
    conflict('windrowClosed', `${name} is already closed`),
  afterClosing: (name: string) =>
    conflict('windrowClosed', `${name} was closed before this entry was made`),
  logNotEmpty: () =>
    conflict(
      'logNotEmpty',
      'A build cannot be undone once its log has entries',
    ),
  logLocked: () =>
    conflict(
      'logLocked',
      'The batch is declared, so this log cannot be changed',
    ),
  alreadyStruck: () =>
    conflict('alreadyStruck', 'This entry is already struck out'),
  batchDeclared: (code: string) =>
    conflict(
      'batchDeclared',
      `Batch ${code} is declared and cannot be changed`,
    ),
  batchNotDeclared: (code: string) =>
    conflict('batchNotDeclared', `Declare batch ${code} before delivering it`),
  alreadyVoided: (number: string) =>
    conflict('alreadyVoided', `${number} is already void`),
  lotInUse: (windrows: string[]) =>
    conflict(
      'lotInUse',
      `Some of this lot is in ${windrows.join(', ')}, so its slip cannot be voided. Correct it instead`,
    ),
  correctionConflict: ({code, message, field}: RefusalBody) =>
    conflict(code, message, field),
  counterBehind: (next: string) =>
    conflict(
      'counterBehind',
      `A counter only moves forward, and the next number is already ${next}`,
    ),
};
