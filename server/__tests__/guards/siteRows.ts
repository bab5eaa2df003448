import {randomUUID} from 'node:crypto';
import {anEmail, password} from '../support/builders';
import {invitationRequest} from '../support/visits';

const aName = () => randomUUID().slice(0, 8);

const withNewId = fields => () => ({id: randomUUID(), ...fields()});

const site = () => ({
  name: aName(),
  addressText: 'Mill Lane 1',
  timeZone: 'Europe/Berlin',
  overheatC: 75,
});

const contact = () => ({
  name: aName(),
  addressText: 'Mill Lane 2',
  contactText: 'Gate 2',
});

const material = () => ({
  name: aName(),
  wasteKey: '200201',
  densityTPerM3: 0.4,
});

/** The routes for people, settings and the site's lists. See routeTable.ts. */
export const siteRows = [
  {route: 'GET /health', role: 'anyone'},
  {
    route: 'POST /auth/login',
    role: 'anyone',
    body: () => ({email: anEmail(), password}),
  },
  {route: 'POST /auth/reset', role: 'anyone', body: () => ({email: anEmail()})},
  {
    route: 'POST /auth/password',
    role: 'anyone',
    body: () => ({code: 'AAAA-AAAA-AAAA', password, name: aName()}),
  },
  {route: 'POST /auth/logout', role: 'operator', signsOut: true, answers: 204},
  {route: 'GET /me', role: 'operator'},

  // A yard has its site already.
  {route: 'POST /site', role: 'admin', body: site, answers: 409},
  {
    route: 'PATCH /site',
    role: 'admin',
    body: () => ({
      ...site(),
      hygieneProfile: {kind: 'own', tempC: 60, days: 7, turns: 1},
    }),
  },

  {route: 'GET /users', role: 'admin', lists: 'invitedUser'},
  {
    route: 'POST /users',
    role: 'admin',
    body: () => invitationRequest(),
    creates: 'invitedUser',
  },
  {
    route: 'PATCH /users/:id',
    role: 'admin',
    params: ['invitedUser'],
    body: () => ({role: 'quality', active: true}),
  },
  {route: 'POST /users/:id/invitation', role: 'admin', params: ['invitedUser']},

  {route: 'GET /places', role: 'operator', lists: 'place'},
  {
    route: 'POST /places',
    role: 'admin',
    body: () => ({id: randomUUID(), name: aName()}),
    creates: 'place',
  },
  {
    route: 'PUT /places/order',
    role: 'admin',
    body: ids => ({ids: [ids.emptyPlace, ids.place]}),
    answers: 204,
  },
  {
    route: 'PATCH /places/:id',
    role: 'admin',
    params: ['place'],
    body: () => ({name: aName(), archived: false}),
  },

  {route: 'GET /suppliers', role: 'operator', lists: 'supplier'},
  {
    route: 'POST /suppliers',
    role: 'operator',
    body: withNewId(contact),
    creates: 'supplier',
  },
  {
    route: 'PATCH /suppliers/:id',
    role: 'admin',
    params: ['supplier'],
    body: contact,
  },

  {route: 'GET /customers', role: 'operator', lists: 'customer'},
  {
    route: 'POST /customers',
    role: 'quality',
    body: withNewId(contact),
    creates: 'customer',
  },
  {
    route: 'PATCH /customers/:id',
    role: 'admin',
    params: ['customer'],
    body: contact,
  },

  {route: 'GET /material-types', role: 'operator', lists: 'materialType'},
  {
    route: 'POST /material-types',
    role: 'admin',
    body: withNewId(material),
    creates: 'materialType',
  },
  {
    route: 'PATCH /material-types/:id',
    role: 'admin',
    params: ['materialType'],
    body: () => ({...material(), archived: false}),
  },
];
