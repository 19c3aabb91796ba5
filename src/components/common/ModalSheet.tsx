import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ScreenContent } from './Screen';
import { SheetHeader } from './SheetHeader';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet for a choice that needs no keyboard. It is open while mounted. */
export function ModalSheet({ title, onClose, children }: ModalSheetProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.dismissArea}
        />
        <View onAccessibilityEscape={onClose} style={styles.sheet}>
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView>
            <ScreenContent>{children}</ScreenContent>
          </ScrollView>
        </View>
      </View>
    </Modal>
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
