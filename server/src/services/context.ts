import type {Logger} from 'pino';
import type {Day} from '../../../domain/fields';
import type {User} from '../../../domain/people';
import type {Site} from '../../../domain/site';
import type {Database} from '../db/connection';
import type {Mailer} from '../mail/mailer';
import {dayAtSite} from '../siteTime';

export type Store = Database & {now: () => Date};

/** What an entry point hands to the server. */
export type Resources = Store & {mailer: Mailer; log: Logger};

/** One user's request on their own site. */
export type SiteContext = Resources & {user: User; site: Site};

export const todayAtSite = ({
  site,
  now,
}: Pick<SiteContext, 'site' | 'now'>): Day => dayAtSite(site.timeZone, now());
