import { type ReactNode, useMemo, useState } from 'react';

import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/input/SwitchRow';
import { RIG_TYPE_ICONS } from '@/constants/icons';
import { exportRig } from '@/domain/backup/rigHandOver';
import type { Rig } from '@/domain/rig/rig';
import { BackupExportFooter } from './BackupExportFooter';
import { RecordCountTable } from './RecordCountTable';
import { useWholeGarage } from './useWholeGarage';

interface HandOverScreenProps {
  rig: Rig;
}

export function HandOverScreen({ rig }: HandOverScreenProps): ReactNode {
  const garage = useWholeGarage();
  const [includesCosts, setIncludesCosts] = useState(false);
  const rigGarage = useMemo(
    () => exportRig(garage, rig.id, { includesCosts }),
    [garage, rig.id, includesCosts],
  );

  return (
    <Screen>
      <ScreenHeader title="Hand over" />
      <ScreenScrollView>
        <Card>
          <ListRow
            icon={RIG_TYPE_ICONS[rig.type]}
            title={rig.name}
            subtitle="Its tasks, intervals and history, and nothing about your other rigs"
          />
          <SwitchRow
            label="Include costs and receipts"
            hint={
              includesCosts
                ? 'Receipts can show your address and card number.'
                : 'Prices you typed in notes, like “$12.99”, are left out too.'
            }
            value={includesCosts}
            onChange={setIncludesCosts}
          />
        </Card>
        <Hint>
          The buyer installs Chockbook, taps “Restore a backup” and chooses this file. The rig stays
          in your garage until you delete it.
        </Hint>
        <Section title="In the file">
          <RecordCountTable columns={[{ records: rigGarage }]} />
        </Section>
      </ScreenScrollView>
      <BackupExportFooter
        contents={{ scope: 'rig', garage: rigGarage }}
        shareLabel="Share with buyer"
      />
    </Screen>
  );
}
