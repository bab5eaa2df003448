import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

export type CommandLine = [command: string, ...words: string[]];

export type Settings = Record<string, string | undefined>;

const projectRoot = path.join(__dirname, '..');

// Whatever the developer's shell has set, a program gets only the settings given.
const unset: Settings = {
  DATABASE_URL: undefined,
  SMTP_URL: undefined,
  MAIL_FROM: undefined,
  HOST: undefined,
  PORT: undefined,
  TRUST_PROXY: undefined,
};

export const entry = (file: string, ...words: string[]): CommandLine => [
  process.execPath,
  '--import=tsx',
  file,
  ...words,
];

export const npmRun = (script: string, ...words: string[]): CommandLine => [
  'npm',
  'run',
  '--silent',
  '--no-update-notifier',
  script,
  '--',
  ...words,
];

export const startProgram = (
  [command, ...words]: CommandLine,
  settings: Settings,
) => {
  const child = spawn(command, words, {
    cwd: projectRoot,
    env: {...process.env, ...unset, ...settings},
  });
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', text => (output.stdout += text));
  child.stderr.on('data', text => (output.stderr += text));
  const ended = once(child, 'close').then(() => ({
    exitCode: child.exitCode,
    ...output,
  }));

  const nextLineWith = (text: string) =>
    new Promise<string>((resolve, reject) => {
      createInterface(child.stdout).on('line', line => {
        if (line.includes(text)) {
          resolve(line);
        }
      });
      ended.then(({stderr}) =>
        reject(new Error(`The program ended: ${stderr}`)),
      );
    });

  const endWith = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };

  return {pid: child.pid, ended, nextLineWith, endWith};
};

export const runToEnd = (commandLine: CommandLine, settings: Settings) =>
  startProgram(commandLine, settings).ended;
