import * as z from 'zod';

import {
  createOptionalNumberSchema,
  createRequiredNumberSchema,
  createRequiredTextSchema,
  formatNumberInput,
  type NumberRules,
} from '@/domain/inputSchemas';
import type { TextContext } from '@/domain/textContext';
import type { PressureUnit } from '@/domain/units';
import type { CalendarDate } from '@/utils/calendarDate';
import type { NumberSeparators } from '@/utils/parseNumber';
import { parseDotCode } from './dotCode';
import { getPressureRules, resolveEditedPsi } from './pressure';
import type { Tire } from './tire';
import { formatPressureValue } from './tireText';

export interface TireFormValues {
  position: string;
  dotCode: string;
  brand: string;
  size: string;
  targetPressure: string;
  maxAgeYears: string;
}

export type TireInput = Omit<Tire, 'id' | 'rigId' | 'removed' | 'removedDate'>;

export interface TireFormContext {
  separators: NumberSeparators;
  unit: PressureUnit;
  today: CalendarDate;
}

const DOT_CODE_MESSAGE = "Enter the DOT code's last 4 digits as week and year";
const AGE_LIMIT_RULES: NumberRules = { maxFractionDigits: 1, maxValue: 99, isPositive: true };

/** `sourceTire` is the tire whose values prefilled the form. */
export function createTireFormSchema(
  { separators, unit, today }: TireFormContext,
  sourceTire?: Tire,
): z.ZodType<TireInput, TireFormValues> {
  const targetRules = { ...getPressureRules(unit), isPositive: true };
  return z
    .object({
      position: createRequiredTextSchema('Enter where this tire is on the rig'),
      dotCode: z.string().transform((text, context) => {
        const parsedCode = parseDotCode(text, today);
        if (!parsedCode) context.addIssue({ code: 'custom', message: DOT_CODE_MESSAGE });
        return parsedCode ?? z.NEVER;
      }),
      brand: z.string().trim(),
      size: z.string().trim(),
      targetPressure: createRequiredNumberSchema(
        separators,
        targetRules,
        'Enter the target pressure',
      ),
      maxAgeYears: createOptionalNumberSchema(separators, AGE_LIMIT_RULES),
    })
    .transform(({ dotCode: parsedCode, targetPressure, ...fields }) => ({
      ...fields,
      ...parsedCode,
      targetPsi: resolveEditedPsi(targetPressure, unit, sourceTire?.targetPsi),
    }));
}

export function createTireFormValues(tire: Tire, context: TextContext): TireFormValues {
  return {
    position: tire.position,
    dotCode: tire.dotCode,
    brand: tire.brand,
    size: tire.size,
    targetPressure: formatPressureValue(tire.targetPsi, context),
    maxAgeYears: formatNumberInput(tire.maxAgeYears, context.formatter),
  };
}

/** Copies the brand, size, target and age limit of `similarTire`. Each tire has its own DOT code. */
export function createNewTireFormValues(
  position: string,
  similarTire: Tire | null,
  context: TextContext,
): TireFormValues {
  const sharedValues = similarTire
    ? createTireFormValues(similarTire, context)
    : { brand: '', size: '', targetPressure: '', maxAgeYears: '' };
  return { ...sharedValues, position, dotCode: '' };
}
