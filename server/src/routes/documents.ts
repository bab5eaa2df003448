import {documentQuerySchema, fileQuerySchema} from '../../../domain/documents';
import {reasonSchema} from '../../../domain/fields';
import {
  getDocumentDetail,
  getDocumentFile,
  listDocuments,
} from '../services/documents/archive';
import {voidDocument} from '../services/documents/voiding';
import {bodyOf, idIn, queryOf, type Routes, sendFile} from './exchange';

export const documentRoutes: Routes = (router, gate) => {
  router.get('/documents', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    const query = queryOf(request, documentQuerySchema);
    response.json(await listDocuments(context, query));
  });

  router.get('/documents/:id', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    response.json(await getDocumentDetail(context, idIn(request)));
  });

  router.get('/documents/:id/file', async (request, response) => {
    const context = await gate.permitted(request, 'readRecords');
    const version = queryOf(request, fileQuerySchema);
    sendFile(response, await getDocumentFile(context, idIn(request), version));
  });

  router.post('/documents/:id/void', async (request, response) => {
    const context = await gate.permitted(request, 'voidDocument');
    const {reason} = bodyOf(request, reasonSchema);
    response.json(await voidDocument(context, idIn(request), reason));
  });
};
