import {
  correctionSchema,
  intakeSchema,
  plateQuerySchema,
} from '../../../domain/intakes';
import {correctIntake, recordIntake} from '../services/rawStore/intakes';
import {getIntakeHints, listLotsInStock} from '../services/rawStore/lots';
import {traceLot} from '../services/rawStore/lotTrace';
import {
  bodyOf,
  idIn,
  pageAskedFor,
  queryOf,
  type Routes,
  sendSaved,
} from './exchange';

export const rawStoreRoutes: Routes = (router, gate) => {
  router.post('/intakes', async (request, response) => {
    const context = await gate.permitted(request, 'recordIntake');
    const intake = bodyOf(request, intakeSchema);
    sendSaved(response, await recordIntake(context, intake));
  });

  router.get('/intakes/hints', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    const {plate} = queryOf(request, plateQuerySchema);
    response.json(await getIntakeHints(context, plate));
  });

  router.post('/intakes/:lotId/correct', async (request, response) => {
    const context = await gate.permitted(request, 'voidDocument');
    const correction = bodyOf(request, correctionSchema);
    const lotId = idIn(request, 'lotId');
    sendSaved(response, await correctIntake(context, lotId, correction));
  });

  router.get('/lots', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    response.json(await listLotsInStock(context, pageAskedFor(request)));
  });

  router.get('/lots/:id', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    response.json(await traceLot(context, idIn(request)));
  });
};
