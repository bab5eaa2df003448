import {randomInt} from 'node:crypto';
import {add} from 'date-fns/add';
import {formatDuration} from 'date-fns/formatDuration';
import {and, eq, gt} from 'drizzle-orm';
import type {Instant} from '../../../../domain/fields';
import {accessCodes, users} from '../../db/schema/accounts';
import {refusal} from '../../refusals';
import {sha256} from '../../sha256';
import type {Store} from '../context';

export type AccessCode = {text: string; lifetime: string; expiresAt: Instant};

const lifetimes = {invitation: {days: 7}, reset: {hours: 1}};

// No 0, 1, I, L or O, which are mistaken for one another.
const alphabet = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const fourCharacters = () =>
  Array.from({length: 4}, () => alphabet[randomInt(alphabet.length)]).join('');

const hashOf = (code: string) => sha256(code.replaceAll('-', ''));

export const newAccessCode = (
  purpose: keyof typeof lifetimes,
  now: Date,
): AccessCode => ({
  text: [fourCharacters(), fourCharacters(), fourCharacters()].join('-'),
  lifetime: formatDuration(lifetimes[purpose]),
  expiresAt: add(now, lifetimes[purpose]).toISOString(),
});

export const storeAccessCode = async (
  {db}: Store,
  userId: string,
  {text, expiresAt}: AccessCode,
) => {
  await db
    .insert(accessCodes)
    .values({codeHash: hashOf(text), userId, expiresAt});
};

/** The id of the active user whom a live code belongs to. */
export const holderOf = async (
  {db, now}: Store,
  code: string,
): Promise<string> => {
  const [live] = await db
    .select({userId: accessCodes.userId})
    .from(accessCodes)
    .innerJoin(users, eq(users.id, accessCodes.userId))
    .where(
      and(
        eq(accessCodes.codeHash, hashOf(code)),
        gt(accessCodes.expiresAt, now().toISOString()),
        users.active,
      ),
    );
  if (!live) {
    throw refusal.wrongCode();
  }
  return live.userId;
};
