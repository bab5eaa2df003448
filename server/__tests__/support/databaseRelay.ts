import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

/** A way to a test's database that can be cut, while PostgreSQL keeps running. */
export const startDatabaseRelay = async databaseUrl => {
  const {hostname, port} = new URL(databaseUrl);
  const clients = new Set();
  let isCut = false;

  const relay = createServer(client => {
    if (isCut) {
      client.destroy();
      return;
    }
    clients.add(client);
    const database = connect(Number(port || 5432), hostname);
    pipeline(client, database, client, () => clients.delete(client));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const cut = () => {
    isCut = true;
    clients.forEach(client => client.destroy());
  };

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    cut,
    mend: () => {
      isCut = false;
    },
    stop: async () => {
      cut();
      await once(relay.close(), 'close');
    },
  };
};
