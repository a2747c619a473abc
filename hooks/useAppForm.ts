import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, getErrorMessage } from '@/api/errors';

interface AppFormOptions<TValues extends FieldValues, TOutput> {
  schema: z.ZodType<TOutput, TValues>;
  defaultValues: NoInfer<DefaultValues<TValues>>;
  /**
   * Receives the schema's output. A rejection is displayed in the form. Returning `false` leaves
   * the form dirty, e.g. after a declined confirmation.
   */
  onSubmit: (values: TOutput) => unknown;
  /** When fields are first validated. A wizard that calls `trigger` per step uses `onChange`. */
  mode?: 'onSubmit' | 'onChange';
  /** Maps a request path to a form field where the names differ: `{ amountMinor: 'amount' }`. */
  serverFieldNames?: Record<string, NoInfer<FieldPath<TValues>>>;
}

/** `watch` and `formState` are stale under React Compiler: use `useWatch` and `useFormState`. */
export interface AppForm<TValues extends FieldValues, TOutput = TValues> extends Omit<
  UseFormReturn<TValues, unknown, TOutput>,
  'watch' | 'formState' | 'handleSubmit'
> {
  /** Validates and calls `onSubmit`. Ignored while a submission is pending. */
  submit: () => void;
  isSubmitting: boolean;
  /** Reads `isSubmitting` without waiting for a render. For event handlers only. */
  getIsSubmitting: () => boolean;
  /** The last failure that belongs to no field. */
  submitError: string | undefined;
}

export function useAppForm<TValues extends FieldValues, TOutput>({
  schema,
  defaultValues,
  onSubmit,
  mode = 'onSubmit',
  serverFieldNames,
}: AppFormOptions<TValues, TOutput>): AppForm<TValues, TOutput> {
  const form = useForm<TValues, unknown, TOutput>({
    resolver: zodResolver(schema),
    defaultValues,
    mode,
  });
  const isSubmittingRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState<string>();

  function isFieldPath(path: string): path is FieldPath<TValues> {
    return get(form.getValues(), path) !== undefined;
  }

  function displayError(error: unknown): void {
    const fieldErrors = Object.entries((error instanceof ApiError && error.fieldErrors) || {});
    if (fieldErrors.length === 0) setSubmitError(getErrorMessage(error));

    fieldErrors.forEach(([path, message], index) => {
      const name = serverFieldNames?.[path] ?? path;
      if (isFieldPath(name)) {
        form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
      } else {
        setSubmitError(message);
      }
    });
  }

  async function validateAndSubmit(): Promise<void> {
    const outcome = { isSaved: false };
    await form.handleSubmit(async (output) => {
      outcome.isSaved = (await onSubmit(output)) !== false;
    })();
    if (outcome.isSaved) form.reset(form.getValues(), { keepErrors: true });
  }

  function submitForm(): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setSubmitError(undefined);

    void validateAndSubmit()
      .catch(displayError)
      .finally(() => {
        isSubmittingRef.current = false;
        setIsSubmitting(false);
      });
  }

  function getIsSubmitting(): boolean {
    return isSubmittingRef.current;
  }

  return { ...form, submit: submitForm, isSubmitting, getIsSubmitting, submitError };
}
