import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet } from '@/components/common/ModalSheet';
import { Chip } from '@/components/input/Chip';
import { useSheetState } from '@/hooks/useSheetState';
import { openCsvScreen } from './serviceNavigation';

const MENU_ITEMS = [
  {
    operation: 'import',
    icon: 'file-import-outline',
    title: 'Import from CSV',
    subtitle: 'Add services from a spreadsheet or another app',
  },
  {
    operation: 'export',
    icon: 'file-export-outline',
    title: 'Export to CSV',
    subtitle: 'Open this log in a spreadsheet',
  },
] as const;

interface CsvMenuProps {
  rigId: string;
}

export function CsvMenu({ rigId }: CsvMenuProps): ReactNode {
  const { isSheetOpen, openSheet, closeSheet } = useSheetState();

  return (
    <>
      <Chip
        icon="swap-vertical"
        label="CSV"
        accessibilityLabel="CSV import and export"
        onPress={openSheet}
      />
      {isSheetOpen && (
        <ModalSheet title="Spreadsheets" onClose={closeSheet}>
          <Card>
            {MENU_ITEMS.map(({ operation, ...rowProps }) => (
              <ListRow
                key={operation}
                {...rowProps}
                hasChevron
                onPress={() => {
                  closeSheet();
                  openCsvScreen(operation, rigId);
                }}
              />
            ))}
          </Card>
        </ModalSheet>
      )}
    </>
  );
}
