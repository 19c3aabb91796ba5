import type { MeterKind } from '@/domain/meter/meterReading';
import type { RigMeters } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import type { SeasonStartMonths } from '@/domain/season/season';
import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  countDaysBetween,
} from '@/utils/calendarDate';
import { roundToTenths } from '@/utils/numbers';
import { getDueSeason } from './seasonCadence';
import { hasDateInterval, type MeterTask, type Task } from './task';

export type Status = 'overdue' | 'due_soon' | 'not_started' | 'ok';

export interface StatusContext {
  rig: Rig;
  meters: RigMeters;
  seasonStartMonths: SeasonStartMonths;
  today: CalendarDate;
}

/** A cadence that is due at a meter reading. */
export interface MeterDueStatus {
  kind: 'reading';
  cadence: 'meter';
  status: Status;
  meterKind: MeterKind;
  interval: number;
  dueReading: number;
  /** Negative once the meter has passed `dueReading`. */
  remainingValue: number;
}

/** A cadence that is due on a date. */
export interface DateDueStatus {
  kind: 'date';
  cadence: 'date' | 'season';
  status: Status;
  dueDate: CalendarDate;
  leadDays: number;
  /** Negative after `dueDate`. */
  remainingDays: number;
}

/** A cadence whose due value cannot be computed without `missingInput`. */
export interface UnknownDueStatus {
  kind: 'unknown';
  cadence: 'meter' | 'date';
  status: 'not_started';
  missingInput: 'lastDoneDate' | 'lastDoneMeter' | 'currentReading' | 'generator';
}

export type CadenceStatus = MeterDueStatus | DateDueStatus | UnknownDueStatus;

function createUnknownStatus(
  cadence: UnknownDueStatus['cadence'],
  missingInput: UnknownDueStatus['missingInput'],
): UnknownDueStatus {
  return { kind: 'unknown', cadence, status: 'not_started', missingInput };
}

function classifyStatus(isOverdue: boolean, isWithinLead: boolean): Status {
  if (isOverdue) return 'overdue';
  return isWithinLead ? 'due_soon' : 'ok';
}

export function getMeterStatus(task: MeterTask, { rig, meters }: StatusContext): CadenceStatus {
  const { meterKind, meterInterval: interval } = task;
  const currentReading = meters[meterKind];
  if (meterKind === 'genHours' && !rig.hasGenerator)
    return createUnknownStatus('meter', 'generator');
  if (task.lastDoneMeter === null) return createUnknownStatus('meter', 'lastDoneMeter');
  if (currentReading === null) return createUnknownStatus('meter', 'currentReading');

  const dueReading = roundToTenths(task.lastDoneMeter + interval - task.meterOffset);
  const remainingValue = roundToTenths(dueReading - currentReading);
  const status = classifyStatus(remainingValue <= 0, remainingValue <= (task.meterLead ?? 0));
  return {
    kind: 'reading',
    cadence: 'meter',
    status,
    meterKind,
    interval,
    dueReading,
    remainingValue,
  };
}

function createDateDueStatus(
  cadence: DateDueStatus['cadence'],
  dueDate: CalendarDate,
  leadDays: number,
  today: CalendarDate,
): DateDueStatus {
  const remainingDays = countDaysBetween(today, dueDate);
  const status = classifyStatus(remainingDays < 0, remainingDays <= leadDays);
  return { kind: 'date', cadence, status, dueDate, leadDays, remainingDays };
}

function getDueDate(task: Task): CalendarDate | null {
  if (task.fixedDueDate !== null) return task.fixedDueDate;
  if (!hasDateInterval(task) || task.lastDoneDate === null) return null;
  const { lastDoneDate, dateInterval, dateUnit } = task;
  if (dateUnit === 'day') return addCalendarDays(lastDoneDate, dateInterval);
  return addCalendarMonths(lastDoneDate, dateUnit === 'year' ? dateInterval * 12 : dateInterval);
}

export function getDateStatus(task: Task, { today }: StatusContext): CadenceStatus {
  const dueDate = getDueDate(task);
  if (dueDate === null) return createUnknownStatus('date', 'lastDoneDate');
  return createDateDueStatus('date', dueDate, task.dateLeadDays ?? 0, today);
}

export function getSeasonStatus(
  task: Task,
  { rig, seasonStartMonths, today }: StatusContext,
): DateDueStatus {
  const { startDate } = getDueSeason(task, rig, seasonStartMonths);
  const dueStatus = createDateDueStatus('season', startDate, task.seasonLeadDays ?? 0, today);
  const isNotStarted = task.lastSeasonDone === null && dueStatus.status === 'ok';
  return isNotStarted ? { ...dueStatus, status: 'not_started' } : dueStatus;
}
