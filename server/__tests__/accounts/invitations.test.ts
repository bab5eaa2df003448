import {startMailServer} from '../../../dev/mailServer';
import {smtpMailer} from '../../src/mail/mailer';
import {aColleague, anAdmin} from '../support/builders';
import {ok} from '../support/caller';
import {serverForTests} from '../support/testServer';
import {askForReset, enterCode, invitationRequest} from '../support/visits';

const sender = '"Turnwell" <turnwell@example.com>';
let mail, admin;

const server = serverForTests({
  mailer: {send: letter => smtpMailer(mail.url, sender).send(letter)},
});

beforeAll(async () => {
  mail = await startMailServer();
  server.takeCode = mail.mailbox.takeCode;
  admin = await anAdmin(server);
});
afterEach(() => mail.setDown(false));
afterAll(() => mail.stop());

const invite = (fields, inviter = admin) =>
  ok(inviter.post('/users', invitationRequest(fields)));

describe('an invitation', () => {
  it('arrives by SMTP and says who invites, to which site and in which role', async () => {
    const {email} = await invite({role: 'quality'});

    expect(await mail.mailbox.takeLetter(email)).toMatchObject({
      from: sender,
      text: expect.stringContaining(
        'Test admin has invited you to Test site on Turnwell. Your role: Quality officer.',
      ),
    });
  });

  it.each(['Müller & Söhne <b>Kompost</b>', '=?utf-8?Q?Another_name?='])(
    'keeps the site’s name %s as text',
    async name => {
      const {email} = await invite({}, await anAdmin(server, {name}));

      expect(await mail.mailbox.takeLetter(email)).toMatchObject({
        subject: `Join ${name} on Turnwell`,
        html: false,
      });
    },
  );

  it('gets no further header from a line break in the site’s name', async () => {
    const name = 'Yard\r\nBcc: other@example.com';
    const {email} = await invite({}, await anAdmin(server, {name}));

    const {subject} = await mail.mailbox.takeLetter(email);

    expect(subject).toBe('Join Yard Bcc: other@example.com on Turnwell');
  });

  it('is mailed once when its request is repeated', async () => {
    const {id, email} = await invite();

    const repeat = await admin.post('/users', invitationRequest({id, email}));

    expect(repeat.status).toBe(200);
    expect(mail.mailbox.letters.filter(({to}) => to === email)).toHaveLength(1);
  });

  it('is refused for an address that has an account, in any letter case', async () => {
    const email = admin.user.email.toUpperCase();

    const reply = await admin.post('/users', invitationRequest({email}));

    expect(reply).toMatchObject({status: 409, body: {code: 'emailTaken'}});
  });
});

describe('sending an invitation again', () => {
  it('replaces the code', async () => {
    const {id, email} = await invite();
    const first = await server.takeCode(email);

    await ok(admin.post(`/users/${id}/invitation`));

    const second = await server.takeCode(email);
    expect((await enterCode(server, first)).status).toBe(422);
    expect((await enterCode(server, second)).status).toBe(200);
  });

  it('is refused once the person has joined', async () => {
    const {user} = await aColleague(server, admin, 'operator');

    const reply = await admin.post(`/users/${user.id}/invitation`);

    expect(reply).toMatchObject({status: 409, body: {code: 'notInvited'}});
  });
});

describe('while mail is down', () => {
  it('the admin is told', async () => {
    mail.setDown(true);

    const reply = await admin.post('/users', invitationRequest());

    expect(reply).toMatchObject({status: 503, body: {code: 'mailDown'}});
  });

  it('nobody is added, so the same invitation can be sent later', async () => {
    const request = invitationRequest();
    mail.setDown(true);
    await admin.post('/users', request);
    mail.setDown(false);

    expect((await admin.post('/users', request)).status).toBe(201);
  });

  it('sending again leaves the first code working', async () => {
    const {id, email} = await invite();
    mail.setDown(true);

    await admin.post(`/users/${id}/invitation`);

    const code = await server.takeCode(email);
    expect((await enterCode(server, code)).status).toBe(200);
  });

  it('a reset is answered as always, which hides that the address is known', async () => {
    mail.setDown(true);

    expect((await askForReset(server, admin.user.email)).status).toBe(202);
  });
});
