import * as z from 'zod';

import {
  allowMissing,
  calendarDateSchema,
  idSchema,
  nonNegativeSchema,
} from '@/domain/fieldSchemas';
import { METER_KINDS, type MeterKind } from '@/domain/meter/meterReading';
import { RIG_SYSTEMS } from '@/domain/rig/rigSystem';
import { SEASONS } from '@/domain/season/season';

export const CADENCES = ['meter', 'date', 'season'] as const;
export type Cadence = (typeof CADENCES)[number];

export const DATE_UNITS = ['day', 'month', 'year'] as const;
export type DateUnit = (typeof DATE_UNITS)[number];

/** Limits intervals and leads, so that a due date keeps the four-digit year that sorting needs. */
export const MAX_DATE_UNIT_COUNT = 7500;

const dateUnitCountSchema = z.int().nonnegative().max(MAX_DATE_UNIT_COUNT);
const seasonYearSchema = z
  .templateLiteral([z.int(), '-', z.enum(SEASONS)])
  .check(z.regex(/^[1-9]\d{3}-/));

export const taskSchema = z.object({
  id: idSchema,
  rigId: idSchema,
  title: z.string(),
  system: z.enum(RIG_SYSTEMS),
  notes: z.string(),
  meterInterval: allowMissing(z.number().positive()),
  meterKind: allowMissing(z.enum(METER_KINDS)),
  meterLead: allowMissing(nonNegativeSchema),
  dateInterval: allowMissing(dateUnitCountSchema.positive()),
  dateUnit: allowMissing(z.enum(DATE_UNITS)),
  dateLeadDays: allowMissing(dateUnitCountSchema),
  /** A due date that overrides `dateInterval` until the next service. */
  fixedDueDate: allowMissing(calendarDateSchema),
  seasons: z.array(z.enum(SEASONS)),
  seasonLeadDays: allowMissing(dateUnitCountSchema),
  lastDoneDate: allowMissing(calendarDateSchema),
  lastDoneMeter: allowMissing(nonNegativeSchema),
  lastSeasonDone: allowMissing(seasonYearSchema),
  /** The part of `meterInterval` that had elapsed on a meter that was then replaced. */
  meterOffset: z.number().default(0),
  /** The service entry that set the baseline; `null` after a manual baseline or a replaced meter. */
  baselineServiceId: allowMissing(idSchema),
  archived: z.boolean(),
  /** If `null`, the rig's `createdAt` applies. */
  createdAt: allowMissing(calendarDateSchema),
});
export type Task = z.infer<typeof taskSchema>;

export type MeterTask = Task & { meterInterval: number; meterKind: MeterKind };
type DateIntervalTask = Task & { dateInterval: number; dateUnit: DateUnit };

export function hasMeterCadence(task: Task): task is MeterTask {
  return task.meterInterval !== null && task.meterKind !== null;
}

export function hasDateInterval(task: Task): task is DateIntervalTask {
  return task.dateInterval !== null && task.dateUnit !== null;
}

export function hasDateCadence(task: Task): boolean {
  return task.fixedDueDate !== null || hasDateInterval(task);
}

export function hasSeasonCadence(task: Task): boolean {
  return task.seasons.length > 0;
}
