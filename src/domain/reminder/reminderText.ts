import type { Rig } from '@/domain/rig/rig';
import type { CadenceStatus, DateDueStatus } from '@/domain/task/cadenceStatus';
import type { TaskStatus } from '@/domain/task/taskStatus';
import { describeCadenceStatus } from '@/domain/task/taskText';
import type { TextContext } from '@/domain/textContext';
import { type CalendarDate, countDaysBetween } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import { joinParts } from '@/utils/text';
import type { Reminder } from './reminder';

type ReminderText = Pick<Reminder, 'title' | 'body'>;
type RigTask = Pick<TaskStatus, 'task' | 'rig'>;

export function describeTaskReminder(
  { task, rig }: RigTask,
  cadence: CadenceStatus,
  context: TextContext,
): ReminderText {
  return {
    title: joinParts([task.title, rig.name]),
    body: describeCadenceStatus(cadence, rig, context),
  };
}

/** Describes `cadence` as it will be on `fireDate`, which is never before its lead window. */
export function describeDateReminder(
  rigTask: RigTask,
  cadence: DateDueStatus,
  fireDate: CalendarDate,
  context: TextContext,
): ReminderText {
  const remainingDays = countDaysBetween(fireDate, cadence.dueDate);
  const status = remainingDays < 0 ? 'overdue' : 'due_soon';
  return describeTaskReminder(rigTask, { ...cadence, remainingDays, status }, context);
}

export function describeMeterReadingReminder(
  rig: Rig,
  readingDate: CalendarDate,
  formatter: Formatter,
): ReminderText {
  return {
    title: joinParts(['Update meters', rig.name]),
    body: `The last reading was on ${formatter.formatDate(readingDate)}. Add a new one to see what’s due.`,
  };
}
