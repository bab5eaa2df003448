import {
  batchDraftSchema,
  batchQuerySchema,
  declarationSchema,
} from '../../../domain/batches';
import {getBatch, listBatches} from '../services/compostStore/batches';
import {getBatchRecord} from '../services/compostStore/batchRecord';
import {declareBatch, saveDraft} from '../services/compostStore/drafts';
import {bodyOf, idIn, queryOf, type Routes, sendFile} from './exchange';

export const batchRoutes: Routes = (router, gate) => {
  router.get('/batches', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    const query = queryOf(request, batchQuerySchema);
    response.json(await listBatches(context, query));
  });

  router.get('/batches/:id', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    response.json(await getBatch(context, idIn(request)));
  });

  router.put('/batches/:id', async (request, response) => {
    const context = await gate.permitted(request, 'editBatch');
    const draft = bodyOf(request, batchDraftSchema);
    response.json(await saveDraft(context, idIn(request), draft));
  });

  router.post('/batches/:id/declare', async (request, response) => {
    const context = await gate.permitted(request, 'editBatch');
    const declaration = bodyOf(request, declarationSchema);
    response.json(await declareBatch(context, idIn(request), declaration));
  });

  router.get('/batches/:id/record', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    sendFile(response, await getBatchRecord(context, idIn(request)));
  });
};
