import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface SheetOverlayProps {
  onClose: () => void;
  children: ReactNode;
}

/** Dims its parent and shows `children` in a sheet at the bottom. A tap outside calls `onClose`. */
export function SheetOverlay({ onClose, children }: SheetOverlayProps): ReactNode {
  return (
    <View style={styles.scrim}>
      <Pressable
        aria-hidden
        focusable={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={styles.dismissArea}
      />
      <View onAccessibilityEscape={onClose} style={styles.sheet}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.colors.scrim },
  dismissArea: { flex: 1 },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    backgroundColor: theme.colors.screenBackground,
  },
}));
