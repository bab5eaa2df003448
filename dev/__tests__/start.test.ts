import {once} from 'node:events';
import {createServer} from 'node:net';
import {startChromium} from '../chromium';
import {createScratchDatabase} from '../database';
import {npmRun, runToEnd, startProgram} from '../programs';
import {testLogins, testPassword} from '../testLogins';

// The first start seeds the sample site and bundles the preview's libraries.
jest.setTimeout(180_000);

const aFreePort = async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const {port} = holder.address();
  await once(holder.close(), 'close');
  return String(port);
};

const startDev = async database => {
  const program = startProgram(npmRun('dev'), {
    DATABASE_URL: database.url,
    PORT: '0',
    RCT_METRO_PORT: await aFreePort(),
    NODE_ENV: undefined,
  });
  const printedUrl = async label =>
    /http\S+/.exec(await program.nextLineWith(label))[0];
  const [preview, server, metro] = await Promise.all(
    ['Browser preview ', 'Server ', 'Metro '].map(printedUrl),
  );
  return {
    urls: {preview, server, metro},
    stop: () => program.endWith('SIGINT'),
  };
};

let database;

beforeAll(async () => {
  database = await createScratchDatabase();
});

afterAll(() => database.drop());

describe('while npm run dev is running', () => {
  let dev;
  let browser;

  beforeAll(async () => {
    dev = await startDev(database);
    browser = await startChromium();
  });

  afterAll(() => Promise.all([browser?.close(), dev?.stop()]));

  const aSignedInPage = async () => {
    const page = await browser.newPage();
    page.setDefaultTimeout(120_000);
    await page.goto(dev.urls.preview);
    await page.getByLabel('E-mail').fill(testLogins.operator.email);
    await page.getByLabel('Password', {exact: true}).fill(testPassword);
    await page.getByRole('button', {name: 'Sign in'}).click();
    return page;
  };

  it('shows the sample site to a test login', async () => {
    const page = await aSignedInPage();

    expect(await page.getByText('measured today').innerText()).toBe(
      '0 of 14 measured today',
    );
  });

  it('draws a slip’s PDF in the preview', async () => {
    const page = await aSignedInPage();

    await page.getByLabel('More').click();
    await page.getByText('Documents').click();
    await page.getByText(/^IN-/).first().click();

    expect(await page.locator('canvas').getAttribute('width')).toBe('1190');
  });

  it('has Metro running', async () => {
    const reply = await fetch(`${dev.urls.metro}/status`);

    expect(await reply.text()).toBe('packager-status:running');
  });
});

it('stops the preview, the server and Metro on Ctrl-C', async () => {
  const dev = await startDev(database);

  await dev.stop();

  const tries = await Promise.allSettled(
    Object.values(dev.urls).map(url => fetch(url)),
  );
  expect(tries.map(({status}) => status)).toEqual([
    'rejected',
    'rejected',
    'rejected',
  ]);
});

it('says in one line which database it could not reach', async () => {
  const port = await aFreePort();

  const {stderr} = await runToEnd(npmRun('dev'), {
    DATABASE_URL: `postgres://nobody@127.0.0.1:${port}/turnwell`,
  });

  expect(stderr).toMatch(
    new RegExp(`^.*127.0.0.1:${port}.*Set DATABASE_URL.*\n$`),
  );
});
