import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface PillProps {
  label: string;
  icon: IconName;
  color: ColorName;
}

export function Pill({ label, icon, color }: PillProps): ReactNode {
  return (
    <View style={styles.pill(color)}>
      <Icon name={icon} color={color} size={14} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: (color: ColorName) => ({
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.tints[color],
  }),
}));
