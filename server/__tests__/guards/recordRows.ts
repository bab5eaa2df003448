import {
  declarationRequest,
  deliveryRequest,
  intakeRequest,
  reading,
  readingSetRequest,
  turnRequest,
  waterRequest,
  windrowRequest,
} from '../support/requests';

const reason = () => ({reason: 'Typing error'});

const intake = ids =>
  intakeRequest({
    supplierId: ids.supplier,
    materialTypeId: ids.materialType,
    densityTPerM3: 0.4,
    plate: 'B-TW 123',
  });

const fullReading = () => reading({o2Pct: 8, ch4Pct: 0.3, probeId: 'P-07'});

/** The routes from intake to delivery. See routeTable.ts. */
export const recordRows = [
  {route: 'POST /intakes', role: 'operator', body: intake, creates: 'lot'},
  {
    route: 'POST /intakes',
    role: 'operator',
    body: ids => ({...intake(ids), unit: 'm3', volumeM3: 20}),
    creates: 'lot',
  },
  {route: 'GET /intakes/hints', role: 'operator', query: ['plate']},
  {
    route: 'POST /intakes/:lotId/correct',
    role: 'admin',
    params: ['lot'],
    body: ids => ({...intake(ids), ...reason()}),
    creates: 'document',
  },
  {route: 'GET /lots', role: 'operator', lists: 'lot'},
  {route: 'GET /lots/:id', role: 'operator', params: ['lot']},

  {route: 'GET /overview', role: 'operator', lists: 'place'},
  {route: 'GET /overview/logs', role: 'operator', lists: 'windrow'},
  {
    route: 'POST /windrows',
    role: 'operator',
    body: ids =>
      windrowRequest({
        placeId: ids.emptyPlace,
        lines: [{rawLotId: ids.lot, qty: 0.1, unit: 't'}],
        volumeM3: 1,
      }),
    creates: 'windrow',
    usesUp: ['emptyPlace'],
  },
  {route: 'GET /windrows/:id', role: 'operator', params: ['windrow']},
  {
    route: 'POST /windrows/:id/stage',
    role: 'operator',
    params: ['windrow'],
    body: () => ({stage: 'rotting', volumeM3: 8}),
  },
  {
    route: 'POST /windrows/:id/close',
    role: 'operator',
    params: ['newWindrow'],
    body: ids => ({qtyT: 3, batchId: ids.draftBatch}),
    usesUp: ['newWindrow'],
    answers: 201,
  },
  {
    route: 'POST /windrows/:id/undo',
    role: 'admin',
    params: ['newWindrow'],
    usesUp: ['newWindrow'],
    answers: 204,
  },

  {
    route: 'POST /windrows/:id/readings',
    role: 'operator',
    params: ['windrow'],
    body: () => readingSetRequest({readings: [fullReading()]}),
    creates: 'entry',
  },
  {
    route: 'POST /windrows/:id/care',
    role: 'operator',
    params: ['windrow'],
    body: () => turnRequest({machine: 'Loader', note: 'Dry'}),
    creates: 'entry',
  },
  {
    route: 'POST /windrows/:id/care',
    role: 'operator',
    params: ['windrow'],
    body: () => waterRequest(),
    creates: 'entry',
  },
  {
    route: 'GET /windrows/:id/log',
    role: 'operator',
    params: ['windrow'],
    lists: 'entry',
  },
  {
    route: 'GET /windrows/:id/log.csv',
    role: 'operator',
    params: ['windrow'],
    query: ['decimal'],
  },
  {
    route: 'POST /windrows/:id/log/:entryId/strike',
    role: 'operator',
    params: ['windrow', 'entry'],
    body: reason,
    usesUp: ['entry'],
  },
  {route: 'GET /warnings', role: 'operator', lists: 'warning'},
  {
    route: 'POST /warnings/:id/acknowledge',
    role: 'operator',
    params: ['warning'],
  },

  {route: 'GET /batches', role: 'operator', query: ['status'], lists: 'batch'},
  {route: 'GET /batches/:id', role: 'operator', params: ['batch']},
  {
    route: 'PUT /batches/:id',
    role: 'quality',
    params: ['draftBatch'],
    body: () => declarationRequest(),
  },
  {
    route: 'POST /batches/:id/declare',
    role: 'quality',
    params: ['draftBatch'],
    body: () => declarationRequest(),
    usesUp: ['draftBatch'],
  },
  {route: 'GET /batches/:id/record', role: 'operator', params: ['batch']},
  {
    route: 'GET /batches/:id/deliveries',
    role: 'operator',
    params: ['batch'],
    lists: 'delivery',
  },
  {
    route: 'POST /deliveries',
    role: 'quality',
    body: ids =>
      deliveryRequest({
        batchId: ids.batch,
        customerId: ids.customer,
        qtyT: 0.1,
      }),
    creates: 'delivery',
  },
  {route: 'GET /deliveries/:id', role: 'operator', params: ['delivery']},

  {
    route: 'GET /documents',
    role: 'operator',
    query: ['type', 'from', 'to', 'q'],
    lists: 'document',
  },
  {route: 'GET /documents/:id', role: 'operator', params: ['document']},
  {
    route: 'GET /documents/:id/file',
    role: 'operator',
    params: ['document'],
    query: ['original'],
  },
  {
    route: 'POST /documents/:id/void',
    role: 'admin',
    params: ['document'],
    body: reason,
    usesUp: ['document'],
  },
];
