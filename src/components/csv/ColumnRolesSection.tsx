import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { createOptions } from '@/components/input/options';
import { SelectRow } from '@/components/input/Select';
import { getExcerpt } from '@/domain/csv/cells/cellExcerpt';
import { assignColumnRole, COLUMN_ROLE_LABELS, type ColumnRole } from '@/domain/csv/columnRole';
import { type CsvTable, getCell, getColumnName } from '@/domain/csv/csvTable';
import { formatCount } from '@/utils/text';

const ROLE_DESCRIPTIONS: Partial<Record<ColumnRole, string>> = {
  cost: 'Several cost columns are added up',
  costPart: 'Labor, parts or tax. Added up when a row has no cost',
  labeledNote: 'Added to the notes with its heading',
};

const ROLE_OPTIONS = createOptions(COLUMN_ROLE_LABELS).map((option) => ({
  ...option,
  description: ROLE_DESCRIPTIONS[option.value],
}));

/** Returns the first value of each column that has one. */
function listColumnSamples({ headers, rows }: CsvTable): { columnIndex: number; sample: string }[] {
  return headers.flatMap((_header, columnIndex) => {
    const sampleRow = rows.find((row) => row.cells[columnIndex]);
    return sampleRow ? { columnIndex, sample: getExcerpt(getCell(sampleRow, columnIndex)) } : [];
  });
}

interface ColumnRolesSectionProps {
  table: CsvTable;
  columnRoles: ColumnRole[];
  onChange: (columnRoles: ColumnRole[]) => void;
}

export function ColumnRolesSection({
  table,
  columnRoles,
  onChange,
}: ColumnRolesSectionProps): ReactNode {
  const samples = useMemo(() => listColumnSamples(table), [table]);
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);
  const isExpanded = isExpandedByUser ?? !table.columnRoles.includes('date');
  if (samples.length === 0) return null;

  const usedRoles = samples
    .map(({ columnIndex }) => columnRoles[columnIndex] ?? 'ignored')
    .filter((role) => role !== 'ignored');
  const toggleLabel = isExpanded ? 'Hide' : 'Change';

  return (
    <Section title="Columns">
      <Card>
        <ListRow
          title={`${formatCount(usedRoles.length, 'column')} used`}
          subtitle={[...new Set(usedRoles)].map((role) => COLUMN_ROLE_LABELS[role]).join(', ')}
          action={
            <Button
              label={toggleLabel}
              accessibilityLabel={`${toggleLabel} columns`}
              variant="outline"
              isSmall
              onPress={() => setIsExpandedByUser(!isExpanded)}
            />
          }
        />
        {isExpanded &&
          samples.map(({ columnIndex, sample }) => (
            <SelectRow
              key={columnIndex}
              label={getExcerpt(getColumnName(table.headers, columnIndex))}
              subtitle={sample}
              options={ROLE_OPTIONS}
              value={columnRoles[columnIndex] ?? 'ignored'}
              onChange={(role) => onChange(assignColumnRole(columnRoles, columnIndex, role))}
            />
          ))}
      </Card>
    </Section>
  );
}
