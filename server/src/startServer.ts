import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Express} from 'express';
import {openDatabase} from './db/connection';
import {migrateDatabase} from './db/migrate';
import type {Resources} from './services/context';

export type ServerOptions = Pick<Resources, 'mailer' | 'log' | 'now'> & {
  databaseUrl: string;
  host: string;
  port: number;
  createHandler: (resources: Resources) => Express;
};

export type RunningServer = {
  url: string;
  resources: Resources;
  /** Answers the requests under way, then lets go of the port and the database. */
  stop: () => Promise<void>;
};

const stopDeadlineMs = 10_000;

// Longer than proxies keep an idle connection. Were the server to close it
// first, a request on its way would get a 502.
const keepAliveTimeout = 130_000;

export const startServer = async ({
  databaseUrl,
  host,
  port,
  createHandler,
  ...handedIn
}: ServerOptions): Promise<RunningServer> => {
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, error =>
    handedIn.log.warn({error}, 'A database connection was lost'),
  );
  const resources = {...database, ...handedIn};

  const server = createServer({keepAliveTimeout}, createHandler(resources));
  await once(server.listen(port, host), 'listening');

  const stop = async () => {
    // A busy keep-alive connection is only closed once it falls idle.
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(
      () => server.closeAllConnections(),
      stopDeadlineMs,
    );
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
    await database.pool.end();
  };

  const address = server.address() as AddressInfo;
  return {url: `http://${host}:${address.port}`, resources, stop};
};
