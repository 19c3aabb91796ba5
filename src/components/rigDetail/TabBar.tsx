import type { TabTriggerSlotProps } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';

interface TabBarProps {
  children: ReactNode;
}

/** Scrolls horizontally when large text makes the tabs wider than the screen. */
export function TabBar({ children }: TabBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="tablist" style={styles.tabs}>
          {children}
        </View>
      </ScrollView>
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
  bar: { borderBottomWidth: 1, borderBottomColor: theme.colors.border },
  scrollContent: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: theme.spacing.sm },
  tab: (isFocused: boolean) => ({
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: isFocused ? theme.colors.accent : 'transparent',
  }),
}));
