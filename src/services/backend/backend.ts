import {authCalls} from './auth';
import {batchCalls} from './batches';
import {type ClientOptions, createClient} from './client';
import {contactCalls} from './contacts';
import {callsWithDocumentNews} from './documentNews';
import {logCalls} from './log';
import {materialTypeCalls} from './materialTypes';
import {placeCalls} from './places';
import {siteCalls} from './site';
import {userCalls} from './users';
import {warningCalls} from './warnings';
import {windrowCalls} from './windrows';

export const createBackend = (options: ClientOptions) => {
  const client = createClient(options);
  return {
    ping: () => client.get('/health'),
    auth: authCalls(client),
    site: siteCalls(client),
    users: userCalls(client),
    places: placeCalls(client),
    contacts: {
      supplier: contactCalls(client, 'supplier'),
      customer: contactCalls(client, 'customer'),
    },
    materialTypes: materialTypeCalls(client),
    windrows: windrowCalls(client),
    log: logCalls(client),
    warnings: warningCalls(client),
    batches: batchCalls(client),
    ...callsWithDocumentNews(client),
  };
};

export type Backend = ReturnType<typeof createBackend>;
