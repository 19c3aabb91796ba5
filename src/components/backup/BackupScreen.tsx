import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { BackupExportFooter } from './BackupExportFooter';
import { RecordCountTable } from './RecordCountTable';
import { useBackupStatus } from './useBackupStatus';
import { useWholeGarage } from './useWholeGarage';

export function BackupScreen(): ReactNode {
  const garage = useWholeGarage();
  const { lastExportText } = useBackupStatus();

  return (
    <Screen>
      <ScreenHeader title="Back up" />
      <ScreenScrollView>
        <Card>
          <ListRow
            icon="archive-arrow-up-outline"
            title="Every record and photo in one file"
            subtitle={lastExportText}
          />
        </Card>
        <Hint>
          Keep the file somewhere other than this phone, such as a computer or a cloud drive, and
          check that it arrived. Anyone who has the file can read it.
        </Hint>
        <Section title="In the backup">
          <RecordCountTable columns={[{ records: garage }]} />
        </Section>
      </ScreenScrollView>
      <BackupExportFooter contents={{ scope: 'garage', garage }} shareLabel="Share backup file" />
    </Screen>
  );
}
