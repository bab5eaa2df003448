import {
  materialTypeChangeSchema,
  newMaterialTypeSchema,
} from '../../../domain/materialTypes';
import {
  addMaterialType,
  changeMaterialType,
  listMaterialTypes,
} from '../services/site/materialTypes';
import {bodyOf, idIn, pageAskedFor, type Routes, sendSaved} from './exchange';

export const materialTypeRoutes: Routes = (router, gate) => {
  router.get('/material-types', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    response.json(await listMaterialTypes(context, pageAskedFor(request)));
  });

  router.post('/material-types', async (request, response) => {
    const context = await gate.permitted(request, 'manageSite');
    const material = bodyOf(request, newMaterialTypeSchema);
    sendSaved(response, await addMaterialType(context, material));
  });

  router.patch('/material-types/:id', async (request, response) => {
    const context = await gate.permitted(request, 'manageSite');
    const change = bodyOf(request, materialTypeChangeSchema);
    response.json(await changeMaterialType(context, idIn(request), change));
  });
};
