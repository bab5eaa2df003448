import {Input} from '@rneui/themed';
import {type ReactElement, useContext} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Platform, type TextInputProps} from 'react-native';
import {usePalette} from '../../theme/usePalette';
import {Glyph} from '../Glyph';
import {Detail} from '../Type';
import {FieldFrame} from './FieldFrame';
import {type FieldProps, SubmitForm, useField} from './useField';

export type TextFieldProps<Typed extends FieldValues, Clean> = FieldProps<
  Typed,
  Clean
> & {
  input?: TextInputProps;
  /** Stands at the end of the line. */
  trailing?: ReactElement<object>;
  submitsOnReturn?: boolean;
};

export const TextField = <Typed extends FieldValues, Clean>(
  props: TextFieldProps<Typed, Clean>,
) => {
  const {label, icon, hint, input, trailing, submitsOnReturn} = props;
  const submit = useContext(SubmitForm);
  const {value, error, onChange, onBlur, ref} = useField(props);
  const {errorText, fieldLine} = usePalette();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        {...(submitsOnReturn && {returnKeyType: 'go', onSubmitEditing: submit})}
        {...input}
        ref={ref}
        aria-label={label}
        accessibilityHint={error}
        // iOS lifts a field of several lines over the keyboard only if it cannot scroll itself.
        scrollEnabled={false}
        value={String(value ?? '')}
        onChangeText={text => {
          onChange(text);
          input?.onChangeText?.(text);
        }}
        onBlur={onBlur}
        leftIcon={icon && <Glyph name={icon} />}
        rightIcon={trailing}
        inputContainerStyle={{borderColor: error ? errorText : fieldLine}}
      />
    </FieldFrame>
  );
};

export const signedKeyboard =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type NumberProps<Typed extends FieldValues, Clean> = Omit<
  TextFieldProps<Typed, Clean>,
  'trailing'
> & {
  unit?: string;
  /** Gives a keypad with a minus sign. */
  signed?: boolean;
};

/** To fill one in, set a number and not its text: "3.125" could be read two ways, and 3.125 cannot. */
export const NumberField = <Typed extends FieldValues, Clean>({
  unit,
  signed,
  input,
  ...field
}: NumberProps<Typed, Clean>) => (
  <TextField
    {...field}
    input={{
      keyboardType: signed ? signedKeyboard : 'decimal-pad',
      autoCorrect: false,
      ...input,
    }}
    trailing={unit ? <Detail>{unit}</Detail> : undefined}
  />
);
