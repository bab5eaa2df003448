import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

const projectRoot = path.join(__dirname, '../../..');

// Whatever the developer's shell has set, a program gets only the test's settings.
const unset = {
  DATABASE_URL: undefined,
  SMTP_URL: undefined,
  MAIL_FROM: undefined,
  HOST: undefined,
  PORT: undefined,
  TRUST_PROXY: undefined,
};

export const entry = (file, ...words) => [
  process.execPath,
  '--import=tsx',
  `server/src/${file}.ts`,
  ...words,
];

export const npmRun = (script, ...words) => [
  'npm',
  'run',
  '--silent',
  '--no-update-notifier',
  script,
  '--',
  ...words,
];

/** `ended` gives `{exitCode, stdout, stderr}`. */
export const startProgram = ([command, ...words], settings) => {
  const child = spawn(command, words, {
    cwd: projectRoot,
    env: {...process.env, ...unset, ...settings},
  });
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', text => (output.stdout += text));
  child.stderr.on('data', text => (output.stderr += text));
  const ended = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    ...output,
  }));
  return {child, ended};
};

export const runToEnd = (commandLine, settings) =>
  startProgram(commandLine, settings).ended;
