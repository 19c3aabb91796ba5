import type { ChecklistTemplate } from '@/domain/checklist/checklist';
import type { Garage } from '@/domain/garage';
import { hasDateCadence, hasSeasonCadence, type Task } from '@/domain/task/task';
import { foldText } from '@/utils/foldText';
import { type CopyRigs, isMeterUnavailable } from './taskCopy';

type ExclusionReason = 'duplicate' | 'no_generator';

/** A task or a checklist template of the source rig. */
export type CopyCandidate = ({ task: Task } | { template: ChecklistTemplate }) & {
  /** Unique across both collections. */
  key: string;
  title: string;
  /** `null` if the record can be copied. */
  exclusionReason: ExclusionReason | null;
};

function normalizeTitle(title: string): string {
  return foldText(title).trim().replace(/\s+/g, ' ');
}

function listTaskCandidates(tasks: Task[], { sourceRig, targetRig }: CopyRigs): CopyCandidate[] {
  const activeTasks = tasks.filter((task) => !task.archived);
  const targetTitles = new Set(
    activeTasks
      .filter(({ rigId }) => rigId === targetRig.id)
      .map(({ title }) => normalizeTitle(title)),
  );

  function getExclusionReason(task: Task): ExclusionReason | null {
    if (targetTitles.has(normalizeTitle(task.title))) return 'duplicate';
    const hasOtherCadence = hasDateCadence(task) || hasSeasonCadence(task);
    return isMeterUnavailable(task, targetRig) && !hasOtherCadence ? 'no_generator' : null;
  }

  return activeTasks
    .filter(({ rigId }) => rigId === sourceRig.id)
    .map((task) => ({
      task,
      key: `task/${task.id}`,
      title: task.title,
      exclusionReason: getExclusionReason(task),
    }));
}

function listTemplateCandidates(
  templates: ChecklistTemplate[],
  { sourceRig, targetRig }: CopyRigs,
): CopyCandidate[] {
  const targetNames = new Set(
    templates.filter(({ rigId }) => rigId === targetRig.id).map(({ name }) => normalizeTitle(name)),
  );
  return templates
    .filter(({ rigId }) => rigId === sourceRig.id)
    .map((template) => ({
      template,
      key: `template/${template.id}`,
      title: template.name,
      exclusionReason: targetNames.has(normalizeTitle(template.name)) ? 'duplicate' : null,
    }));
}

/** Returns the unarchived tasks and the templates of `rigs.sourceRig`. */
export function listCopyCandidates(
  garage: Pick<Garage, 'tasks' | 'checklistTemplates'>,
  rigs: CopyRigs,
): CopyCandidate[] {
  return [
    ...listTaskCandidates(garage.tasks, rigs),
    ...listTemplateCandidates(garage.checklistTemplates, rigs),
  ];
}

export function isCopyable(candidate: CopyCandidate): boolean {
  return candidate.exclusionReason === null;
}
