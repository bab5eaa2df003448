import {createTransport} from 'nodemailer';
import {encodeWord} from 'nodemailer/lib/mime-funcs';

export type Letter = {to: string; subject: string; text: string};

/** Rejects if the letter was not accepted for delivery. */
export type Mailer = {send: (letter: Letter) => Promise<void>};

// Short enough for the admin to hear of a failure before the app gives up.
const timeoutMs = 4000;

// Nodemailer leaves ASCII as it is, and a mail app would decode "=?…?=" in a site's name.
const asPlainText = (header: string) => encodeWord(header, 'Q', 52);

export const smtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport({
    url,
    requireTLS: new URL(url).password !== '',
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: 2 * timeoutMs,
  });
  return {
    send: async ({to, subject, text}) => {
      await transport.sendMail({from, to, subject: asPlainText(subject), text});
    },
  };
};
