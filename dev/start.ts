import {fork} from 'node:child_process';
import {runProgram, stopRequested} from '../server/src/runProgram';
import {createDevDatabaseIfMissing, devDatabaseUrl} from './database';
import {startPreview} from './preview/startPreview';
import {startStandInServer} from './standInServer';
import {testLogins, testPassword} from './testLogins';

const host = process.env.HOST ?? '127.0.0.1';
const port = Number(process.env.PORT ?? 3000);
const metroPort = process.env.RCT_METRO_PORT ?? '8081';

const startMetro = () => {
  const metro = fork(
    require.resolve('react-native/cli.js'),
    ['start', '--host', host, '--port', metroPort, '--no-interactive'],
    {execArgv: [], stdio: ['ignore', 'ignore', 'inherit', 'ipc']},
  );
  process.on('exit', () => metro.kill());
};

runProgram(async () => {
  await createDevDatabaseIfMissing();
  console.log('Starting Turnwell. The first start also makes the sample site.');
  const server = await startStandInServer({
    databaseUrl: devDatabaseUrl,
    host,
    port,
  });
  const stopping = stopRequested();
  startMetro();
  const preview = await startPreview({serverUrl: server.url});

  console.log(`
  Browser preview  ${preview.url}
  Server           ${server.url}
  Metro            http://${host}:${metroPort}

  Test logins, all with the password ${testPassword}:
${Object.values(testLogins)
  .map(({email, name}) => `    ${email.padEnd(24)}${name}`)
  .join('\n')}

  Ctrl-C stops all three.`);

  await stopping;
  await Promise.all([preview.stop(), server.stop()]);
  process.exit();
});
