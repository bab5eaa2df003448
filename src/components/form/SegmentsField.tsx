import type {FieldValues} from 'react-hook-form';
import {type Options, Segments} from '../Segments';
import {FieldFrame} from './FieldFrame';
import {type FieldProps, useField} from './useField';

export const SegmentsField = <
  Typed extends FieldValues,
  Clean,
  Value extends string,
>(
  props: FieldProps<Typed, Clean> & Options<Value>,
) => {
  const {label, hint, values, labels} = props;
  const {value, error, onChange} = useField(props);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Segments
        label={label}
        values={values}
        labels={labels}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
};
