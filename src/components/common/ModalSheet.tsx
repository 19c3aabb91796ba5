import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';

import { ScreenContent } from './Screen';
import { SheetHeader } from './SheetHeader';
import { SheetOverlay } from './SheetOverlay';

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
      <SheetOverlay onClose={onClose}>
        <SheetHeader title={title} onClose={onClose} />
        <ScrollView>
          <ScreenContent>{children}</ScreenContent>
        </ScrollView>
      </SheetOverlay>
    </Modal>
  );
}
