import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Hint } from '@/components/common/Hint';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { IconName } from '@/constants/icons';

export interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconName;
  hint?: string;
}

/** A switch for a `Card`. The text is a second touch target; screen readers get only the switch. */
export function SwitchRow({ label, value, onChange, icon, hint }: SwitchRowProps): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <View style={styles.row}>
      <Touchable
        aria-hidden
        role="none"
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        {icon && <Icon name={icon} />}
        <View style={styles.lines}>
          <AppText variant="bodyStrong">{label}</AppText>
          {hint ? <Hint>{hint}</Hint> : null}
        </View>
      </Touchable>
      <Switch
        accessible
        // Unlike View and Pressable, the native Switch ignores `aria-label`.
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.switchTrack, true: colors.accent }}
        ios_backgroundColor={colors.switchTrack}
        thumbColor={colors.switchThumb}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.spacing.md },
  label: {
    flex: 1,
    minHeight: theme.sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  lines: { flex: 1 },
}));
