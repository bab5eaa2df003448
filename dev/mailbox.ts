import {setTimeout} from 'node:timers/promises';
import type {Letter} from '../server/src/mail/mailer';

export const codeIn = (text: string): string | undefined =>
  /\b[A-Z0-9]{4}-[A-Z0-9]{4}-[A-Z0-9]{4}\b/.exec(text)?.[0];

/** A stand-in for SMTP that keeps each letter until it is taken. */
export const createMailbox = () => {
  const letters: Letter[] = [];

  /** Waits a little, because a reset is mailed after its request is answered. */
  const takeLetter = async (to: string): Promise<Letter> => {
    for (let waitedMs = 0; waitedMs < 5000; waitedMs += 10) {
      const letter = letters.find(candidate => candidate.to === to);
      if (letter) {
        letters.splice(letters.indexOf(letter), 1);
        return letter;
      }
      await setTimeout(10);
    }
    throw new Error(`No letter came for ${to}`);
  };

  return {
    letters,
    send: async (letter: Letter) => {
      letters.push(letter);
    },
    takeLetter,
    takeCode: async (to: string) => codeIn((await takeLetter(to)).text) ?? '',
  };
};
