import { useEffect } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';

/**
 * While `form` has errors, validates all of it on each change. react-hook-form validates only the
 * changed field, which would leave an error that another field has resolved or hidden.
 */
export function useRevalidation<Input extends FieldValues, Output>({
  control,
  subscribe,
  trigger,
}: UseFormReturn<Input, unknown, Output>): void {
  const hasErrors = Object.keys(useFormState({ control }).errors).length > 0;

  useEffect(() => {
    if (!hasErrors) return;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => {
        if (type === 'change') void trigger();
      },
    });
  }, [hasErrors, subscribe, trigger]);
}
