import {createApp} from './app';
import {createLog} from './logs';
import {smtpMailer} from './mail/mailer';
import {runProgram, stopRequested} from './runProgram';
import {readSettings, serverSettings} from './settings';
import {startServer} from './startServer';

runProgram(async () => {
  const settings = readSettings(serverSettings, process.env);
  const log = createLog();
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    createHandler: resources => createApp(resources, settings.TRUST_PROXY),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    now: () => new Date(),
    log,
  });
  const stopping = stopRequested();
  log.info({url: server.url}, 'Listening');

  await stopping;
  log.info('Stopping');
  await server.stop();
  log.info('Stopped');
});
