import type { Garage } from '@/domain/garage';
import { getMeterStatus } from '@/domain/task/cadenceStatus';
import { hasMeterCadence } from '@/domain/task/task';
import { createStatusContext, isDue } from '@/domain/task/taskStatus';
import { toCalendarDate } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import type { Reminder } from './reminder';
import { describeTaskReminder } from './reminderText';

export type MeterReminder = Reminder & { notifiedStatus: 'due_soon' | 'overdue' };

/** Returns an immediate reminder for each meter cadence that is due, whether notified yet or not. */
export function listMeterReminders(
  garage: Garage,
  now: Date,
  formatter: Formatter,
): MeterReminder[] {
  const textContext = { formatter, settings: garage.settings };
  return garage.rigs.flatMap((rig) => {
    const context = createStatusContext(garage, rig, toCalendarDate(now));
    return garage.tasks.flatMap((task): MeterReminder[] => {
      if (task.rigId !== rig.id || task.archived || !hasMeterCadence(task)) return [];
      const cadence = getMeterStatus(task, context);
      if (!isDue(cadence.status)) return [];
      const text = describeTaskReminder({ task, rig }, cadence, textContext);
      return [
        {
          kind: 'task',
          taskId: task.id,
          cadence: 'meter',
          fireAt: now,
          notifiedStatus: cadence.status,
          ...text,
        },
      ];
    });
  });
}
