import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {Invitation, User} from '../../../../domain/people';
import {users} from '../../db/schema/accounts';
import {transact} from '../../db/transact';
import {invitationLetter} from '../../mail/letters';
import {refusal} from '../../refusals';
import type {SiteContext, Store} from '../context';
import {fingerprintOf, type Saved, saveOnce} from '../saveOnce';
import {type AccessCode, newAccessCode, storeAccessCode} from './accessCodes';
import {revokeAccess, userColumns} from './sessions';
import {getUser} from './users';

const findByEmail = async ({db}: Store, email: string) => {
  const [user] = await db
    .select(userColumns)
    .from(users)
    .where(eq(users.email, email));
  return user;
};

const addInvited = (tx: Store, invitation: Invitation, siteId: string | null) =>
  tx.db.insert(users).values({
    ...invitation,
    siteId,
    name: invitation.email,
    fingerprint: fingerprintOf(invitation),
  });

const replaceCode = async (tx: Store, userId: string, code: AccessCode) => {
  await revokeAccess(tx, userId);
  await storeAccessCode(tx, userId, code);
};

/** Comes before the save, so that nothing changes when mail is down. */
const mailInvitation = async (context: SiteContext, invited: Invitation) => {
  const code = newAccessCode('invitation', context.now());
  const from = {adminName: context.user.name, siteName: context.site.name};
  try {
    await context.mailer.send(invitationLetter(invited, from, code));
  } catch (error) {
    context.log.error({error}, 'An invitation could not be mailed');
    throw refusal.mailDown();
  }
  return code;
};

export const inviteUser = (
  context: SiteContext,
  invitation: Invitation,
): Promise<Saved<User>> =>
  saveOnce(context, {
    table: users,
    request: invitation,
    save: async () => {
      if (await findByEmail(context, invitation.email)) {
        throw refusal.emailTaken();
      }
      if (await context.db.$count(users, eq(users.id, invitation.id))) {
        throw refusal.idTaken();
      }
      const code = await mailInvitation(context, invitation);
      return transact(context, async tx => {
        await addInvited(tx, invitation, tx.site.id);
        await storeAccessCode(tx, invitation.id, code);
        return getUser(tx, invitation.id);
      });
    },
    load: () => getUser(context, invitation.id),
    nameOf: user => `the invitation of ${user.email}`,
  });

export const inviteAgain = async (
  context: SiteContext,
  id: string,
): Promise<User> => {
  const user = await getUser(context, id);
  if (user.joined || !user.active) {
    throw refusal.notInvited();
  }
  const code = await mailInvitation(context, user);
  await transact(context, tx => replaceCode(tx, id, code));
  return user;
};

/** Makes an admin without a site, or renews the code of one who has not joined. Gives the code. */
export const inviteAdmin = (store: Store, email: string): Promise<string> =>
  transact(store, async tx => {
    const known = await findByEmail(tx, email);
    if (known?.joined || known?.siteId) {
      throw refusal.emailTaken();
    }
    const id = known?.id ?? randomUUID();
    if (!known) {
      await addInvited(tx, {id, email, role: 'admin'}, null);
    }
    const code = newAccessCode('invitation', tx.now());
    await replaceCode(tx, id, code);
    return code.text;
  });
