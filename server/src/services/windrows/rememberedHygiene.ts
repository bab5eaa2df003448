import {count, inArray} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';
import type {Hygiene} from '../../../../domain/hygiene';
import {logEntries} from '../../db/schema/log';
import {type SiteContext, todayAtSite} from '../context';
import {type Countable, loadHygiene} from './hygiene';

// A key holds all that its result depends on. So no result is ever out of date,
// whichever process changed the log.
const results = new LRUCache<string, Hygiene>({max: 5000});

/** An entry is only ever added or struck out, so these two counts show any change to a log. */
const selectLogSizes = ({db}: SiteContext, windrowIds: string[]) =>
  db
    .select({
      windrowId: logEntries.windrowId,
      added: count(),
      struck: count(logEntries.struckAt),
    })
    .from(logEntries)
    .where(inArray(logEntries.windrowId, windrowIds))
    .groupBy(logEntries.windrowId);

/** Like `loadHygiene`, but reads only the logs whose result may have changed. */
export const recallHygiene = async (
  context: SiteContext,
  windrows: Countable[],
): Promise<(windrow: Countable) => Hygiene> => {
  const {timeZone, hygieneProfile} = context.site;
  const today = todayAtSite(context);
  const sizes = await selectLogSizes(
    context,
    windrows.map(({id}) => id),
  );
  const keyOf = ({id, closedAt}: Countable) => {
    const size = sizes.find(({windrowId}) => windrowId === id);
    return JSON.stringify([
      id,
      size,
      timeZone,
      hygieneProfile,
      closedAt ?? today,
    ]);
  };

  const known = new Map(
    windrows.map(row => [row.id, row.frozenHygiene ?? results.get(keyOf(row))]),
  );
  const uncounted = windrows.filter(({id}) => !known.get(id));
  const countOf = await loadHygiene(context, uncounted);
  const countAndRemember = (windrow: Countable) => {
    const hygiene = countOf(windrow);
    results.set(keyOf(windrow), hygiene);
    return hygiene;
  };
  return windrow => known.get(windrow.id) ?? countAndRemember(windrow);
};
