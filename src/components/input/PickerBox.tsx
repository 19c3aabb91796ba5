import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { IconName } from '@/constants/icons';
import { InputBox } from './InputFrame';

interface PickerBoxProps {
  label: string;
  valueText: string;
  icon: IconName;
  error?: string;
  onPress: () => void;
}

/** A button that looks like an input and opens a picker. */
export function PickerBox({ label, valueText, icon, error, onPress }: PickerBoxProps): ReactNode {
  return (
    <Touchable aria-label={`${label}, ${valueText}`} accessibilityHint={error} onPress={onPress}>
      <InputBox hasError={Boolean(error)}>
        <AppText style={styles.value}>{valueText}</AppText>
        <Icon name={icon} size={20} />
      </InputBox>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  value: { paddingVertical: theme.spacing.sm },
}));
