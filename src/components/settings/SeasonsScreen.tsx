import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Columns } from '@/components/common/Columns';
import { ErrorText } from '@/components/common/ErrorText';
import { Hint } from '@/components/common/Hint';
import { Section } from '@/components/common/Section';
import { FormScreen } from '@/components/form/FormScreen';
import { RadioChips } from '@/components/input/ChipGroup';
import { createOptions } from '@/components/input/options';
import { SelectBox } from '@/components/input/Select';
import { SEASON_LABELS, SEASONS, type SeasonStartMonths } from '@/domain/season/season';
import {
  DEFAULT_START_MONTHS,
  type Hemisphere,
  HEMISPHERE_LABELS,
  type Settings,
  settingsSchema,
} from '@/domain/settings/settings';
import { updateSettings } from '@/domain/settings/settingsChanges';
import type { SaveResult } from '@/hooks/useFormSubmission';
import { useCommitChange, useTextContext } from '@/hooks/useGarage';

const HEMISPHERE_OPTIONS = createOptions(HEMISPHERE_LABELS);
const formSchema = settingsSchema.pick({ hemisphere: true, seasonStartMonths: true });

export function SeasonsScreen(): ReactNode {
  const { formatter, settings } = useTextContext();
  const commitChange = useCommitChange();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: formSchema.parse(settings),
  });
  const [hemisphere, startMonths] = useWatch({
    control: form.control,
    name: ['hemisphere', 'seasonStartMonths'],
  });
  const monthOptions = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatter.formatMonth(index + 1),
  }));

  function setStartMonths(months: SeasonStartMonths): void {
    form.setValue('seasonStartMonths', months, { shouldDirty: true, shouldValidate: true });
  }

  function setHemisphere(value: Hemisphere): void {
    form.setValue('hemisphere', value, { shouldDirty: true });
    setStartMonths(DEFAULT_START_MONTHS[value]);
  }

  async function saveSeasons(fields: Partial<Settings>): Promise<SaveResult> {
    await commitChange((garage) => updateSettings(garage, fields));
    return { message: 'Seasons saved' };
  }

  return (
    <FormScreen title="Seasons" form={form} onSave={saveSeasons}>
      <RadioChips
        label="Hemisphere"
        options={HEMISPHERE_OPTIONS}
        value={hemisphere}
        onChange={setHemisphere}
      />
      <Section title="Each season starts on the 1st of">
        <Columns>
          {SEASONS.map((season) => (
            <SelectBox
              key={season}
              label={SEASON_LABELS[season]}
              options={monthOptions}
              value={startMonths[season]}
              onChange={(month) => setStartMonths({ ...startMonths, [season]: month })}
            />
          ))}
        </Columns>
        <ErrorText message={form.formState.errors.seasonStartMonths?.message} />
      </Section>
      <Hint>
        After a change, seasonal tasks are worked out again from the date each was last done. A
        season you skipped may come due again.
      </Hint>
    </FormScreen>
  );
}
