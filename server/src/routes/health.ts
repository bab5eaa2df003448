import {checkDatabase} from '../services/health';
import type {Routes} from './exchange';

export const healthRoutes: Routes = (router, gate) => {
  router.get('/health', async (request, response) => {
    await checkDatabase(gate.anyone(request));
    response.json({status: 'ok'});
  });
};
