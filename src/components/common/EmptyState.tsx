import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { IconName } from '@/constants/icons';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Marks a failure, so that it is not mistaken for an absence of records. */
  isError?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  isError,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} color={isError ? 'danger' : 'accent'} size={56} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.lg,
  },
  iconCircle: {
    padding: theme.spacing.xl,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.controlBackground,
  },
  actions: { minWidth: 200, maxWidth: '100%', gap: theme.spacing.xs, paddingTop: theme.spacing.xs },
}));
