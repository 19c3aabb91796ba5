import { useState } from 'react';
import { Keyboard } from 'react-native';

interface SheetState {
  isSheetOpen: boolean;
  openSheet: () => void;
  closeSheet: () => void;
}

/** Tracks a `ModalSheet`. Opening it dismisses the keyboard, which would cover it. */
export function useSheetState(): SheetState {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return { isSheetOpen, openSheet, closeSheet: () => setIsSheetOpen(false) };
}
