import {createTransport} from 'nodemailer';

export type Letter = {to: string; subject: string; text: string};

/** Rejects if the letter was not accepted for delivery. */
export type Mailer = {send: (letter: Letter) => Promise<void>};

// Short enough for the admin to hear of a failure before the app gives up.
const timeoutMs = 4000;

export const smtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: 2 * timeoutMs,
  });
  return {
    send: async letter => {
      await transport.sendMail({...letter, from});
    },
  };
};
