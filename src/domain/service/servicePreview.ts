import type { Garage } from '@/domain/garage';
import { parseMeterInput } from '@/domain/meter/readingForm';
import { hasMeterCadence, type Task } from '@/domain/task/task';
import { createStatusContext, getTaskStatus } from '@/domain/task/taskStatus';
import { describeDueValues } from '@/domain/task/taskText';
import type { CalendarDate } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import type { NumberSeparators } from '@/utils/parseNumber';
import { findById, getById } from '@/utils/records';
import { joinParts } from '@/utils/text';
import type { ServiceFormValues } from './serviceFormValues';
import { listLinkedTasks } from './serviceRecords';
import {
  applyServiceToTask,
  needsNextDueDate,
  precedesBaseline,
  type ServiceChange,
} from './taskEffects';

type PreviewValues = Pick<
  ServiceFormValues,
  'id' | 'rigId' | 'taskIds' | 'date' | 'odometer' | 'genHours' | 'nextDueDates'
>;

interface PreviewContext {
  garage: Pick<Garage, 'rigs' | 'tasks' | 'serviceEntries' | 'meterReadings' | 'settings'>;
  separators: NumberSeparators;
  formatter: Formatter;
  today: CalendarDate;
}

export interface TaskPreview {
  task: Task;
  /** "Next due at 49,600 mi or Jan 7, 2028" */
  summary: string;
  needsNextDueDate: boolean;
}

function describeOutcome(task: Task, change: ServiceChange, context: PreviewContext): string {
  const { garage, formatter, today } = context;
  const statusContext = createStatusContext(garage, getById(garage.rigs, task.rigId), today);
  const describeDue = (dueTask: Task): string =>
    describeDueValues(getTaskStatus(dueTask, statusContext), {
      formatter,
      settings: garage.settings,
    });

  const savedTask = applyServiceToTask(task, change, garage);
  if (savedTask.archived)
    return task.archived ? 'This task is archived' : 'Saving archives this task';
  if (savedTask === task) {
    const dueText = describeDue(task);
    return joinParts([
      precedesBaseline(task, change.service) && 'Done again since',
      dueText ? `Still due ${dueText}` : 'No change to when it’s due',
    ]);
  }

  const isReadingMissing = hasMeterCadence(task) && change.service[task.meterKind] === null;
  const dueText = describeDue(isReadingMissing ? { ...savedTask, lastDoneMeter: null } : savedTask);
  return dueText ? `Next due ${dueText}` : 'Saving marks this task done';
}

/** Returns what saving the form, which may be incomplete, would do to each linked task. */
export function previewLinkedTasks(values: PreviewValues, context: PreviewContext): TaskPreview[] {
  const { garage, separators } = context;
  const change = {
    service: {
      ...values,
      odometer: parseMeterInput(values.odometer, separators),
      genHours: parseMeterInput(values.genHours, separators),
    },
    original: findById(garage.serviceEntries, values.id),
    nextDueDates: values.nextDueDates,
  };
  return listLinkedTasks(garage.tasks, values).map((task) => ({
    task,
    summary: describeOutcome(task, change, context),
    needsNextDueDate: needsNextDueDate(task, change),
  }));
}
