import {startMailServer} from '../../../dev/mailServer';
import {smtpMailer} from '../../src/mail/mailer';

let mail;
afterEach(() => mail.stop());

const sendThrough = url =>
  smtpMailer(url, 'turnwell@example.com').send({
    to: 'operator@example.com',
    subject: 'Hello',
    text: 'Hello',
  });

describe('the SMTP mailer', () => {
  it('does not send its password to a server that offers no TLS', async () => {
    const onAuth = jest.fn((_login, _session, done) => done(null, {user: 1}));
    mail = await startMailServer({onAuth});

    const sending = sendThrough(mail.url.replace('//', '//turnwell:secret@'));

    await expect(sending).rejects.toThrow('STARTTLS');
    expect(onAuth).not.toHaveBeenCalled();
  });

  it('fails when the recipient is refused', async () => {
    mail = await startMailServer({
      onRcptTo: (_to, _session, done) => done(new Error('No such mailbox')),
    });

    await expect(sendThrough(mail.url)).rejects.toThrow('No such mailbox');
  });
});
