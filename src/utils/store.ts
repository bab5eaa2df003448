/** The two arguments of React's `useSyncExternalStore`. */
export type Store<Value> = {
  subscribe: (listener: () => void) => () => void;
  getSnapshot: () => Value;
};

type WritableStore<Value> = Store<Value> & {set: (value: Value) => void};

export const createStore = <Value>(initial: Value): WritableStore<Value> => {
  const listeners = new Set<() => void>();
  let current = initial;

  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getSnapshot: () => current,
    set: value => {
      if (value !== current) {
        current = value;
        listeners.forEach(listener => listener());
      }
    },
  };
};
