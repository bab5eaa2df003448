import {eq} from 'drizzle-orm';
import {type LogEntry, mayStrike} from '../../../../domain/log';
import {logEntries} from '../../db/schema/log';
import {transact} from '../../db/transact';
import {refusal} from '../../refusals';
import type {SiteContext} from '../context';
import {lockWindrow} from '../windrows/windrowRows';
import {getEntry} from './entries';

/** Sending the same reason again is a repeat, and changes nothing. */
export const strikeEntry = (
  context: SiteContext,
  {windrowId, entryId}: {windrowId: string; entryId: string},
  reason: string,
): Promise<LogEntry> =>
  transact(context, async tx => {
    const windrow = await lockWindrow(tx, windrowId);
    const entry = await getEntry(tx, entryId);
    if (entry.windrowId !== windrowId) {
      throw refusal.notFound('log entry');
    }
    if (!mayStrike(tx.user, entry)) {
      throw refusal.notAllowed();
    }
    if (entry.struck?.reason === reason) {
      return entry;
    }
    if (entry.struck) {
      throw refusal.alreadyStruck();
    }
    if (windrow.frozenHygiene) {
      throw refusal.logLocked();
    }
    await tx.db
      .update(logEntries)
      .set({
        struckAt: tx.now().toISOString(),
        struckBy: tx.user.id,
        strikeReason: reason,
      })
      .where(eq(logEntries.id, entryId));
    return getEntry(tx, entryId);
  });
