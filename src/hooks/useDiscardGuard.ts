import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useConfirmation } from './useConfirmation';

/**
 * While `hasChanges` is true, asks before the screen closes by any means: its close button, Android
 * back or an iOS swipe. Returns a function that disables the guard, to call after a save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (isDisabledRef.current) return true;
    return requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
