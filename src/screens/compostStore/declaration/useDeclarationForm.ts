import {useEffect} from 'react';
import {
  analysisValues,
  type BatchDraft,
  batchDraftSchema,
  declarationSchema,
} from '../../../../domain/batches';
import {useCheckedForm} from '../../../hooks/useCheckedForm';

const fieldNames = [
  'qualityClass',
  'grainMm',
  ...analysisValues.map(({key}) => `analysis.${key}` as const),
] as const;

const valuesOf = ({
  qualityClass,
  grainMm,
  analysis,
  hygieneOk,
}: BatchDraft) => ({
  qualityClass: qualityClass ?? '',
  grainMm: grainMm ?? '',
  analysis: Object.fromEntries(
    analysisValues.map(({key}) => [key, analysis[key] ?? '']),
  ),
  hygieneOk,
});

/** One form for two saves: a declaration needs every field, and a draft none. */
export const useDeclarationForm = (saved: BatchDraft) => {
  const form = useCheckedForm(declarationSchema, valuesOf(saved));
  const {reset} = form;

  // The form may open on the phone's old copy. Saving that would wipe a colleague's newer values.
  useEffect(
    () => reset(valuesOf(saved), {keepDirtyValues: true, keepDirty: true}),
    [reset, saved],
  );

  /** The values as a draft. If one is wrong, marks its field and gives nothing. */
  const checkAsDraft = async (): Promise<BatchDraft | undefined> => {
    const {data, error} = batchDraftSchema.safeParse(form.getValues());
    form.clearErrors();
    if (error) {
      const wrong = error.issues.map(issue => issue.path.join('.'));
      await form.trigger(
        fieldNames.filter(name => wrong.includes(name)),
        {shouldFocus: true},
      );
    }
    return data;
  };

  return {form, checkAsDraft};
};

export type DeclarationControl = ReturnType<
  typeof useDeclarationForm
>['form']['control'];
