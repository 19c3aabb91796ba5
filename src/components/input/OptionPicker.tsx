import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { Icon } from '@/components/common/Icon';
import { ModalSheet } from '@/components/common/ModalSheet';
import { Touchable } from '@/components/common/Touchable';
import { useSheetState } from '@/hooks/useSheetState';
import { getOptionLabel, type Option, type OptionValue } from './options';

export interface SelectionProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface OptionPickerProps<Value extends OptionValue> extends SelectionProps<Value> {
  renderTrigger: (selectedLabel: string, openSheet: () => void) => ReactNode;
}

/** Renders a trigger that opens a sheet of `options`. */
export function OptionPicker<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  renderTrigger,
}: OptionPickerProps<Value>): ReactNode {
  const { isSheetOpen, openSheet, closeSheet } = useSheetState();

  function selectOption(option: Option<Value>): void {
    closeSheet();
    if (option.value !== value) onChange(option.value);
  }

  return (
    <>
      {renderTrigger(getOptionLabel(options, value), openSheet)}
      {isSheetOpen && (
        <ModalSheet title={label} onClose={closeSheet}>
          <Card>
            {options.map((option) => (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-label={option.label}
                accessibilityHint={option.description}
                aria-checked={option.value === value}
                onPress={() => selectOption(option)}
                style={styles.option}
              >
                {option.icon && <Icon name={option.icon} />}
                <View style={styles.optionText}>
                  <AppText variant={option.value === value ? 'bodyStrong' : 'body'}>
                    {option.label}
                  </AppText>
                  {option.description ? <Hint>{option.description}</Hint> : null}
                </View>
                {option.value === value && <Icon name="check" color="accent" />}
              </Touchable>
            ))}
          </Card>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: {
    minHeight: theme.sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  optionText: { flex: 1 },
}));
