import type { ColorName } from '@/constants/theme';
import type { PressureLevel } from '@/domain/tire/tireStatus';

/** Only a level that is a warning has a color. */
export const PRESSURE_COLORS: Partial<Record<PressureLevel, ColorName>> = {
  warning: 'statusDueSoon',
  critical: 'statusOverdue',
};
