import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Hint } from '@/components/common/Hint';
import { Icon } from '@/components/common/Icon';
import type { IconName } from '@/constants/icons';
import { MAX_FONT_SCALE, type TextVariant } from '@/constants/theme';
import { InputBox, InputFrame, type InputLabels } from './InputFrame';

const MULTILINE_MIN_HEIGHT = 72;

/** `returnKeyType` gives the iOS number pad a Done bar. */
export const DECIMAL_INPUT_PROPS = {
  inputMode: 'decimal',
  returnKeyType: 'done',
  selectTextOnFocus: true,
} as const;

export const INTEGER_INPUT_PROPS = { ...DECIMAL_INPUT_PROPS, inputMode: 'numeric' } as const;

export interface TextBoxProps extends InputLabels, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Text at the trailing edge, such as "mi". */
  unit?: string;
  textVariant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  unit,
  textVariant = 'body',
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);
  const acceptsLineBreaks = inputProps.multiline && !inputProps.submitBehavior;

  return (
    <InputFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <InputBox hasError={Boolean(error)} isFocused={isFocused}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.secondaryText}
          cursorColor={theme.colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input(textVariant), acceptsLineBreaks && styles.multiline]}
        />
        {unit ? <Hint align="right">{unit}</Hint> : null}
      </InputBox>
    </InputFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  // lineHeight is omitted, because it misaligns the text of a single-line input on iOS.
  input: (textVariant: TextVariant) => ({
    flex: 1,
    alignSelf: 'stretch',
    minWidth: theme.sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: theme.spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: theme.colors.primaryText,
    fontFamily: theme.typography[textVariant].fontFamily,
    fontSize: theme.typography[textVariant].fontSize,
  }),
  multiline: { minHeight: MULTILINE_MIN_HEIGHT, textAlignVertical: 'top' },
}));
