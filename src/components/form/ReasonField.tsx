import type {FieldValues} from 'react-hook-form';
import {TextField} from './TextField';
import type {FieldProps} from './useField';

export const ReasonField = <Typed extends FieldValues, Clean>(
  props: Omit<FieldProps<Typed, Clean>, 'label'>,
) => (
  <TextField {...props} label="Reason" icon="notes" input={{multiline: true}} />
);
