import {closingSchema} from '../../../domain/batches';
import {newWindrowSchema, stageChangeSchema} from '../../../domain/windrows';
import {buildWindrow, undoBuild} from '../services/windrows/building';
import {closeWindrow, setStage} from '../services/windrows/staging';
import {getOverview, getWindrow} from '../services/windrows/windrows';
import {bodyOf, idIn, pageAskedFor, type Routes, sendSaved} from './exchange';

export const windrowRoutes: Routes = (router, gate) => {
  router.get('/overview', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    response.json(await getOverview(context, pageAskedFor(request)));
  });

  router.post('/windrows', async (request, response) => {
    const context = await gate.permitted(request, 'workWindrows');
    const windrow = bodyOf(request, newWindrowSchema);
    sendSaved(response, await buildWindrow(context, windrow));
  });

  router.get('/windrows/:id', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    response.json(await getWindrow(context, idIn(request)));
  });

  router.post('/windrows/:id/stage', async (request, response) => {
    const context = await gate.permitted(request, 'workWindrows');
    const change = bodyOf(request, stageChangeSchema);
    response.json(await setStage(context, idIn(request), change));
  });

  router.post('/windrows/:id/close', async (request, response) => {
    const context = await gate.permitted(request, 'workWindrows');
    const closing = bodyOf(request, closingSchema);
    sendSaved(response, await closeWindrow(context, idIn(request), closing));
  });

  router.post('/windrows/:id/undo', async (request, response) => {
    const context = await gate.permitted(request, 'undoBuild');
    await undoBuild(context, idIn(request));
    response.status(204).end();
  });
};
