import {randomUUID} from 'node:crypto';
import {tzOffset} from '@date-fns/tz';
import {and, eq, isNull, sql} from 'drizzle-orm';
import type {NewSite, Site, SiteChange} from '../../../../domain/site';
import {sites, users} from '../../db/schema/accounts';
import {transact} from '../../db/transact';
import {refusal} from '../../refusals';
import type {SiteContext, Store} from '../context';
import {found} from '../siteRows';

// PostgreSQL reads a bare "CET" as a fixed offset, and Node as a zone with
// summer time. They agree on these.
const placeOrUtc = /^([A-Z]\w+\/.+|UTC|GMT)$/;

/** The zone's proper spelling. Days are worked out here and in SQL, so both must know it. */
const knownTimeZone = async ({db, now}: Store, typed: string) => {
  const {rows} = await db.execute<{name: string}>(
    sql`select name from pg_timezone_names where lower(name) = lower(${typed.replaceAll(' ', '_')})`,
  );
  const name = rows[0]?.name ?? '';
  if (!placeOrUtc.test(name) || Number.isNaN(tzOffset(name, now()))) {
    throw refusal.unknownTimeZone();
  }
  return name;
};

export const lockSite = async ({db, site}: SiteContext) => {
  await db
    .select({id: sites.id})
    .from(sites)
    .where(eq(sites.id, site.id))
    .for('no key update');
};

export const setUpSite = (
  store: Store,
  adminId: string,
  settings: NewSite,
): Promise<Site> =>
  transact(store, async tx => {
    const site: Site = {
      ...settings,
      id: randomUUID(),
      timeZone: await knownTimeZone(tx, settings.timeZone),
      hygieneProfile: {kind: 'eu'},
      createdAt: tx.now().toISOString(),
    };
    await tx.db.insert(sites).values(site);
    const {rowCount} = await tx.db
      .update(users)
      .set({siteId: site.id})
      .where(and(eq(users.id, adminId), isNull(users.siteId)));
    if (rowCount === 0) {
      throw refusal.hasSite();
    }
    return site;
  });

export const changeSite = async (
  context: SiteContext,
  change: SiteChange,
): Promise<Site> => {
  const timeZone =
    change.timeZone && (await knownTimeZone(context, change.timeZone));
  const rows = await context.db
    .update(sites)
    .set({...change, timeZone})
    .where(eq(sites.id, context.site.id))
    .returning();
  return found(rows, 'site');
};
