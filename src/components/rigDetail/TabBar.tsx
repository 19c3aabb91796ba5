import type { TabTriggerSlotProps } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';

interface TabBarProps {
  children: ReactNode;
}

/** Wraps onto a second line when large text makes the tabs wider than the screen. */
export function TabBar({ children }: TabBarProps): ReactNode {
  return (
    <View role="tablist" style={styles.bar}>
      {children}
    </View>
  );
}

interface TabButtonProps extends Pick<TabTriggerSlotProps, 'isFocused' | 'onPress'> {
  label: string;
}

export function TabButton({ label, isFocused = false, onPress }: TabButtonProps): ReactNode {
  return (
    <Touchable role="tab" aria-selected={isFocused} onPress={onPress} style={styles.tab(isFocused)}>
      <AppText variant="bodyStrong" color={isFocused ? 'accent' : 'secondaryText'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: theme.spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
  tab: (isFocused: boolean) => ({
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: isFocused ? theme.colors.accent : 'transparent',
  }),
}));
