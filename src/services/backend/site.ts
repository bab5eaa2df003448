import type {NewSite, Site, SiteChange} from '../../../domain/site';
import type {Client} from './client';

export const siteCalls = (client: Client) => ({
  setUp: (site: NewSite) => client.post<Site>('/site', site),
  change: (change: SiteChange) => client.patch<Site>('/site', change),
});
