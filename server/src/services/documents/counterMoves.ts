import {eq} from 'drizzle-orm';
import type {DocumentType} from '../../../../domain/documents';
import {documentNumber} from '../../../../domain/numbering';
import {sites, users} from '../../db/schema/accounts';
import {counterMoves} from '../../db/schema/documents';
import {transact} from '../../db/transact';
import {refusal} from '../../refusals';
import {type Store, todayAtSite} from '../context';
import {advanceCounter} from '../counters';
import {found} from '../siteRows';

type CounterMove = {
  /** Of any of the site's users: site names need not be unique. */
  email: string;
  type: DocumentType;
  next: number;
  reason: string;
};

/** Makes `next` this year's next number, and records the numbers skipped. */
export const moveCounter = (store: Store, move: CounterMove) =>
  transact(store, async ({db, now}) => {
    const {type, next, reason} = move;
    const rows = await db
      .select({site: sites})
      .from(users)
      .innerJoin(sites, eq(sites.id, users.siteId))
      .where(eq(users.email, move.email));
    const {site} = found(rows, 'user');
    const today = todayAtSite({site, now});
    const numberOf = (count: number) => documentNumber(type, today, count);

    const firstFree = await advanceCounter({db, site}, type, today);
    if (next <= firstFree) {
      throw refusal.counterBehind(numberOf(firstFree));
    }
    await advanceCounter({db, site}, type, today, next - 1 - firstFree);

    const skipped = {
      firstSkipped: numberOf(firstFree),
      lastSkipped: numberOf(next - 1),
    };
    await db
      .insert(counterMoves)
      .values({...skipped, siteId: site.id, at: now().toISOString(), reason});
    return {...skipped, siteName: site.name, nextNumber: numberOf(next)};
  });
