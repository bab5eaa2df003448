import {addMinutes} from 'date-fns/addMinutes';
import {type LogContent, type LogEntry, timeOf} from '../../../../domain/log';
import {overheatedReading} from '../../../../domain/overheating';
import {logEntries} from '../../db/schema/log';
import {transact} from '../../db/transact';
import {refusal} from '../../refusals';
import {timeLabel} from '../../siteTime';
import type {SiteContext} from '../context';
import {type Saved, saveOnce} from '../saveOnce';
import {getEntry} from './entries';
import {insertIfInTime, type NewEntry} from './inserting';
import {raiseWarning} from './warnings';

const clockToleranceMinutes = 10;

/** Gives the entry's windrow. */
const insertOrRefuse = async (context: SiteContext, entry: NewEntry) => {
  const field = entry.content.kind === 'reading' ? 'takenAt' : 'at';
  const latest = addMinutes(context.now(), clockToleranceMinutes);
  if (timeOf(entry.content) > latest.toISOString()) {
    throw refusal.aheadOfServer(field);
  }
  const windrow = await insertIfInTime(context, entry);
  if (windrow.timing === 'beforeBuild') {
    throw refusal.beforeBuild(windrow.builtAt, field);
  }
  if (windrow.timing === 'afterClosing') {
    throw refusal.afterClosing(windrow.name);
  }
  return windrow;
};

const writeEntry = async (context: SiteContext, entry: NewEntry) => {
  const {content} = entry;
  const tooHot =
    content.kind === 'reading' &&
    overheatedReading(content.readings, context.site.overheatC);
  if (!tooHot) {
    await insertOrRefuse(context, entry);
    return;
  }
  await transact(context, async tx => {
    const {closedAt} = await insertOrRefuse(tx, entry);
    if (!closedAt) {
      await raiseWarning(tx, content.id, tooHot);
    }
  });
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
      await writeEntry(context, {windrowId, content, fingerprint});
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
      `the ${entry.kind} entry of ${timeLabel(site.timeZone, timeOf(entry))}`,
  });
};
