import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { CHECKLIST_KIND_ICONS } from '@/constants/icons';
import type { ChecklistRun } from '@/domain/checklist/checklist';
import { describeRunDate, formatRunProgress } from '@/domain/checklist/checklistText';
import { useFormatter } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

interface RunRowProps {
  run: ChecklistRun;
}

export function RunRow({ run }: RunRowProps): ReactNode {
  const formatter = useFormatter();
  const today = useToday();

  return (
    <ListRow
      icon={CHECKLIST_KIND_ICONS[run.kind]}
      title={run.name}
      subtitle={describeRunDate(run, today, formatter)}
      value={formatRunProgress(run)}
      hasChevron
      onPress={() => router.navigate(`/runs/${run.id}`)}
    />
  );
}
