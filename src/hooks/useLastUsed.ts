import {useEffect, useState} from 'react';
import {readStored, writeStored} from '../services/storage';
import {useOwner} from './useOwner';

/**
 * What this user last saved in a field; undefined until it is read. It only
 * spares some typing, so a failure to read or write it stops nothing.
 */
export const useLastUsed = (field: 'machine' | 'waterSource') => {
  const key = `lastUsed/${useOwner()}/${field}`;
  const [text, setText] = useState<string>();

  useEffect(() => {
    readStored<string>(key).then(
      stored => setText(stored ?? ''),
      () => setText(''),
    );
  }, [key]);

  const remember = (saved: string | null) =>
    writeStored(key, saved).catch(() => {});

  return [text, remember] as const;
};
