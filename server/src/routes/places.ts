import {
  newPlaceSchema,
  placeChangeSchema,
  placeOrderSchema,
} from '../../../domain/places';
import {
  addPlace,
  changePlace,
  listPlaces,
  orderPlaces,
} from '../services/site/places';
import {bodyOf, idIn, pageAskedFor, type Routes, sendSaved} from './exchange';

export const placeRoutes: Routes = (router, gate) => {
  router.get('/places', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    const page = pageAskedFor(request);
    response.json(await listPlaces(context, page, {withArchived: true}));
  });

  router.post('/places', async (request, response) => {
    const context = await gate.permitted(request, 'manageSite');
    const place = bodyOf(request, newPlaceSchema);
    sendSaved(response, await addPlace(context, place));
  });

  router.put('/places/order', async (request, response) => {
    const context = await gate.permitted(request, 'manageSite');
    const {ids} = bodyOf(request, placeOrderSchema);
    await orderPlaces(context, ids);
    response.status(204).end();
  });

  router.patch('/places/:id', async (request, response) => {
    const context = await gate.permitted(request, 'manageSite');
    const change = bodyOf(request, placeChangeSchema);
    response.json(await changePlace(context, idIn(request), change));
  });
};
