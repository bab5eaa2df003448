import {and, eq, isNotNull} from 'drizzle-orm';
import type {User, UserChange} from '../../../../domain/people';
import type {Page, PageQuery} from '../../../../domain/replies';
import {users} from '../../db/schema/accounts';
import {transact} from '../../db/transact';
import {refusal} from '../../refusals';
import type {SiteContext} from '../context';
import {lockSite} from '../site/sites';
import {found, ownRow, selectPage} from '../siteRows';
import {revokeAccess, userColumns} from './sessions';

const selectUsers = ({db}: SiteContext) => db.select(userColumns).from(users);

export const listUsers = (
  context: SiteContext,
  page: PageQuery,
): Promise<Page<User>> =>
  selectPage(
    context,
    selectUsers(context),
    {table: users, orderBy: [users.email]},
    page,
  );

export const getUser = async (
  context: SiteContext,
  id: string,
): Promise<User> =>
  found(await selectUsers(context).where(ownRow(context, users, id)), 'user');

/** An admin who has not joined yet could not let anyone back in. */
const countWorkingAdmins = ({db, site}: SiteContext) =>
  db.$count(
    users,
    and(
      eq(users.siteId, site.id),
      eq(users.role, 'admin'),
      users.active,
      isNotNull(users.passwordHash),
    ),
  );

export const changeUser = (
  context: SiteContext,
  id: string,
  change: UserChange,
): Promise<User> =>
  transact(context, async tx => {
    // One change at a time, or two admins could each remove the other.
    await lockSite(tx);
    await tx.db
      .update(users)
      .set(change)
      .where(ownRow(tx, users, id));
    const user = await getUser(tx, id);
    if ((await countWorkingAdmins(tx)) === 0) {
      throw refusal.lastAdmin();
    }
    if (!user.active) {
      await revokeAccess(tx, id);
    }
    return user;
  });
