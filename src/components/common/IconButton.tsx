import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers speak. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  hasBorder?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  hasBorder = false,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button(hasBorder)}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (hasBorder: boolean) => ({
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    borderWidth: hasBorder ? 1 : 0,
    borderColor: theme.colors.border,
  }),
}));
