import type { ReactNode } from 'react';

import { ExportFooter } from '@/components/common/ExportFooter';
import type { Garage } from '@/domain/garage';
import { useFileExport } from '@/hooks/useFileExport';
import { useAdapters } from '@/hooks/useServices';
import { CSV_MIME_TYPE, writeServiceLogFile } from '@/lib/csv/writeServiceLogFile';

type CsvExportFooterProps = Pick<Garage, 'rigs' | 'serviceEntries'>;

export function CsvExportFooter(records: CsvExportFooterProps): ReactNode {
  const adapters = useAdapters();
  const fileExport = useFileExport({
    mimeType: CSV_MIME_TYPE,
    failureMessage:
      'Couldn’t export the log. Check that your phone has free storage and try again.',
    writeFile: async (jobContext) => ({
      location: await writeServiceLogFile(adapters, records, jobContext),
    }),
  });

  return <ExportFooter fileExport={fileExport} shareLabel="Share CSV file" />;
}
