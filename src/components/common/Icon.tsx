import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, color = 'secondaryText', size = 22 }: IconProps): ReactNode {
  const { theme } = useUnistyles();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={theme.colors[color]} />;
}
