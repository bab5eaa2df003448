import {createInterface} from 'node:readline';
import {codeIn} from '../../../dev/mailbox';
import {startMailServer} from './mailServer';
import {entry, runToEnd, startProgram} from './programs';

/** Waits for the next log entry with this message. */
const nextLogEntry = ({child, ended}, message) =>
  new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes(`"msg":"${message}"`)) {
        resolve(JSON.parse(line));
      }
    });
    ended.then(({stderr}) => reject(new Error(`The server ended: ${stderr}`)));
  });

/**
 * The production entry as a child process, with a mail server of its own. The
 * builders take it like `serverForTests()`. End it with `stop` or `kill`.
 */
export const startServerProcess = async (
  databaseUrl,
  {commandLine = entry('main'), settings} = {},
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

  const endWith = signal => {
    program.child.kill(signal);
    return ended;
  };

  const inviteAdmin = async email => {
    const {stdout} = await runToEnd(entry('commands/inviteAdmin', email), {
      DATABASE_URL: databaseUrl,
    });
    return codeIn(stdout);
  };

  const {url} = await nextLogEntry(program, 'Listening');
  return {
    url,
    untilLogged: message => nextLogEntry(program, message),
    takeCode: mail.mailbox.takeCode,
    inviteAdmin,
    stop: () => endWith('SIGTERM'),
    kill: () => endWith('SIGKILL'),
  };
};
