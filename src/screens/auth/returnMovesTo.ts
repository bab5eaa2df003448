import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import type {TextInputProps} from 'react-native';

/** Makes the keyboard's return key go on to another field. */
export const returnMovesTo = <Typed extends FieldValues, Clean>(
  form: UseFormReturn<Typed, unknown, Clean>,
  name: FieldPath<Typed>,
): TextInputProps => ({
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
});
