import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { useAdapters } from './useServices';

const ERROR_DURATION_MS = 8000;

interface Feedback {
  showSuccess(message: string): void;
  showError(message: string): void;
}

/** Reports an outcome with a toast, a haptic and a screen reader announcement. */
export function useFeedback(): Feedback {
  const { playHaptic } = useAdapters();
  return useMemo(
    () => ({
      showSuccess(message) {
        playHaptic('success');
        toast.success(message);
        AccessibilityInfo.announceForAccessibility(message);
      },
      showError(message) {
        playHaptic('warning');
        toast.error(message, { duration: ERROR_DURATION_MS });
        AccessibilityInfo.announceForAccessibility(message);
      },
    }),
    [playHaptic],
  );
}
