import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { JobFooter } from '@/components/common/JobFooter';
import type { FileLocation } from '@/device/fileStore';
import type { Garage } from '@/domain/garage';
import { useFeedback } from '@/hooks/useFeedback';
import { useJob } from '@/hooks/useJob';
import { useAdapters } from '@/hooks/useServices';
import { CSV_MIME_TYPE, writeServiceLogFile } from '@/lib/csv/writeServiceLogFile';

const EXPORT_FAILED_MESSAGE =
  'Couldn’t export the log. Check that your phone has free storage and try again.';

type ExportFooterProps = Pick<Garage, 'rigs' | 'serviceEntries'>;

export function ExportFooter(records: ExportFooterProps): ReactNode {
  const adapters = useAdapters();
  const { fileExchange } = adapters;
  const { showSuccess } = useFeedback();
  const job = useJob();

  function exportLog(deliverFile: (file: FileLocation) => Promise<void>): void {
    job.startJob(
      async (context) => deliverFile(await writeServiceLogFile(adapters, records, context)),
      EXPORT_FAILED_MESSAGE,
    );
  }

  async function saveFile(file: FileLocation): Promise<void> {
    if (await fileExchange.saveToDirectory?.(file)) showSuccess('CSV file saved');
  }

  return (
    <JobFooter job={job}>
      {fileExchange.saveToDirectory && (
        <Button label="Save to a folder" variant="secondary" onPress={() => exportLog(saveFile)} />
      )}
      <Button
        label="Share CSV file"
        icon="export-variant"
        onPress={() => exportLog((file) => fileExchange.shareFile(file, CSV_MIME_TYPE))}
      />
    </JobFooter>
  );
}
