import {hash, verify} from '@node-rs/argon2';
import {and, eq} from 'drizzle-orm';
import type {
  Credentials,
  NewPassword,
  SignedIn,
} from '../../../../domain/people';
import {users} from '../../db/schema/accounts';
import {transact} from '../../db/transact';
import {resetLetter} from '../../mail/letters';
import {refusal} from '../../refusals';
import type {Resources} from '../context';
import {found} from '../siteRows';
import {holderOf, newAccessCode, storeAccessCode} from './accessCodes';
import type {AttemptLimits} from './attemptLimits';
import {revokeAccess, startSession, userColumns} from './sessions';

/** A request from someone who is not signed in. */
export type VisitorContext = Resources & {limits: AttemptLimits; ip: string};

// Normalised, because one keyboard types "ü" as one character and another as two.
const hashPassword = (password: string) => hash(password.normalize());

const isHashOf = (passwordHash: string, password: string) =>
  verify(passwordHash, password.normalize());

const findActiveUser = async ({db}: Resources, email: string) => {
  const [user] = await db
    .select({id: users.id, passwordHash: users.passwordHash})
    .from(users)
    .where(and(eq(users.email, email), users.active));
  return user;
};

const checkPassword = async (
  context: Resources,
  {email, password}: Credentials,
) => {
  const user = await findActiveUser(context, email);
  if (!user?.passwordHash) {
    // As slow as a real check, so that timing does not tell which addresses exist.
    await hashPassword(password);
    throw refusal.wrongCredentials();
  }
  if (!(await isHashOf(user.passwordHash, password))) {
    throw refusal.wrongCredentials();
  }
  return {id: user.id, passwordHash: user.passwordHash};
};

export const signIn = async (
  context: VisitorContext,
  credentials: Credentials,
): Promise<SignedIn> => {
  const {limits, ip} = context;
  await limits.signInsByIp.spend(ip);
  await limits.signInsByEmail.spend(credentials.email);
  const {id, passwordHash} = await checkPassword(context, credentials);
  await limits.signInsByIp.refund(ip);
  await limits.signInsByEmail.forget(credentials.email);

  return transact(context, async tx => {
    // A reset or deactivation may have come in while the password was checked.
    const [user] = await tx.db
      .select(userColumns)
      .from(users)
      .where(
        and(
          eq(users.id, id),
          eq(users.passwordHash, passwordHash),
          users.active,
        ),
      )
      .for('share');
    if (!user) {
      throw refusal.wrongCredentials();
    }
    return {token: await startSession(tx, id), user};
  });
};

const mailResetCode = async (context: Resources, email: string) => {
  const user = await findActiveUser(context, email);
  if (user) {
    const code = newAccessCode('reset', context.now());
    await storeAccessCode(context, user.id, code);
    await context.mailer.send(resetLetter(email, code));
  }
};

export const requestReset = async (context: VisitorContext, email: string) => {
  await context.limits.resetsByIp.spend(context.ip);
  await context.limits.resetsByEmail.spend(email);
  // Not awaited: the time that mailing takes would tell which addresses exist.
  mailResetCode(context, email).catch((error: unknown) =>
    context.log.error({error}, 'A reset code could not be mailed'),
  );
};

/** Takes up an invitation or completes a reset. */
export const setPassword = async (
  context: VisitorContext,
  {code, password, name}: NewPassword,
): Promise<SignedIn> => {
  const {limits, ip} = context;
  await limits.codesByIp.spend(ip);
  const userId = await holderOf(context, code);
  await limits.codesByIp.refund(ip);
  const passwordHash = await hashPassword(password);

  const signedIn = await transact(context, async tx => {
    const rows = await tx.db
      .update(users)
      .set({passwordHash, name: name ?? undefined})
      .where(eq(users.id, userId))
      .returning(userColumns);
    // Asked again now that the user's row is locked, so that a code works once.
    await holderOf(tx, code);
    await revokeAccess(tx, userId);
    return {token: await startSession(tx, userId), user: found(rows, 'user')};
  });
  await limits.signInsByEmail.forget(signedIn.user.email);
  return signedIn;
};
