import {createContext, useContext} from 'react';

/** A context, and a hook that throws outside its provider. */
export const requiredContext = <Value>(name: string) => {
  const Context = createContext<Value | undefined>(undefined);
  const useValue = (): Value => {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`There is no ${name} above this component`);
    }
    return value;
  };
  return [Context, useValue] as const;
};
