import {newSiteSchema, siteChangeSchema} from '../../../domain/site';
import {changeSite, setUpSite} from '../services/site/sites';
import {bodyOf, type Routes} from './exchange';

export const siteRoutes: Routes = (router, gate) => {
  router.post('/site', async (request, response) => {
    const context = await gate.signedIn(request, 'manageSite');
    const settings = bodyOf(request, newSiteSchema);
    response
      .status(201)
      .json(await setUpSite(context, context.user.id, settings));
  });

  router.patch('/site', async (request, response) => {
    const context = await gate.permitted(request, 'manageSite');
    const change = bodyOf(request, siteChangeSchema);
    response.json(await changeSite(context, change));
  });
};
