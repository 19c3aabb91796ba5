import type { ReactNode } from 'react';

import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { AboutSection } from './AboutSection';
import { RecordsSection } from './RecordsSection';
import { RegionSection } from './RegionSection';
import { RemindersSection } from './RemindersSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <RemindersSection />
        <RecordsSection />
        <RegionSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
