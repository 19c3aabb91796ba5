import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Columns } from '@/components/common/Columns';
import { Hint } from '@/components/common/Hint';
import { NumberField } from '@/components/form/fields';
import type { PressureCheck } from '@/domain/tire/pressureChanges';
import type { PressureCheckFormValues } from '@/domain/tire/pressureForms';
import type { Tire } from '@/domain/tire/tire';
import { formatPressure } from '@/domain/tire/tireText';
import { PRESSURE_UNIT_LABELS } from '@/domain/units';
import { useTextContext } from '@/hooks/useGarage';

const MIN_COLUMN_WIDTH = 112;

interface PressureInputRowProps {
  form: UseFormReturn<PressureCheckFormValues, unknown, PressureCheck>;
  tire: Tire;
  index: number;
  isLast: boolean;
  autoFocus: boolean;
}

export function PressureInputRow({
  form,
  tire,
  index,
  isLast,
  autoFocus,
}: PressureInputRowProps): ReactNode {
  const textContext = useTextContext();

  // The iOS number pad has no return key. React Native adds a bar with a `returnKeyType` button,
  // which emits `onSubmitEditing` and, with "submit", leaves the keyboard open.
  const nextKeyProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(`rows.${index + 1}.pressure`),
  } as const;

  return (
    <View style={styles.row}>
      <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
        <View accessible style={styles.label}>
          <AppText variant="bodyStrong">{tire.position}</AppText>
          <Hint>Target {formatPressure(tire.targetPsi, textContext)}</Hint>
        </View>
        <NumberField
          control={form.control}
          name={`rows.${index}.pressure`}
          label={tire.position}
          isLabelHidden
          unit={PRESSURE_UNIT_LABELS[textContext.settings.pressureUnit]}
          textVariant="title"
          autoFocus={autoFocus}
          {...(!isLast && nextKeyProps)}
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
  label: { minHeight: theme.sizes.input, justifyContent: 'center' },
}));
