import {addMinutes} from 'date-fns/addMinutes';
import {sql} from 'drizzle-orm';
import {coldestOf} from '../../../../domain/hygiene';
import {type LogContent, type LogEntry, timeOf} from '../../../../domain/log';
import {overheatedReading} from '../../../../domain/overheating';
import {prepared} from '../../db/prepared';
import {logEntries} from '../../db/schema/log';
import {transact} from '../../db/transact';
import {refusal} from '../../refusals';
import {atSite, dayAtSite} from '../../siteTime';
import type {SiteContext} from '../context';
import {type Saved, saveOnce} from '../saveOnce';
import {getLifetime, type Lifetime} from '../windrows/windrowRows';
import {getEntry} from './entries';
import {raiseWarning} from './warnings';

const clockToleranceMinutes = 10;

const checkTime = (
  {site, now}: SiteContext,
  windrow: Lifetime,
  content: LogContent,
) => {
  const at = timeOf(content);
  const field = content.kind === 'reading' ? 'takenAt' : 'at';
  if (at > addMinutes(now(), clockToleranceMinutes).toISOString()) {
    throw refusal.aheadOfServer(field);
  }
  if (dayAtSite(site.timeZone, at) < windrow.builtAt) {
    throw refusal.beforeBuild(windrow.builtAt, field);
  }
  if (windrow.closingTime && at > windrow.closingTime) {
    throw refusal.afterClosing(windrow.name);
  }
};

const insertStatement = prepared(db =>
  db
    .insert(logEntries)
    .values({
      id: sql.placeholder('id'),
      siteId: sql.placeholder('siteId'),
      windrowId: sql.placeholder('windrowId'),
      userId: sql.placeholder('userId'),
      content: sql.placeholder('content'),
      kind: sql.placeholder('kind'),
      at: sql.placeholder('at'),
      // Wrapped, or Drizzle would send an empty number as the text "null".
      coldestC: sql`${sql.placeholder('coldestC')}`,
      receivedAt: sql.placeholder('receivedAt'),
      fingerprint: sql.placeholder('fingerprint'),
    })
    .prepare('insert_log_entry'),
);

const writeEntry = async (
  context: SiteContext,
  windrowId: string,
  content: LogContent,
  fingerprint: string,
) => {
  const {site, user, now} = context;
  const windrow = await getLifetime(context, windrowId);
  checkTime(context, windrow, content);

  const readings = content.kind === 'reading' ? content.readings : null;
  const row: typeof logEntries.$inferInsert = {
    id: content.id,
    siteId: site.id,
    windrowId,
    userId: user.id,
    content,
    kind: content.kind,
    at: timeOf(content),
    coldestC: readings && coldestOf(readings),
    receivedAt: now().toISOString(),
    fingerprint,
  };
  const tooHot = readings && overheatedReading(readings, site.overheatC);
  if (tooHot && !windrow.closingTime) {
    await transact(context, async tx => {
      await insertStatement(tx.db).execute(row);
      await raiseWarning(tx, content.id, tooHot);
    });
  } else {
    await insertStatement(context.db).execute(row);
  }
};

export const addEntry = (
  context: SiteContext,
  windrowId: string,
  content: LogContent,
): Promise<Saved<LogEntry>> => {
  const {site, user} = context;
  return saveOnce<LogEntry>(context, {
    table: logEntries,
    request: {...content, windrowId},
    save: async fingerprint => {
      await writeEntry(context, windrowId, content, fingerprint);
      return {
        ...content,
        windrowId,
        userId: user.id,
        userName: user.name,
        struck: null,
      };
    },
    load: () => getEntry(context, content.id),
    nameOf: entry =>
      `the ${entry.kind} entry of ${atSite(site.timeZone, timeOf(entry), 'd MMM yyyy, HH:mm')}`,
  });
};
