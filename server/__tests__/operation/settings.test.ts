import {entry, runToEnd} from '../../../dev/programs';
import {readSettings, serverSettings} from '../../src/settings';

const read = values =>
  readSettings(serverSettings, {
    DATABASE_URL: 'postgres://turnwell:secret@db.example.com/turnwell',
    SMTP_URL: 'smtps://turnwell:secret@mail.example.com',
    MAIL_FROM: 'Turnwell <turnwell@example.com>',
    ...values,
  });

const defaults = {HOST: '127.0.0.1', PORT: 3000, TRUST_PROXY: 'loopback'};

describe('the settings', () => {
  it('default to loopback, behind a proxy on the same machine', () => {
    expect(read()).toMatchObject(defaults);
  });

  it('take an empty value as one that is not set', () => {
    expect(read({HOST: '', PORT: ' ', TRUST_PROXY: ''})).toMatchObject(
      defaults,
    );
  });

  it.each([
    ['DATABASE_URL', 'postgres:///turnwell?host=/var/run/postgresql'],
    ['TRUST_PROXY', 'loopback, 192.0.2.7,198.51.100.0/24, 2001:db8::/32'],
  ])('take %s=%s', (name, value) => {
    expect(read({[name]: value})[name]).toBe(value);
  });

  it.each([
    ['DATABASE_URL', 'db.example.com', 'must look like postgres://'],
    [
      'DATABASE_URL',
      'postgres://me:se#cret@db.example.com/x',
      'is not a valid URL',
    ],
    ['SMTP_URL', 'mail.example.com', 'must look like smtps://'],
    ['SMTP_URL', 'smtps://me:se/cret@mail.example.com', 'is not a valid URL'],
    ['MAIL_FROM', 'Turnwell', 'must look like'],
    ['PORT', 'http', 'must be a port number'],
    ['PORT', '70000', 'must be a port number'],
    ['TRUST_PROXY', 'true', 'must list the proxies'],
    ['TRUST_PROXY', '1', 'must list the proxies'],
  ])('refuse %s=%s by name', (name, value, problem) => {
    expect(() => read({[name]: value})).toThrow(`${name}: ${problem}`);
  });
});

it('does not start without settings, and names each that is missing', async () => {
  const {exitCode, stderr} = await runToEnd(entry('server/src/main.ts'));

  expect(exitCode).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    expect.stringMatching(/^DATABASE_URL: is missing/),
    expect.stringMatching(/^SMTP_URL: is missing/),
    expect.stringMatching(/^MAIL_FROM: is missing/),
  ]);
});
