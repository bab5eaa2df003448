import {acknowledgeWarning, listOpenWarnings} from '../services/log/warnings';
import {idIn, pageAskedFor, type Routes} from './exchange';

export const warningRoutes: Routes = (router, gate) => {
  router.get('/warnings', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    response.json(await listOpenWarnings(context, pageAskedFor(request)));
  });

  router.post('/warnings/:id/acknowledge', async (request, response) => {
    const context = await gate.permitted(request, 'workWindrows');
    response.json(await acknowledgeWarning(context, idIn(request)));
  });
};
