import { describeTemplate } from '@/domain/checklist/checklistText';
import { describeIntervals } from '@/domain/task/intervalText';
import { hasDateInterval, hasMeterCadence, hasSeasonCadence } from '@/domain/task/task';
import type { Formatter } from '@/utils/formatter';
import { formatCount, joinParts } from '@/utils/text';
import type { CopyCandidate } from './copyCandidates';
import type { CopySelection } from './copyToRig';
import { adaptTask, type CopyRigs, isMeterUnavailable } from './taskCopy';

/** Describes what the copy of `candidate` has and lacks, or why `candidate` is excluded. */
export function describeCandidate(
  candidate: CopyCandidate,
  rigs: CopyRigs,
  formatter: Formatter,
): string {
  const { targetRig } = rigs;
  if (candidate.exclusionReason === 'duplicate') return `Already on ${targetRig.name}`;
  if (candidate.exclusionReason === 'no_generator') return `${targetRig.name} has no generator`;
  if ('template' in candidate) return describeTemplate(candidate.template);

  const { task } = candidate;
  const copy = adaptTask(task, rigs);
  const hasInterval = hasMeterCadence(copy) || hasDateInterval(copy) || hasSeasonCadence(copy);
  return joinParts([
    hasInterval && describeIntervals(copy, targetRig, formatter),
    isMeterUnavailable(task, targetRig) && 'Without generator hours',
    task.fixedDueDate !== null && 'Add its due date after copying',
  ]);
}

/** Returns "3 tasks and 1 checklist", or an empty string for an empty selection. */
export function describeSelection({ tasks, checklistTemplates }: CopySelection): string {
  return joinParts(
    [
      tasks.length > 0 && formatCount(tasks.length, 'task'),
      checklistTemplates.length > 0 && formatCount(checklistTemplates.length, 'checklist'),
    ],
    ' and ',
  );
}
