import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';
import {createMailbox} from './mailbox';

/** A real SMTP server on loopback, which puts what it accepts into a mailbox. */
export const startMailServer = async (options?: SMTPServerOptions) => {
  const mailbox = createMailbox();
  let isDown = false;

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(isDown ? new Error('Down') : null),
    onData: async (stream, {envelope}, done) => {
      const {subject = '', text = '', html, from} = await simpleParser(stream);
      const letter = {from: from?.text, subject, text, html};
      for (const {address} of envelope.rcptTo) {
        await mailbox.send({...letter, to: address});
      }
      done();
    },
    ...options,
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailbox,
    setDown: (down: boolean) => {
      isDown = down;
    },
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
};
