import { createContext, useContext, useEffect } from 'react';

export const SaveLockContext = createContext<((isLocked: boolean) => void) | null>(null);

/** Disables Save in the enclosing `FormScreen` while an input is still producing its value. */
export function useSaveLock(isLocked: boolean): void {
  const setIsLocked = useContext(SaveLockContext);
  useEffect(() => {
    if (!isLocked) return;
    setIsLocked?.(true);
    return () => setIsLocked?.(false);
  }, [isLocked, setIsLocked]);
}
