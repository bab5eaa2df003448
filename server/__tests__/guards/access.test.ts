import {randomUUID} from 'node:crypto';
import {createApp} from '../../src/app';
import {callerAt, ok} from '../support/caller';
import {storedRows} from '../support/storedRows';
import {serverForTests} from '../support/testServer';
import {signIn} from '../support/visits';
import {requestFor, routeTable, send, successOf} from './routeTable';
import {aYard, recordKinds} from './yard';

const server = serverForTests();
let yard, neighbour;
beforeAll(async () => {
  [yard, neighbour] = await Promise.all([aYard(server), aYard(server)]);
});

const ladder = ['operator', 'quality', 'admin'];

/** The reply, and the rows that the request wrote or deleted. */
const attempt = async (caller, request) => {
  const before = await storedRows(server);
  const {status, body} = await send(caller, request);
  const after = await storedRows(server);
  const changed = [...before, ...after].filter(
    row => !before.includes(row) || !after.includes(row),
  );
  return {status, body, changed};
};

const onAnotherPhone = async ({user}) =>
  callerAt(server.url, await ok(signIn(server, user.email)));

const refusedWith = status => ({status, changed: []});

const kindsNamedBy = row => {
  const markers = Object.fromEntries(
    recordKinds.map(kind => [kind, `<${kind}>`]),
  );
  const request = JSON.stringify(requestFor(row, markers));
  return recordKinds.filter(kind => request.includes(markers[kind]));
};

it('has a row in the table for every route', () => {
  const served = createApp(server.resources)
    .router.stack.flatMap(({route}) => route ?? [])
    .flatMap(({methods, path}) =>
      Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
    );

  expect(new Set(routeTable.map(row => row.route))).toEqual(new Set(served));
});

describe.each(routeTable.filter(row => row.role === 'anyone'))(
  '$route',
  row => {
    it('needs no token', async () => {
      const {body} = await send(
        callerAt(server.url),
        requestFor(row, yard.ids),
      );

      expect(body.code).not.toBe('notSignedIn');
    });
  },
);

describe.each(routeTable.filter(row => row.role !== 'anyone'))(
  '$route',
  row => {
    const rank = ladder.indexOf(row.role);
    const request = otherIds => requestFor(row, {...yard.ids, ...otherIds});

    it('refuses a caller without a token', async () => {
      const outcome = await attempt(callerAt(server.url), request());

      expect(outcome).toMatchObject(refusedWith(401));
    });

    for (const role of ladder.slice(0, rank)) {
      it(`refuses the role ${role}`, async () => {
        expect(await attempt(yard[role], request())).toMatchObject(
          refusedWith(403),
        );
      });
    }

    for (const kind of kindsNamedBy(row)) {
      it(`refuses another site’s ${kind}`, async () => {
        const outcome = await attempt(
          yard.admin,
          request({[kind]: neighbour.ids[kind]}),
        );

        expect(outcome).toMatchObject(refusedWith(404));
      });
    }

    if (kindsNamedBy(row).length > 1) {
      it('refuses a request in which every id is another site’s', async () => {
        expect(await attempt(neighbour.admin, request())).toMatchObject(
          refusedWith(404),
        );
      });
    }

    if (row.creates) {
      it(`refuses the id of another site’s ${row.creates} as its new id`, async () => {
        const clashing = request();
        clashing.body.id = neighbour.ids[row.creates];

        expect(await attempt(yard.admin, clashing)).toMatchObject({
          ...refusedWith(409),
          body: {code: 'idTaken'},
        });
      });
    }

    if (row.lists) {
      const pageAfter = async cursor =>
        (await yard.admin.get(`${request().path}?cursor=${cursor}`)).body;

      it('lists only the caller’s site', async () => {
        const listed = JSON.stringify((await send(yard.admin, request())).body);

        expect(listed).toContain(yard.ids[row.lists]);
        expect(listed).not.toContain(neighbour.ids[row.lists]);
      });

      it('treats another site’s cursor like an unknown one', async () => {
        expect(await pageAfter(neighbour.ids[row.lists])).toEqual(
          await pageAfter(randomUUID()),
        );
      });
    }

    it.each(ladder.slice(rank))('serves the role %s', async role => {
      const caller = row.signsOut
        ? await onAnotherPhone(yard[role])
        : yard[role];

      const {status} = await send(caller, request());
      await yard.renew(row.usesUp);

      expect(status).toBe(successOf(row));
    });
  },
);
