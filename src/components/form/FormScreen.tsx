import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {type FieldValues, useFormState} from 'react-hook-form';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {ScrollScreen} from '../ScrollScreen';
import {FormCard, type FormCardProps} from './FormCard';

type Props<Typed extends FieldValues, Clean, Result> = Omit<
  FormCardProps<Typed, Clean, Result>,
  'onCancel'
> & {
  /** Cards or banners before and after the form's own. */
  above?: ReactNode;
  below?: ReactNode;
};

/** A screen that is one form. It asks before changes are left behind, and goes back after a save unless `onSaved` leads elsewhere. */
export const FormScreen = <Typed extends FieldValues, Clean, Result>({
  above,
  below,
  onSaved,
  ...card
}: Props<Typed, Clean, Result>) => {
  const navigation = useNavigation();
  const {isDirty, isSubmitting} = useFormState({control: card.form.control});
  const withoutAsking = useLeaveGuard(isDirty, isSubmitting);
  const leave = onSaved ?? (() => navigation.goBack());
  return (
    <ScrollScreen>
      {above}
      <FormCard
        {...card}
        onSaved={result => withoutAsking(() => leave(result))}
        onCancel={() => navigation.goBack()}
      />
      {below}
    </ScrollScreen>
  );
};
