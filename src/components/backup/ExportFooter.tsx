import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { JobFooter } from '@/components/common/JobFooter';
import type { BackupContents } from '@/lib/backup/writeBackup';
import { formatCount } from '@/utils/text';
import { useBackupExport } from './useBackupExport';

interface ExportFooterProps {
  contents: BackupContents;
  shareLabel: string;
}

export function ExportFooter({ contents, shareLabel }: ExportFooterProps): ReactNode {
  const { job, missingPhotoCount, shareBackup, saveBackup } = useBackupExport(contents);
  return (
    <JobFooter job={job}>
      {missingPhotoCount > 0 && (
        <ErrorText
          align="center"
          message={`Exported without ${formatCount(missingPhotoCount, 'photo')} that this phone no longer has.`}
        />
      )}
      <Button label={shareLabel} icon="export-variant" onPress={shareBackup} />
      {saveBackup && (
        <Button
          label="Save to a folder"
          icon="folder-outline"
          variant="secondary"
          onPress={saveBackup}
        />
      )}
    </JobFooter>
  );
}
