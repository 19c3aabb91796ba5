import type { TextContext } from '@/domain/textContext';
import type { PressureUnit } from '@/domain/units';
import { type CalendarDate, toCalendarDate } from '@/utils/calendarDate';
import {
  convertFromPsi,
  DEFICIT_THRESHOLDS,
  getPressureLevel,
  type MeasuredPressureLevel,
} from './pressure';
import { downsampleReadings } from './pressureHistory';
import type { PressureReading } from './tire';
import { formatPressure } from './tireText';

/** Every coordinate is a fraction of the plot's size, from its top left corner. */
interface ChartPoint {
  id: string;
  x: number;
  y: number;
  cold: boolean;
  level: MeasuredPressureLevel;
}

export interface PressureChartData {
  points: ChartPoint[];
  targetLabel: string;
  targetY: number;
  warningY: number;
  criticalY: number;
  /** Evenly spaced axis values in the owner's unit, from the top edge to the bottom edge. */
  ticks: number[];
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** The chart's text alternative for screen readers. */
  summary: string;
}

const BUCKET_COUNT = 30;
const AXIS_STEPS: Record<PressureUnit, number> = { psi: 10, kpa: 50 };
/** The axis covers at least this range around the target, so that both warning bands show. */
const MIN_AXIS_RATIOS = { lower: 0.86, upper: 1.03 };

function getAxisRange(
  psiValues: number[],
  targetPsi: number,
  unit: PressureUnit,
): [number, number] {
  const step = AXIS_STEPS[unit];
  const minValue = convertFromPsi(Math.min(...psiValues, targetPsi * MIN_AXIS_RATIOS.lower), unit);
  const maxValue = convertFromPsi(Math.max(...psiValues, targetPsi * MIN_AXIS_RATIOS.upper), unit);
  return [Math.floor(minValue / step) * step, Math.ceil(maxValue / step) * step];
}

/** `readings` must be ordered oldest first. Returns `null` if it is empty. */
export function buildPressureChart(
  readings: readonly PressureReading[],
  targetPsi: number,
  context: TextContext,
): PressureChartData | null {
  const firstReading = readings[0];
  const lastReading = readings.at(-1);
  if (!firstReading || !lastReading) return null;

  const { formatter, settings } = context;
  const samples = downsampleReadings(readings, BUCKET_COUNT);
  const psiValues = samples.map(({ psi }) => psi);
  const [axisMin, axisMax] = getAxisRange(psiValues, targetPsi, settings.pressureUnit);
  const startMs = new Date(firstReading.date).getTime();
  const durationMs = new Date(lastReading.date).getTime() - startMs;
  const startDate = toCalendarDate(firstReading.date);
  const endDate = toCalendarDate(lastReading.date);
  const targetLabel = `Target ${formatPressure(targetPsi, context)}`;
  const getY = (psi: number): number =>
    (axisMax - convertFromPsi(psi, settings.pressureUnit)) / (axisMax - axisMin);

  return {
    points: samples.map(({ id, date, psi, cold }) => ({
      id,
      x: durationMs === 0 ? 0.5 : (new Date(date).getTime() - startMs) / durationMs,
      y: getY(psi),
      cold,
      level: getPressureLevel(psi, targetPsi),
    })),
    targetLabel,
    targetY: getY(targetPsi),
    warningY: getY(targetPsi * (1 - DEFICIT_THRESHOLDS.warning / 100)),
    criticalY: getY(targetPsi * (1 - DEFICIT_THRESHOLDS.critical / 100)),
    ticks: [axisMax, (axisMin + axisMax) / 2, axisMin],
    startDate,
    endDate,
    summary: [
      `Pressure chart, ${formatter.formatDate(startDate)} to ${formatter.formatDate(endDate)}`,
      targetLabel,
      `Lowest ${formatPressure(Math.min(...psiValues), context)}`,
      `Highest ${formatPressure(Math.max(...psiValues), context)}`,
      `Latest ${formatPressure(lastReading.psi, context)}`,
    ].join('. '),
  };
}
