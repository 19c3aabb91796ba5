import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { CHECKLIST_KIND_ICONS } from '@/constants/icons';
import type { TemplateSummary } from '@/domain/checklist/checklistOverview';
import { findUnfinishedRun, startRun } from '@/domain/checklist/checklistRuns';
import { describeTemplate, formatRunProgress } from '@/domain/checklist/checklistText';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { toCalendarDate } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

interface TemplateRowProps {
  summary: TemplateSummary;
}

export function TemplateRow({ summary }: TemplateRowProps): ReactNode {
  const { template, unfinishedRun, lastFinishedRun } = summary;
  const { adapters, formatter, garageStore } = useServices();
  const commitWithToast = useCommitWithToast();
  const today = useToday();
  const actionLabel = unfinishedRun ? 'Resume' : 'Start';
  const lastRunText =
    lastFinishedRun &&
    `Last run ${formatter.formatShortDate(toCalendarDate(lastFinishedRun.finishedAt), today)}`;

  async function openRun(): Promise<void> {
    if (!unfinishedRun) {
      const startedAt = adapters.clock.getNow().toISOString();
      const fields = { id: adapters.createId(), templateId: template.id, startedAt };
      await commitWithToast((garage) => startRun(garage, fields));
    }
    // After a double tap, the stored run is the one that the first tap started.
    const run = findUnfinishedRun(garageStore.getGarage().checklistRuns, template.id);
    if (run) router.navigate(`/runs/${run.id}`);
  }

  return (
    <ListRow
      icon={CHECKLIST_KIND_ICONS[template.kind]}
      title={template.name}
      status={
        unfinishedRun && {
          text: `In progress · ${formatRunProgress(unfinishedRun)}`,
          color: 'accent',
        }
      }
      subtitle={joinParts([describeTemplate(template), lastRunText])}
      onPress={() => router.navigate(`/checklists/${template.id}`)}
      action={
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${template.name}`}
          variant={unfinishedRun ? 'primary' : 'outline'}
          isSmall
          onPress={() => void openRun()}
        />
      }
    />
  );
}
