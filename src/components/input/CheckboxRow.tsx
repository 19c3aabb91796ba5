import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useAdapters } from '@/hooks/useServices';

interface CheckboxRowProps {
  /** The name that screen readers speak. */
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  /** The visible text. */
  children: ReactNode;
}

export function CheckboxRow({ label, isChecked, onToggle, children }: CheckboxRowProps): ReactNode {
  const { playHaptic } = useAdapters();

  function handlePress(): void {
    playHaptic('selection');
    onToggle();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? 'accent' : 'secondaryText'}
        size={28}
      />
      <View style={styles.lines}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: theme.sizes.button + theme.spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  lines: { flex: 1 },
}));
