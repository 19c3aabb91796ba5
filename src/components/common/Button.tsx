import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ButtonAppearance {
  text: ColorName;
  background?: ColorName;
  hasBorder?: boolean;
}

const APPEARANCES = {
  primary: { text: 'onAccent', background: 'accent' },
  secondary: { text: 'primaryText', background: 'controlBackground' },
  outline: { text: 'accent', background: 'cardBackground', hasBorder: true },
  danger: { text: 'danger', background: 'cardBackground', hasBorder: true },
  link: { text: 'accent' },
} satisfies Record<string, ButtonAppearance>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where it is ambiguous alone: "Log Oil and filter". */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isDisabled,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const appearance = APPEARANCES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button(appearance, isSmall)}
    >
      {icon && <Icon name={icon} color={appearance.text} size={isSmall ? 18 : 20} />}
      <AppText
        variant={isSmall ? 'detailStrong' : 'bodyStrong'}
        color={appearance.text}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: ({ background, hasBorder }: ButtonAppearance, isSmall: boolean) => ({
    minHeight: isSmall ? theme.sizes.touchTarget : theme.sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: isSmall ? theme.spacing.lg : theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    borderWidth: hasBorder ? 1 : 0,
    borderColor: theme.colors.border,
    backgroundColor: background ? theme.colors[background] : 'transparent',
  }),
}));
