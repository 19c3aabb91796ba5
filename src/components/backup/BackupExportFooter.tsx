import { type ReactNode, useState } from 'react';

import { ErrorText } from '@/components/common/ErrorText';
import { ExportFooter } from '@/components/common/ExportFooter';
import { BACKUP_MIME_TYPE } from '@/domain/backup/backup';
import { useFileExport } from '@/hooks/useFileExport';
import { useServices } from '@/hooks/useServices';
import { type BackupContents, writeBackup } from '@/lib/backup/writeBackup';
import { formatCount } from '@/utils/text';

interface BackupExportFooterProps {
  contents: BackupContents;
  shareLabel: string;
}

export function BackupExportFooter({ contents, shareLabel }: BackupExportFooterProps): ReactNode {
  const { adapters, backupStatusStore } = useServices();
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);
  const fileExport = useFileExport({
    mimeType: BACKUP_MIME_TYPE,
    failureMessage: 'Couldn’t export the file. Check that there’s free storage and try again.',
    writeFile: (jobContext) => writeBackup(adapters, contents, jobContext),
    onExported: (backup) => {
      setMissingPhotoCount(backup.missingPhotoCount);
      if (contents.scope === 'garage') backupStatusStore.recordExport();
    },
  });

  return (
    <ExportFooter fileExport={fileExport} shareLabel={shareLabel}>
      {missingPhotoCount > 0 && (
        <ErrorText
          align="center"
          message={`Exported without ${formatCount(missingPhotoCount, 'photo')} that this phone no longer has.`}
        />
      )}
    </ExportFooter>
  );
}
