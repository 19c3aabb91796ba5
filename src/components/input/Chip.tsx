import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { IconName } from '@/constants/icons';
import { useAdapters } from '@/hooks/useServices';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { playHaptic } = useAdapters();
  const color = isSelected ? 'onAccent' : 'primaryText';

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.chip(isSelected)}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="detailStrong" color={color} numberOfLines={2}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (isSelected: boolean) => ({
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.accent : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.accent : theme.colors.cardBackground,
  }),
}));
