import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { TextField } from '@/components/form/fields';
import { parseDotCode } from '@/domain/tire/dotCode';
import type { TireFormValues, TireInput } from '@/domain/tire/tireForm';
import { getTireAgeYears } from '@/domain/tire/tireStatus';
import { describeManufactureWeek, formatTireAge } from '@/domain/tire/tireText';
import { useTextContext } from '@/hooks/useGarage';
import { useToday } from '@/hooks/useToday';

interface DotCodeFieldProps {
  control: Control<TireFormValues, unknown, TireInput>;
  autoFocus: boolean;
}

export function DotCodeField({ control, autoFocus }: DotCodeFieldProps): ReactNode {
  const textContext = useTextContext();
  const today = useToday();
  const dotCode = useWatch({ control, name: 'dotCode' });

  function getHint(): string {
    const parsedCode = parseDotCode(dotCode, today);
    if (!parsedCode) return 'On the sidewall. The last 4 digits are enough.';
    const age = formatTireAge(getTireAgeYears(parsedCode, today), textContext);
    return `${describeManufactureWeek(parsedCode)} · ${age} old`;
  }

  return (
    <TextField
      control={control}
      name="dotCode"
      label="DOT code"
      hint={getHint()}
      autoFocus={autoFocus}
      autoCapitalize="characters"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
    />
  );
}
