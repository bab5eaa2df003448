import {randomUUID} from 'node:crypto';
import {callerAt, ok} from './caller';
import {
  correctionRequest,
  declarationRequest,
  deliveryRequest,
  intakeRequest,
  minutesAgo,
  reading,
  readingSetRequest,
  siteTimeZone,
  turnRequest,
  waterRequest,
  windrowRequest,
} from './requests';

// Each builder saves one record over HTTP, with whatever it needs, and gives the reply.

export const password = 'correct horse battery';

export const anEmail = () => `${randomUUID()}@example.com`;

const join = async (server, code, name) =>
  callerAt(
    server.url,
    await ok(
      callerAt(server.url).post('/auth/password', {code, password, name}),
    ),
  );

export const anAdminWithoutSite = async server =>
  join(server, await server.inviteAdmin(anEmail()), 'Test admin');

/** Sets up a new site and gives its admin. */
export const anAdmin = async (server, site) => {
  const admin = await anAdminWithoutSite(server);
  await ok(
    admin.post('/site', {name: 'Test site', timeZone: siteTimeZone, ...site}),
  );
  return admin;
};

export const aColleague = async (server, admin, role) => {
  const email = anEmail();
  await ok(admin.post('/users', {id: randomUUID(), email, role}));
  return join(server, await server.takeCode(email), `Test ${role}`);
};

const create = (caller, path, fields) =>
  ok(caller.post(path, {id: randomUUID(), ...fields}));

let placeCount = 0;

export const aPlace = (admin, fields) =>
  create(admin, '/places', {name: `Place ${++placeCount}`, ...fields});

export const aSupplier = (caller, fields) =>
  create(caller, '/suppliers', {name: 'Town gardens', ...fields});

export const aCustomer = (caller, fields) =>
  create(caller, '/customers', {name: 'Valley farm', ...fields});

export const aMaterialType = (admin, fields) =>
  create(admin, '/material-types', {
    name: 'Green waste',
    wasteKey: '200201',
    densityTPerM3: 0.4,
    ...fields,
  });

/** Gives `{lot, document}`. The lot holds 8 t. */
export const anIntake = async (caller, fields) => {
  const supplierId = fields?.supplierId ?? (await aSupplier(caller)).id;
  return ok(caller.post('/intakes', intakeRequest({...fields, supplierId})));
};

/** Built 30 days ago, from 5 t of a new lot. */
export const aWindrow = async (admin, fields) => {
  const placeId = fields?.placeId ?? (await aPlace(admin)).id;
  const lines = fields?.lines ?? [
    {rawLotId: (await anIntake(admin)).lot.id, qty: 5, unit: 't'},
  ];
  return ok(
    admin.post('/windrows', windrowRequest({...fields, placeId, lines})),
  );
};

export const aReadingSet = (caller, windrow, fields) =>
  ok(
    caller.post(`/windrows/${windrow.id}/readings`, readingSetRequest(fields)),
  );

export const aTurn = (caller, windrow, fields) =>
  ok(caller.post(`/windrows/${windrow.id}/care`, turnRequest(fields)));

export const aWatering = (caller, windrow, fields) =>
  ok(caller.post(`/windrows/${windrow.id}/care`, waterRequest(fields)));

export const aDraftBatch = async (
  admin,
  {windrow, qtyT = 20, batchId = randomUUID()} = {},
) => {
  const {id} = windrow ?? (await aWindrow(admin));
  return ok(admin.post(`/windrows/${id}/close`, {qtyT, batchId}));
};

export const declare = (caller, batch, fields) =>
  ok(caller.post(`/batches/${batch.id}/declare`, declarationRequest(fields)));

export const aDeclaredBatch = async (admin, closing) =>
  declare(admin, await aDraftBatch(admin, closing));

/** Gives `{delivery, batch, documents}`: 5 t of a batch of 20 t. */
export const aDelivery = async (admin, fields) => {
  const batchId = fields?.batchId ?? (await aDeclaredBatch(admin)).id;
  const customerId = fields?.customerId ?? (await aCustomer(admin)).id;
  return ok(
    admin.post(
      '/deliveries',
      deliveryRequest({...fields, batchId, customerId}),
    ),
  );
};

/** A set with one reading, in the middle. */
export const aTemperature = (caller, windrow, tempC, takenAt = minutesAgo(0)) =>
  aReadingSet(caller, windrow, {takenAt, readings: [reading({tempC})]});

export const strike = (caller, entry, reason = 'Wrong windrow') =>
  ok(
    caller.post(`/windrows/${entry.windrowId}/log/${entry.id}/strike`, {
      reason,
    }),
  );

export const voidDocument = (admin, document, reason = 'Entered twice') =>
  ok(admin.post(`/documents/${document.id}/void`, {reason}));

/** Gives `{lot, document}`. The lot now holds 9 t. */
export const aCorrection = (admin, lot, fields) =>
  ok(admin.post(`/intakes/${lot.id}/correct`, correctionRequest(lot, fields)));
