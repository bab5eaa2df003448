import express, {type Express} from 'express';
import helmet from 'helmet';
import {answerError, maxBodySize} from './answerError';
import {logRequests} from './logs';
import {refusal} from './refusals';
import {authRoutes} from './routes/auth';
import {batchRoutes} from './routes/batches';
import {contactRoutes} from './routes/contacts';
import {deliveryRoutes} from './routes/deliveries';
import {documentRoutes} from './routes/documents';
import {createGate} from './routes/gate';
import {healthRoutes} from './routes/health';
import {logRoutes} from './routes/log';
import {materialTypeRoutes} from './routes/materialTypes';
import {placeRoutes} from './routes/places';
import {rawStoreRoutes} from './routes/rawStore';
import {siteRoutes} from './routes/site';
import {userRoutes} from './routes/users';
import {warningRoutes} from './routes/warnings';
import {windrowRoutes} from './routes/windrows';
import type {Resources} from './services/context';

const allRoutes = [
  logRoutes,
  warningRoutes,
  windrowRoutes,
  rawStoreRoutes,
  batchRoutes,
  deliveryRoutes,
  documentRoutes,
  authRoutes,
  siteRoutes,
  userRoutes,
  placeRoutes,
  contactRoutes,
  materialTypeRoutes,
  healthRoutes,
];

/** Only the proxies at `trustedProxies` are believed about a caller's address. */
export const createApp = (
  resources: Resources,
  trustedProxies?: string,
): Express => {
  const app = express();
  app.set('trust proxy', trustedProxies ?? false);
  app.set('etag', false);

  app.use(logRequests(resources.log));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Android would keep replies on the phone, for the next user too.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({limit: maxBodySize}));

  const gate = createGate(resources);
  for (const addRoutes of allRoutes) {
    addRoutes(app.router, gate);
  }

  app.use(() => {
    throw refusal.notFound('address');
  });
  app.use(answerError);
  return app;
};
