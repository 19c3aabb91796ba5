import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, MAX_FONT_SCALE, type TextVariant } from '@/constants/theme';

type TextAlignment = 'auto' | 'center' | 'right';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextAlignment;
}

export function AppText({
  variant = 'body',
  color = 'primaryText',
  align = 'auto',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles.text(variant, color, align), style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName, align: TextAlignment) => ({
    ...theme.typography[variant],
    color: theme.colors[color],
    textAlign: align,
    fontVariant: ['tabular-nums'],
    flexShrink: 1,
  }),
}));
