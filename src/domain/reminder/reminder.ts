import * as z from 'zod';

import { idSchema } from '@/domain/fieldSchemas';
import { CADENCES } from '@/domain/task/task';

/** The record that a reminder is about, and that a tap on its notification opens. */
export const reminderTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('task'), taskId: idSchema, cadence: z.enum(CADENCES) }),
  z.object({ kind: z.literal('meterReading'), rigId: idSchema, weekIndex: z.int() }),
]);
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export type Reminder = ReminderTarget & { fireAt: Date; title: string; body: string };

/** Returns an ID that is stable per target, so that scheduling again replaces the notification. */
export function getNotificationId(target: ReminderTarget): string {
  return target.kind === 'task'
    ? `task/${target.taskId}/${target.cadence}`
    : `meterReading/${target.rigId}/${target.weekIndex}`;
}
