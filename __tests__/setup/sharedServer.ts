// The real server for all screen tests, as a process of its own. Two extra
// routes stand in for the operator's shell and for people's inboxes.
import express from 'express';
import {createScratchDatabase} from '../../dev/database';
import {createMailbox} from '../../dev/mailbox';
import {createApp} from '../../server/src/app';
import {createLog} from '../../server/src/logs';
import {runProgram} from '../../server/src/runProgram';
import {inviteAdmin} from '../../server/src/services/accounts/invitations';
import {startServer} from '../../server/src/startServer';

const mailbox = createMailbox();

const withTestRoutes = resources =>
  express()
    .post('/test/admins/:email', async (request, response) => {
      response.json(await inviteAdmin(resources, request.params.email));
    })
    .post('/test/codes/:email', async (request, response) => {
      response.json(await mailbox.takeCode(request.params.email));
    })
    .use(createApp(resources));

runProgram(async () => {
  const database = await createScratchDatabase();
  const server = await startServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    createHandler: withTestRoutes,
    mailer: mailbox,
    now: () => new Date(),
    log: createLog().child({}, {level: 'error'}),
  });
  process.once('disconnect', async () => {
    await server.stop();
    await database.drop();
  });
  process.send(server.url);
});
