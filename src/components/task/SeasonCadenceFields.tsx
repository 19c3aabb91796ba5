import type { ReactNode } from 'react';

import { CardContent } from '@/components/common/Card';
import { CheckboxChipsField, NumberField } from '@/components/form/fields';
import { createOptions } from '@/components/input/options';
import { SEASON_LABELS } from '@/domain/season/season';
import type { TaskForm } from './useTaskForm';

const SEASON_OPTIONS = createOptions(SEASON_LABELS);

interface SeasonCadenceFieldsProps {
  control: TaskForm['control'];
}

export function SeasonCadenceFields({ control }: SeasonCadenceFieldsProps): ReactNode {
  return (
    <CardContent>
      <CheckboxChipsField
        control={control}
        name="cadences.season.seasons"
        label="At the start of every"
        options={SEASON_OPTIONS}
      />
      <NumberField
        control={control}
        name="cadences.season.seasonLeadDays"
        label="Remind me"
        aria-label="Remind me, by season"
        unit="days before"
        isInteger
      />
    </CardContent>
  );
}
