import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Hint } from '@/components/common/Hint';
import { JobFooter } from '@/components/common/JobFooter';
import { ListRow } from '@/components/common/ListRow';
import { ScreenScrollView } from '@/components/common/Screen';
import { MAX_ROW_COUNT } from '@/domain/csv/csvRows';
import { useFormatter } from '@/hooks/useServices';
import { MAX_CSV_MEGABYTES } from '@/lib/csv/readCsvFile';
import type { CsvImport } from './useCsvImport';

interface ImportStartStepProps {
  csvImport: CsvImport;
}

export function ImportStartStep({ csvImport }: ImportStartStepProps): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon="table-arrow-left"
          title="Bring your records along"
          message="Choose a CSV file. You’ll see what it holds before anything is added."
        />
        <Card>
          <ListRow
            icon="table-large"
            title="From a spreadsheet"
            subtitle="One service in each row, under headings like Date, Work done, Mileage and Cost. Save it as “CSV UTF-8”."
          />
          <ListRow
            icon="cellphone-arrow-down"
            title="From another app"
            subtitle="The CSV export of LubeLogger, Fuelly, Fuelio, Drivvo, Road Trip or Chockbook."
          />
        </Card>
        <Hint align="center">
          Up to {formatNumber(MAX_ROW_COUNT)} rows and {MAX_CSV_MEGABYTES} MB.
        </Hint>
      </ScreenScrollView>
      <JobFooter job={csvImport.job}>
        <Button label="Choose file" icon="file-outline" onPress={csvImport.pickFile} />
      </JobFooter>
    </>
  );
}
