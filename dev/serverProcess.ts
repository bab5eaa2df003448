import {scripts} from '../package.json';
import {codeIn} from './mailbox';
import {startMailServer} from './mailServer';
import {
  type CommandLine,
  entry,
  runToEnd,
  type Settings,
  startProgram,
} from './programs';

type Options = {commandLine?: CommandLine; settings?: Settings};

/** The production entry as a child process, with a mail server of its own. End it with `stop` or `kill`. */
export const startServerProcess = async (
  databaseUrl: string,
  {commandLine = ['sh', '-c', scripts.server], settings}: Options = {},
) => {
  const mail = await startMailServer();
  const program = startProgram(commandLine, {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
    MAIL_FROM: 'turnwell@example.com',
    PORT: '0',
    ...settings,
  });
  const ended = program.ended.finally(mail.stop);

  const untilLogged = async (message: string) =>
    JSON.parse(await program.nextLineWith(`"msg":"${message}"`));

  const inviteAdmin = async (email: string) => {
    const {stdout} = await runToEnd(
      entry('server/src/commands/inviteAdmin.ts', email),
      {DATABASE_URL: databaseUrl},
    );
    return codeIn(stdout);
  };

  const {url}: {url: string} = await untilLogged('Listening');
  return {
    url,
    pid: program.pid,
    untilLogged,
    takeCode: mail.mailbox.takeCode,
    inviteAdmin,
    stop: () => program.endWith('SIGTERM').then(() => ended),
    kill: () => program.endWith('SIGKILL').then(() => ended),
  };
};
