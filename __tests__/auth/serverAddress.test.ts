import {serverAddressField} from '../../src/utils/serverAddress';

const inRelease = serverAddressField(false);
const inDevelopment = serverAddressField(true);

const problemWith = typed =>
  inRelease.safeParse(typed).error?.issues[0].message;

it.each([
  ['yard.example.com', 'https://yard.example.com'],
  ['  HTTPS://Yard.Example.com/ ', 'https://yard.example.com'],
  ['yard.example.com:443', 'https://yard.example.com'],
  ['yard.example.com:8443', 'https://yard.example.com:8443'],
  ['example.com/Turnwell//', 'https://example.com/Turnwell'],
  ['[2001:DB8::1]:8443', 'https://[2001:db8::1]:8443'],
])('spells "%s" as %s', (typed, url) => {
  expect(inRelease.parse(typed)).toBe(url);
});

it.each([
  '',
  'https://',
  'north yard',
  'name@example.com',
  'ftp://example.com',
  'example.com:port',
  'example.com/?site=1',
])('refuses "%s" and shows an example', typed => {
  expect(problemWith(typed)).toMatch(/such as turnwell.example.com/);
});

it('refuses plain http in a release, in any letter case', () => {
  expect(problemWith('HTTP://example.com')).toMatch(/must start with https/);
});

it('takes plain http in development', () => {
  expect(inDevelopment.parse('http://localhost:4100')).toBe(
    'http://localhost:4100',
  );
});

it('assumes https in development too', () => {
  expect(inDevelopment.parse('example.com')).toBe('https://example.com');
});
