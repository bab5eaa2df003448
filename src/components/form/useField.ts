import {createContext, useContext, useEffect} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type {GlyphName} from '../Glyph';

export type FieldProps<Typed extends FieldValues, Clean> = {
  control: Control<Typed, unknown, Clean>;
  name: FieldPath<Typed>;
  label: string;
  icon?: GlyphName;
  /** Stands under the field while it has no error. */
  hint?: string;
  /** Another field, whose error a change to this one may mend. */
  rechecks?: FieldPath<Typed>;
};

/** The names of the fields on screen, so that a form knows where a refusal can be shown. */
export const ShownFields = createContext(new Set<string>());

/** Does what the form's Save button does, for a keyboard's return key. */
export const SubmitForm = createContext<(() => void) | undefined>(undefined);

export const useField = <Typed extends FieldValues, Clean>({
  control,
  name,
  rechecks,
}: Pick<FieldProps<Typed, Clean>, 'control' | 'name' | 'rechecks'>) => {
  const shownFields = useContext(ShownFields);
  const {field, fieldState} = useController({
    control,
    name,
    rules: {deps: rechecks},
  });

  useEffect(() => {
    shownFields.add(name);
    return () => {
      shownFields.delete(name);
    };
  }, [shownFields, name]);

  return {...field, error: fieldState.error?.message};
};
