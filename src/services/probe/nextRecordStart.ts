import {splitField} from './parseRecord';

// "co2" comes before "o2", which it ends with.
const knownKeys = ['t', 'co2', 'o2', 'ch4', 'id'];

/** With nothing between two records, they share a field: "id=p-07t". */
const startOfGluedKey = (text: string): number | null => {
  const key = knownKeys.find(known => text.trimEnd().endsWith(known));
  return key ? text.lastIndexOf(key) : null;
};

/** A "t" in the very first field may be the end of a key such as "bat". */
const fieldAfterJoining = (earlier: string[], key: string): number | null =>
  key === 't' && earlier.length > 0 ? earlier.length : null;

const fieldAfterRepeat = (earlier: string[], key: string): number | null => {
  if (!knownKeys.includes(key) || !earlier.includes(key)) {
    return null;
  }
  // In "co2;id;t;co2" the first record lacks its T. Cutting at the repeat would
  // pair each later temperature with the gases of the record before it.
  const temperature = earlier.indexOf('t');
  return temperature > earlier.indexOf(key) ? temperature : earlier.length;
};

/**
 * Where a second record starts in text that has no line end, if one does.
 * The text ends with the key that has just arrived. `inStep` says whether it
 * is known to start where a record does.
 */
export const nextRecordStart = (
  received: string,
  inStep: boolean,
): number | null => {
  const text = received.toLowerCase();
  const fields = text.split(';');
  const newest = fields.pop() ?? '';
  if (newest.includes('=')) {
    return startOfGluedKey(text);
  }
  const earlierKeys = fields.map(field => splitField(field)[0]);
  const firstField = inStep
    ? fieldAfterRepeat(earlierKeys, newest.trim())
    : fieldAfterJoining(earlierKeys, newest.trim());
  return firstField === null
    ? null
    : `${fields.slice(0, firstField).join(';')};`.length;
};
