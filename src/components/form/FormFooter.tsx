import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { ErrorText } from '@/components/common/ErrorText';
import { ScreenFooter } from '@/components/common/Screen';
import { type SaveHandler, useFormSubmission } from '@/hooks/useFormSubmission';

export interface FormFooterProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  onSave: SaveHandler<Output>;
  saveLabel?: string;
  /** A second way to save, such as "Save and add another". */
  secondarySave?: { label: string; onSave: SaveHandler<Output> };
  isSaveDisabled?: boolean;
  /** Describes the effect of saving. An error replaces it. */
  summary?: ReactNode;
}

export function FormFooter<Input extends FieldValues, Output>({
  form,
  onSave,
  saveLabel = 'Save',
  secondarySave,
  isSaveDisabled,
  summary,
}: FormFooterProps<Input, Output>): ReactNode {
  const { submitForm, isSaving, errorMessage } = useFormSubmission(form);
  const isDisabled = isSaving || isSaveDisabled;

  return (
    <ScreenFooter>
      {errorMessage ? <ErrorText message={errorMessage} align="center" /> : summary}
      <Columns>
        {secondarySave && (
          <Button
            label={secondarySave.label}
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => submitForm(secondarySave.onSave)}
          />
        )}
        <Button label={saveLabel} isDisabled={isDisabled} onPress={() => submitForm(onSave)} />
      </Columns>
    </ScreenFooter>
  );
}
