import {sha256} from '../../server/src/sha256';

/** The same UUID for the same words, on every run. */
export const sampleId = (...words: (string | number)[]): string =>
  sha256(words.join(' ')).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    '$1-$2-$3-$4-$5',
  );
