import type { ReactNode } from 'react';

import type { FileExport } from '@/hooks/useFileExport';
import { Button } from './Button';
import { JobFooter } from './JobFooter';

interface ExportFooterProps {
  fileExport: FileExport;
  shareLabel: string;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function ExportFooter({ fileExport, shareLabel, children }: ExportFooterProps): ReactNode {
  const { job, startShare, startSave } = fileExport;
  return (
    <JobFooter job={job}>
      {children}
      {startSave && (
        <Button
          label="Save to a folder"
          icon="folder-outline"
          variant="secondary"
          onPress={startSave}
        />
      )}
      <Button label={shareLabel} icon="export-variant" onPress={startShare} />
    </JobFooter>
  );
}
