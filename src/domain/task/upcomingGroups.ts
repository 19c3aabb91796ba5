import type { MeterKind } from '@/domain/meter/meterReading';
import type { TextContext } from '@/domain/textContext';
import { convertDistance } from '@/domain/units';
import { compareDates, getFirstDayOfMonth, getMonth, getYear } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import { groupRecords } from '@/utils/records';
import type { Status } from './cadenceStatus';
import { findFirstDueDate, findMeterCadence, isDue, type TaskStatus } from './taskStatus';
import { describeTaskStatus, formatRemainingValue, STATUS_LABELS } from './taskText';

interface TaskGroup {
  title: string;
  items: TaskStatus[];
}

function groupByMonth(taskStatuses: readonly TaskStatus[], formatter: Formatter): TaskGroup[] {
  const datedTasks = taskStatuses
    .flatMap((taskStatus) => {
      const dueDate = findFirstDueDate(taskStatus.cadences);
      return dueDate ? { taskStatus, dueDate } : [];
    })
    .sort((left, right) => compareDates(left.dueDate, right.dueDate));
  const tasksByMonth = groupRecords(datedTasks, ({ dueDate }) =>
    getFirstDayOfMonth(getYear(dueDate), getMonth(dueDate)),
  );
  return [...tasksByMonth].map(([firstDay, monthTasks]) => ({
    title: formatter.formatMonthAndYear(firstDay),
    items: monthTasks.map(({ taskStatus }) => taskStatus),
  }));
}

/** Returns the tasks that are due on `meterKind`, least remaining first across distance units. */
function listByRemaining(taskStatuses: readonly TaskStatus[], meterKind: MeterKind): TaskStatus[] {
  return taskStatuses
    .flatMap((taskStatus) => {
      const cadence = findMeterCadence(taskStatus.cadences);
      if (cadence?.meterKind !== meterKind) return [];
      const remainingValue =
        meterKind === 'odometer'
          ? convertDistance(cadence.remainingValue, taskStatus.rig.odoUnit, 'km')
          : cadence.remainingValue;
      return { taskStatus, remainingValue };
    })
    .sort((left, right) => left.remainingValue - right.remainingValue)
    .map(({ taskStatus }) => taskStatus);
}

function createStatusGroup(taskStatuses: readonly TaskStatus[], status: Status): TaskGroup {
  return {
    title: STATUS_LABELS[status],
    items: taskStatuses.filter((taskStatus) => taskStatus.status === status),
  };
}

/** Puts each of the sorted `taskStatuses` in exactly one group. A group can be empty. */
export function groupUpcomingTasks(
  taskStatuses: readonly TaskStatus[],
  formatter: Formatter,
): TaskGroup[] {
  const laterTasks = taskStatuses.filter(({ status }) => !isDue(status));
  const undatedTasks = laterTasks.filter(({ cadences }) => !findFirstDueDate(cadences));
  const unscheduledTasks = undatedTasks.filter(({ cadences }) => !findMeterCadence(cadences));
  return [
    createStatusGroup(taskStatuses, 'overdue'),
    createStatusGroup(taskStatuses, 'due_soon'),
    ...groupByMonth(laterTasks, formatter),
    { title: 'By distance', items: listByRemaining(undatedTasks, 'odometer') },
    { title: 'By generator hours', items: listByRemaining(undatedTasks, 'genHours') },
    createStatusGroup(unscheduledTasks, 'not_started'),
  ];
}

/** Like `describeTaskStatus`, but names the date even if the meter decides an ok status. */
export function describeUpcomingTask(taskStatus: TaskStatus, context: TextContext): string {
  const { cadences, rig, status } = taskStatus;
  const dueDate = findFirstDueDate(cadences);
  const meterCadence = findMeterCadence(cadences);
  if (status !== 'ok' || !dueDate || !meterCadence) return describeTaskStatus(taskStatus, context);
  const remainingText = formatRemainingValue(meterCadence, rig, context.formatter);
  return `Due ${context.formatter.formatDate(dueDate)} or in ${remainingText}`;
}
