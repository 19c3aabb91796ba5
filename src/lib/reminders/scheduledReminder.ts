import * as z from 'zod';

import { idSchema, timestampSchema } from '@/domain/fieldSchemas';
import { getNotificationId, type Reminder } from '@/domain/reminder/reminder';
import { CADENCES } from '@/domain/task/task';

export const scheduledReminderSchema = z.object({
  notificationId: idSchema,
  /** `null`, as is `cadence`, for a meter reading reminder. */
  taskId: idSchema.nullable(),
  cadence: z.enum(CADENCES).nullable(),
  fireAt: timestampSchema,
  title: z.string(),
  body: z.string(),
  /** Set for a meter cadence, whose record stays after firing so that it notifies once per status. */
  notifiedStatus: z.enum(['due_soon', 'overdue']).optional(),
});
export type ScheduledReminder = z.infer<typeof scheduledReminderSchema>;

export function toScheduledReminder(
  reminder: Reminder & Pick<ScheduledReminder, 'notifiedStatus'>,
): ScheduledReminder {
  const { taskId, cadence } = reminder.kind === 'task' ? reminder : { taskId: null, cadence: null };
  const { fireAt, title, body, notifiedStatus } = reminder;
  return {
    notificationId: getNotificationId(reminder),
    taskId,
    cadence,
    fireAt: fireAt.toISOString(),
    title,
    body,
    notifiedStatus,
  };
}
