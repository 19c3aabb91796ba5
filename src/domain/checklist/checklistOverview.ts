import type { Garage } from '@/domain/garage';
import { findById } from '@/utils/records';
import type { ChecklistRun, ChecklistTemplate } from './checklist';
import { findUnfinishedRun, type FinishedRun, isFinished, listFinishedRuns } from './checklistRuns';

export interface TemplateSummary {
  template: ChecklistTemplate;
  unfinishedRun: ChecklistRun | undefined;
  lastFinishedRun: FinishedRun | undefined;
}

interface ChecklistOverview {
  templateSummaries: TemplateSummary[];
  /** Unfinished runs whose template was deleted. */
  orphanedRuns: ChecklistRun[];
  /** Newest first. */
  finishedRuns: FinishedRun[];
}

export function getChecklistOverview(
  garage: Pick<Garage, 'checklistTemplates' | 'checklistRuns'>,
  rigId: string,
): ChecklistOverview {
  const templates = garage.checklistTemplates.filter((template) => template.rigId === rigId);
  const runs = garage.checklistRuns.filter((run) => run.rigId === rigId);
  const unfinishedRuns = runs.filter((run) => !isFinished(run));
  const finishedRuns = listFinishedRuns(runs);

  return {
    templateSummaries: templates.map((template) => ({
      template,
      unfinishedRun: findUnfinishedRun(unfinishedRuns, template.id),
      lastFinishedRun: finishedRuns.find((run) => run.templateId === template.id),
    })),
    orphanedRuns: unfinishedRuns.filter((run) => !findById(templates, run.templateId)),
    finishedRuns,
  };
}
