import {subDays} from 'date-fns/subDays';
import {and, eq, isNotNull} from 'drizzle-orm';
import {users} from '../../server/src/db/schema/accounts';
import type {Resources} from '../../server/src/services/context';
import {createMailbox} from '../mailbox';
import {testLogins} from '../testLogins';
import {declareBatches, deliverCompost} from './compostStore';
import {gatherCrew, joinAsAdmin} from './crew';
import {createDice} from './dice';
import {fillLists} from './lists';
import {createRawStore} from './rawStore';
import {siteAgeDays, workdaysOf} from './workdays';
import {buildWindrows, measureWindrows, tendWindrows} from './yard';

/** The admin without a site joins last, which marks the sample as whole. */
const isSeeded = async ({db}: Resources) => {
  const newAdminHasJoined = and(
    eq(users.email, testLogins.newAdmin.email),
    isNotNull(users.passwordHash),
  );
  return (await db.$count(users, newAdminHasJoined)) > 0;
};

/**
 * Makes the test logins and a site with ten weeks of records. Every run sends
 * the same requests under the same ids, so the next finishes an interrupted one.
 */
export const seedSampleSite = async (resources: Resources): Promise<void> => {
  if (await isSeeded(resources)) {
    return;
  }
  const openedAt = subDays(resources.now(), siteAgeDays);
  const atOpening = {
    ...resources,
    mailer: createMailbox(),
    now: () => openedAt,
  };
  const crew = await gatherCrew(atOpening);
  await fillLists({...atOpening, site: crew.site, user: crew.users.admin});

  const dice = createDice();
  const rawStore = createRawStore(dice);
  for (const day of workdaysOf(atOpening, crew, dice)) {
    await measureWindrows(day, dice);
    await rawStore.takeDailyLoad(day);
    await tendWindrows(day);
    await buildWindrows(day, rawStore);
    await declareBatches(day, dice);
    await deliverCompost(day);
  }
  await joinAsAdmin(resources, testLogins.newAdmin);
};
