import {type PropsWithChildren, useState} from 'react';
import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import {type Question, useConfirm} from '../../context/ConfirmContext';
import {Refused} from '../../services/backend/failures';
import {messageOf} from '../../utils/messageOf';
import {ActionButton, OnlineButton} from '../ActionButton';
import {Columns} from '../Row';
import {Section} from '../Section';
import {FormProblem} from './FormProblem';
import {ShownFields, SubmitForm} from './useField';

export type FormCardProps<
  Typed extends FieldValues,
  Clean,
  Result,
> = PropsWithChildren<{
  form: UseFormReturn<Typed, unknown, Clean>;
  title?: string;
  /** A question to put before saving, if these values need one. */
  ask?: (values: Clean) => Question | undefined;
  save: (values: Clean) => Promise<Result>;
  onSaved?: (result: Result) => void;
  onCancel?: () => void;
  saveLabel?: string;
  destructive?: boolean;
  /** For a save that goes to the outbox, or that comes before signing in. */
  worksOffline?: boolean;
}>;

/** Fields in a card, with Cancel and Save. A save that fails says why and keeps what was typed. */
export const FormCard = <Typed extends FieldValues, Clean, Result>({
  form,
  title,
  ask,
  save,
  onSaved,
  onCancel,
  saveLabel = 'Save',
  destructive,
  worksOffline,
  children,
}: FormCardProps<Typed, Clean, Result>) => {
  const confirm = useConfirm();
  const {isSubmitting, errors} = useFormState({control: form.control});
  const [shownFields] = useState(() => new Set<string>());
  const SaveButton = worksOffline ? ActionButton : OnlineButton;

  const isShown = (name?: string): name is FieldPath<Typed> =>
    name !== undefined && shownFields.has(name);

  const submit = form.handleSubmit(async values => {
    const question = ask?.(values);
    if (question && !(await confirm(question))) {
      return;
    }
    try {
      const result = await save(values);
      onSaved?.(result);
    } catch (error) {
      const field = error instanceof Refused ? error.field : undefined;
      form.setError(
        isShown(field) ? field : 'root',
        {message: messageOf(error)},
        {shouldFocus: true},
      );
    }
  });

  return (
    <Section title={title}>
      <SubmitForm value={isSubmitting ? undefined : submit}>
        <ShownFields value={shownFields}>{children}</ShownFields>
      </SubmitForm>
      {Object.keys(errors).length > 0 && (
        <FormProblem failure={errors.root?.message} />
      )}
      <Columns>
        {onCancel && (
          <ActionButton type="outline" title="Cancel" onPress={onCancel} />
        )}
        <SaveButton
          title={saveLabel}
          destructive={destructive}
          busy={isSubmitting}
          onPress={submit}
        />
      </Columns>
    </Section>
  );
};
