import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { JobFooter } from '@/components/common/JobFooter';
import type { Garage } from '@/domain/garage';
import { useFileExport } from '@/hooks/useFileExport';
import { useAdapters } from '@/hooks/useServices';
import { CSV_MIME_TYPE, writeServiceLogFile } from '@/lib/csv/writeServiceLogFile';

type CsvExportFooterProps = Pick<Garage, 'rigs' | 'serviceEntries'>;

export function CsvExportFooter(records: CsvExportFooterProps): ReactNode {
  const adapters = useAdapters();
  const { job, startShare, startSave } = useFileExport({
    mimeType: CSV_MIME_TYPE,
    savedMessage: 'CSV file saved',
    failureMessage:
      'Couldn’t export the log. Check that your phone has free storage and try again.',
    writeFile: async (jobContext) => ({
      location: await writeServiceLogFile(adapters, records, jobContext),
    }),
  });

  return (
    <JobFooter job={job}>
      {startSave && <Button label="Save to a folder" variant="secondary" onPress={startSave} />}
      <Button label="Share CSV file" icon="export-variant" onPress={startShare} />
    </JobFooter>
  );
}
