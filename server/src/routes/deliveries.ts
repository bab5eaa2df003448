import {newDeliverySchema} from '../../../domain/deliveries';
import {getDelivery, listDeliveries} from '../services/compostStore/deliveries';
import {issueDelivery} from '../services/compostStore/delivering';
import {bodyOf, idIn, pageAskedFor, type Routes, sendSaved} from './exchange';

export const deliveryRoutes: Routes = (router, gate) => {
  router.post('/deliveries', async (request, response) => {
    const context = await gate.permitted(request, 'issueDelivery');
    const delivery = bodyOf(request, newDeliverySchema);
    sendSaved(response, await issueDelivery(context, delivery));
  });

  router.get('/deliveries/:id', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    response.json(await getDelivery(context, idIn(request)));
  });

  router.get('/batches/:id/deliveries', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    const page = pageAskedFor(request);
    response.json(await listDeliveries(context, idIn(request), page));
  });
};
