import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import {
  describeOmittedRows,
  describeSkippedRows,
  listImportNotices,
} from '@/domain/csv/importText';
import { useTextContext } from '@/hooks/useGarage';
import { joinParts } from '@/utils/text';
import type { ImportStepProps } from './useCsvImport';

export function ImportNotices({ draft }: Pick<ImportStepProps, 'draft'>): ReactNode {
  const { formatter, settings } = useTextContext();
  const { file, rig, choices, preview } = draft;
  const columns = { headers: file.table.headers, columnRoles: choices.columnRoles };
  const warning = describeOmittedRows(preview, formatter);
  const information = joinParts(
    [
      describeSkippedRows(preview.selection, choices.includesExpenses, formatter),
      ...listImportNotices(columns, preview, { rig, homeCurrency: settings.currency }),
    ],
    ' ',
  );

  return (
    <>
      {warning ? <Banner icon="alert-outline" color="statusDueSoon" message={warning} /> : null}
      {information ? <Banner icon="information-outline" message={information} /> : null}
    </>
  );
}
