import type { IconName } from '@/constants/icons';
import type { Cadence } from '@/domain/task/task';

export const CADENCE_ICONS: Record<Cadence, IconName> = {
  meter: 'speedometer',
  date: 'calendar',
  season: 'snowflake',
};
