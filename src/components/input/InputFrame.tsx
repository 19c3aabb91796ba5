import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ErrorText } from '@/components/common/ErrorText';
import { Hint } from '@/components/common/Hint';
import type { ColorName } from '@/constants/theme';

export interface InputLabels {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

interface InputFrameProps extends InputLabels {
  children: ReactNode;
}

/** Shows the label above a control, and its error or hint below. The control carries the spoken name. */
export function InputFrame({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: InputFrameProps): ReactNode {
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <View aria-hidden>
          <Hint>{label}</Hint>
        </View>
      )}
      {children}
      <ErrorText message={error} />
      {hint && !error ? <Hint>{hint}</Hint> : null}
    </View>
  );
}

interface InputBoxProps {
  hasError: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The bordered box shared by text, select and date inputs. */
export function InputBox({ hasError, isFocused, children }: InputBoxProps): ReactNode {
  const validBorderColor = isFocused ? 'accent' : 'border';
  return <View style={styles.box(hasError ? 'danger' : validBorderColor)}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  frame: { gap: theme.spacing.xs },
  box: (borderColor: ColorName) => ({
    minHeight: theme.sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.control,
    borderWidth: 1,
    borderColor: theme.colors[borderColor],
    backgroundColor: theme.colors.cardBackground,
  }),
}));
