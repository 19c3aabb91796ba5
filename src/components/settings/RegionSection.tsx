import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { createOptions, DISTANCE_UNIT_OPTIONS } from '@/components/input/options';
import { SelectRow } from '@/components/input/Select';
import { listCurrencyOptions } from '@/domain/settings/currencies';
import { HEMISPHERE_LABELS } from '@/domain/settings/settings';
import { PRESSURE_UNIT_LABELS } from '@/domain/units';
import { useGarage } from '@/hooks/useGarage';
import { useAdapters } from '@/hooks/useServices';
import { useSettingsUpdate } from './useSettingsUpdate';

const PRESSURE_OPTIONS = createOptions(PRESSURE_UNIT_LABELS);

export function RegionSection(): ReactNode {
  const { settings } = useGarage('settings');
  const { locale } = useAdapters();
  const saveSettings = useSettingsUpdate();
  const currencyOptions = listCurrencyOptions([
    settings.currency,
    locale.currencyCode ?? settings.currency,
  ]);

  return (
    <Section title="Units and seasons">
      <Card>
        <SelectRow
          icon="map-marker-distance"
          label="Distance"
          options={DISTANCE_UNIT_OPTIONS}
          value={settings.distanceUnit}
          onChange={(distanceUnit) => saveSettings({ distanceUnit })}
        />
        <SelectRow
          icon="gauge"
          label="Pressure"
          options={PRESSURE_OPTIONS}
          value={settings.pressureUnit}
          onChange={(pressureUnit) => saveSettings({ pressureUnit })}
        />
        <SelectRow
          icon="cash"
          label="Currency"
          options={currencyOptions}
          value={settings.currency}
          onChange={(currency) => saveSettings({ currency })}
        />
        <ListRow
          icon="sun-snowflake-variant"
          title="Seasons"
          value={HEMISPHERE_LABELS[settings.hemisphere]}
          hasChevron
          onPress={() => router.navigate('/settings/seasons')}
        />
      </Card>
      <Hint>
        Each rig keeps its own distance unit. Costs are never converted between currencies.
      </Hint>
    </Section>
  );
}
