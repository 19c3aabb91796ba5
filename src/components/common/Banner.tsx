import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { WrapRow } from './WrapRow';

interface BannerProps {
  icon: IconName;
  message: string;
  color?: ColorName;
  /** Small buttons. */
  children?: ReactNode;
}

export function Banner({ icon, message, color = 'accent', children }: BannerProps): ReactNode {
  return (
    <View style={styles.banner(color)}>
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <AppText variant="detail">{message}</AppText>
        {children && <WrapRow>{children}</WrapRow>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (color: ColorName) => ({
    flexDirection: 'row',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radii.card,
    backgroundColor: theme.tints[color],
  }),
  body: { flex: 1, justifyContent: 'center', gap: theme.spacing.sm },
}));
