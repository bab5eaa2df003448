import {createScratchDatabase} from '../../../dev/database';
import {createMailbox} from '../../../dev/mailbox';
import {createApp} from '../../src/app';
import {createLog} from '../../src/logs';
import {inviteAdmin} from '../../src/services/accounts/invitations';
import {startServer} from '../../src/startServer';

/** The real server on a database of its own, for the tests of one file. */
export const serverForTests = ({mailer, trustedProxies} = {}) => {
  const mailbox = createMailbox();
  const logLines = [];
  let fixedTime = null;
  let running;

  const server = {
    mailbox,
    logLines,
    takeCode: mailbox.takeCode,
    inviteAdmin: email => inviteAdmin(running.resources, email),
    /** Holds the server's clock at this instant until the test ends. */
    setClock: instant => {
      fixedTime = new Date(instant);
    },
  };

  beforeAll(async () => {
    server.database = await createScratchDatabase();
    running = await startServer({
      databaseUrl: server.database.url,
      host: '127.0.0.1',
      port: 0,
      createHandler: resources => createApp(resources, trustedProxies),
      mailer: mailer ?? mailbox,
      now: () => fixedTime ?? new Date(),
      log: createLog({write: line => logLines.push(line)}),
    });
    server.url = running.url;
    server.resources = running.resources;
  });

  afterEach(() => {
    fixedTime = null;
  });

  afterAll(async () => {
    await running?.stop();
    await server.database?.drop();
  });

  return server;
};
