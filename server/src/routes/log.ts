import {reasonSchema} from '../../../domain/fields';
import {
  careSchema,
  csvQuerySchema,
  readingSetSchema,
} from '../../../domain/log';
import {addEntry} from '../services/log/adding';
import {listLog, listRecentLogs} from '../services/log/entries';
import {getLogCsv} from '../services/log/logCsv';
import {strikeEntry} from '../services/log/striking';
import {
  bodyOf,
  idIn,
  pageAskedFor,
  queryOf,
  type Routes,
  sendFile,
  sendSaved,
} from './exchange';

export const logRoutes: Routes = (router, gate) => {
  router.post('/windrows/:id/readings', async (request, response) => {
    const context = await gate.permitted(request, 'workWindrows');
    const set = bodyOf(request, readingSetSchema);
    sendSaved(
      response,
      await addEntry(context, idIn(request), {...set, kind: 'reading'}),
    );
  });

  router.post('/windrows/:id/care', async (request, response) => {
    const context = await gate.permitted(request, 'workWindrows');
    const care = bodyOf(request, careSchema);
    sendSaved(response, await addEntry(context, idIn(request), care));
  });

  router.get('/windrows/:id/log', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    response.json(await listLog(context, idIn(request), pageAskedFor(request)));
  });

  router.get('/windrows/:id/log.csv', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    const {decimal} = queryOf(request, csvQuerySchema);
    sendFile(response, await getLogCsv(context, idIn(request), decimal));
  });

  router.post(
    '/windrows/:id/log/:entryId/strike',
    async (request, response) => {
      const context = await gate.permitted(request, 'workWindrows');
      const {reason} = bodyOf(request, reasonSchema);
      const ids = {windrowId: idIn(request), entryId: idIn(request, 'entryId')};
      response.json(await strikeEntry(context, ids, reason));
    },
  );

  router.get('/overview/logs', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    response.json(await listRecentLogs(context, pageAskedFor(request)));
  });
};
