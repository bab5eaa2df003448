import {randomBytes} from 'node:crypto';
import {addDays} from 'date-fns/addDays';
import {and, eq, gt, sql} from 'drizzle-orm';
import type {User} from '../../../../domain/people';
import type {Site} from '../../../../domain/site';
import {prepared} from '../../db/prepared';
import {accessCodes, sessions, sites, users} from '../../db/schema/accounts';
import {refusal} from '../../refusals';
import {sha256} from '../../sha256';
import type {Store} from '../context';

const sessionDays = 180;

export const userColumns = {
  id: users.id,
  siteId: users.siteId,
  email: users.email,
  name: users.name,
  role: users.role,
  active: users.active,
  joined: sql<boolean>`${users.passwordHash} is not null`,
};

export type Caller = {user: User; site: Site | null};

const selectCaller = prepared(db =>
  db
    .select({user: userColumns, site: sites})
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(sites, eq(sites.id, users.siteId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        users.active,
      ),
    )
    .prepare('caller'),
);

/** Reads the user, role and site anew, so that a change counts from the next request. */
export const callerOf = async (
  {db, now}: Store,
  token: string,
): Promise<Caller> => {
  const [caller] = await selectCaller(db).execute({
    tokenHash: sha256(token),
    now: now().toISOString(),
  });
  if (!caller) {
    throw refusal.notSignedIn();
  }
  return caller;
};

export const startSession = async (
  {db, now}: Store,
  userId: string,
): Promise<string> => {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addDays(now(), sessionDays).toISOString();
  await db
    .insert(sessions)
    .values({tokenHash: sha256(token), userId, expiresAt});
  return token;
};

export const endSession = async ({db}: Store, token: string) => {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
};

/** Ends all of a user's sign-ins, and every code that could start another. */
export const revokeAccess = async (tx: Store, userId: string) => {
  await tx.db.delete(sessions).where(eq(sessions.userId, userId));
  await tx.db.delete(accessCodes).where(eq(accessCodes.userId, userId));
};
