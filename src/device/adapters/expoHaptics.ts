import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { logError } from '@/utils/errors';
import type { HapticKind } from '../deviceAdapters';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(kind: HapticKind): void {
  HAPTIC_EFFECTS[kind]().catch(logError);
}
