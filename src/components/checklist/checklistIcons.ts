import type { IconName } from '@/constants/icons';
import type { ChecklistKind } from '@/domain/checklist/checklist';

export const CHECKLIST_KIND_ICONS: Record<ChecklistKind, IconName> = {
  winterize: 'snowflake',
  dewinterize: 'white-balance-sunny',
  other: 'format-list-checks',
};
