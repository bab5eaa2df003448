import {useEffect, useState} from 'react';

/** The value once it has stopped changing, for work too slow to do at every key. */
export const useSettled = <Value>(value: Value, quietMs = 250): Value => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), quietMs);
    return () => clearTimeout(timer);
  }, [value, quietMs]);
  return settled;
};
