import { formatMeterValue, getMeterUnit } from '@/domain/meter/meterText';
import type { Formatter } from '@/utils/formatter';
import type { StatusContext } from './cadenceStatus';
import type { Task } from './task';
import type { TaskInput } from './taskChanges';

/**
 * Returns a warning if `input` changes the baseline of `task` to a reading above the current meter.
 * Either the meter is out of date, or the reading has a typo that would postpone every reminder.
 */
export function getBaselineWarning(
  task: Task,
  { meterKind, lastDoneMeter }: TaskInput,
  { rig, meters }: StatusContext,
  formatter: Formatter,
): string | null {
  if (meterKind === null || lastDoneMeter === null) return null;
  const currentReading = meters[meterKind];
  const isChanged = lastDoneMeter !== task.lastDoneMeter;
  if (!isChanged || currentReading === null || lastDoneMeter <= currentReading) return null;

  const unit = getMeterUnit(rig, meterKind);
  const baselineText = formatMeterValue(lastDoneMeter, unit, formatter);
  const currentText = formatMeterValue(currentReading, unit, formatter);
  return `Last done at ${baselineText} is higher than this rig’s latest reading, ${currentText}. If it’s right, update the meters after saving.`;
}
