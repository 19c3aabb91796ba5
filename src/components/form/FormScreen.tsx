import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { FormFooter, type FormFooterProps } from './FormFooter';
import { KeyboardLayout } from './KeyboardLayout';
import { SaveLockContext } from './useSaveLock';

export interface FormScreenProps<Input extends FieldValues, Output> extends FormFooterProps<
  Input,
  Output
> {
  title: string;
  children: ReactNode;
}

/** A full-screen form with Save above the keyboard, inline errors and a discard confirmation. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  children,
  isSaveDisabled,
  ...footerProps
}: FormScreenProps<Input, Output>): ReactNode {
  const [isSaveLocked, setIsSaveLocked] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={title} exitButton="close" />
      <KeyboardLayout
        footer={<FormFooter {...footerProps} isSaveDisabled={isSaveDisabled || isSaveLocked} />}
      >
        <SaveLockContext value={setIsSaveLocked}>{children}</SaveLockContext>
      </KeyboardLayout>
    </Screen>
  );
}
