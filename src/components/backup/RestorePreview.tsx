import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useFormatter } from '@/hooks/useServices';
import type { StagedBackup } from '@/lib/backup/stageBackup';
import { toCalendarDate } from '@/utils/calendarDate';
import { formatCount, formatList } from '@/utils/text';
import { RecordCountTable } from './RecordCountTable';
import { useWholeGarage } from './useWholeGarage';

interface RestorePreviewProps {
  backup: StagedBackup;
}

export function RestorePreview({ backup }: RestorePreviewProps): ReactNode {
  const garage = useWholeGarage();
  const exportDate = useFormatter().formatDate(toCalendarDate(backup.exportedAt));
  const isHandOver = backup.scope === 'rig';
  const comparisonColumns = [
    { title: 'Backup', records: backup.garage },
    { title: 'This phone', records: garage },
  ];

  return (
    <>
      <Card>
        <ListRow
          icon="file-check-outline"
          title={`${isHandOver ? 'Hand-over' : 'Backup'} from ${exportDate}`}
          subtitle={formatList(backup.garage.rigs.map((rig) => rig.name)) || 'No rigs'}
        />
      </Card>
      {isHandOver && (
        <Banner
          icon="information-outline"
          message="This rig will be added to your garage. Your own rigs and settings stay as they are."
        />
      )}
      {!isHandOver && garage.rigs.length > 0 && (
        <Banner
          icon="alert-outline"
          color="danger"
          message={`Restoring replaces your settings and all records of ${formatList(garage.rigs.map((rig) => rig.name))}.`}
        >
          <Button
            label="Back up first"
            variant="secondary"
            isSmall
            onPress={() => router.navigate('/backup')}
          />
        </Banner>
      )}
      {backup.missingPhotoCount > 0 && (
        <Banner
          icon="image-off-outline"
          message={`This file is missing ${formatCount(backup.missingPhotoCount, 'photo')}. Everything else can be restored.`}
        />
      )}
      <RecordCountTable columns={isHandOver ? [{ records: backup.garage }] : comparisonColumns} />
    </>
  );
}
