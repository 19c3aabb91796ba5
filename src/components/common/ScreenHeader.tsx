import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { closeScreen } from '@/hooks/navigation';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const EXIT_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title: string;
  exitButton?: keyof typeof EXIT_BUTTONS;
  /** Content before the title, such as a photo. Omitted with large text. */
  leading?: ReactNode;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  exitButton = 'back',
  leading,
  children,
}: ScreenHeaderProps): ReactNode {
  const isCompact = useCompactLayout();
  return (
    <View style={styles.header}>
      <IconButton {...EXIT_BUTTONS[exitButton]} onPress={closeScreen} />
      {leading && !isCompact ? <View style={styles.leading}>{leading}</View> : null}
      <AppText
        role="heading"
        variant={isCompact ? 'bodyStrong' : 'title'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.spacing.sm,
    paddingTop: theme.spacing.sm,
  },
  leading: { paddingRight: theme.spacing.xs },
  title: { flex: 1, minWidth: 0, paddingHorizontal: theme.spacing.xs },
}));
