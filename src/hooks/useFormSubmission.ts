import { useRef, useState } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';

import { getUserMessage } from '@/utils/errors';
import { closeScreen } from './navigation';
import { SAVE_FAILED_MESSAGE } from './useCommitWithToast';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedback } from './useFeedback';
import { useRevalidation } from './useRevalidation';
import { useAdapters } from './useServices';

export interface SaveResult {
  /** The text of the success toast. */
  message: string;
  /** Leaves the screen. Defaults to `closeScreen`. */
  navigate?: () => void;
  /** Keeps the screen open for another entry. The handler resets the form itself. */
  staysOpen?: boolean;
}

/** Commits the validated values. Resolves to `null` if the user cancelled a confirmation. */
export type SaveHandler<Output> = (values: Output) => Promise<SaveResult | null>;

interface FormSubmission<Output> {
  submitForm: (onSave: SaveHandler<Output>) => void;
  isSaving: boolean;
  errorMessage: string | null;
}

/** Validates and saves `form` once per tap sequence, and guards its unsaved changes. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): FormSubmission<Output> {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const { playHaptic } = useAdapters();
  const { showSuccess } = useFeedback();
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const [saveError, setSaveError] = useState<string | null>(null);
  // A ref, because a second tap can arrive before React renders the disabled button.
  const phaseRef = useRef<'editing' | 'saving' | 'closing'>('editing');
  useRevalidation(form);

  function completeSave({ message, navigate = closeScreen, staysOpen }: SaveResult): void {
    if (!staysOpen) {
      phaseRef.current = 'closing';
      disableDiscardGuard();
      navigate();
    }
    showSuccess(message);
  }

  async function submitForm(onSave: SaveHandler<Output>): Promise<void> {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'saving';
    setSaveError(null);
    try {
      await form.handleSubmit(
        async (values) => {
          const result = await onSave(values);
          if (result) completeSave(result);
        },
        () => playHaptic('warning'),
      )();
    } catch (error) {
      playHaptic('warning');
      setSaveError(getUserMessage(error, SAVE_FAILED_MESSAGE));
    }
    if (phaseRef.current === 'saving') phaseRef.current = 'editing';
  }

  const hasFieldErrors = Object.keys(errors).length > 0;
  return {
    submitForm: (onSave) => void submitForm(onSave),
    isSaving: isSubmitting,
    errorMessage: hasFieldErrors ? 'Check the marked fields.' : saveError,
  };
}
