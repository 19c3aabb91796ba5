import { type ReactNode, useMemo } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { GroupedList } from '@/components/common/GroupedList';
import { Hint } from '@/components/common/Hint';
import { JobFooter } from '@/components/common/JobFooter';
import { ListRow } from '@/components/common/ListRow';
import type { ListSection } from '@/components/common/listSections';
import { Section } from '@/components/common/Section';
import { describeMissingColumn } from '@/domain/csv/importText';
import { useFormatter } from '@/hooks/useServices';
import { ColumnRolesSection } from './ColumnRolesSection';
import { DateOrderQuestion } from './DateOrderQuestion';
import { EntrySummary } from './EntrySummary';
import { ImportEntryRow } from './ImportEntryRow';
import { ImportNotices } from './ImportNotices';
import { ImportOptionsCard } from './ImportOptionsCard';
import { getOmittedRowKey, type OmittedRow, renderOmittedRow } from './omittedRows';
import type { ImportStepProps } from './useCsvImport';

const PREVIEW_ENTRY_COUNT = 3;

export function ImportPreviewStep({ csvImport, draft }: ImportStepProps): ReactNode {
  const formatter = useFormatter();
  const { job, pickFile, updateDraft, importEntries } = csvImport;
  const { file, rig, choices } = draft;
  const { dateQuestion, newEntries, errors, duplicates } = draft.preview;
  const missingColumnMessage = describeMissingColumn(choices.columnRoles);
  const areDatesResolved = !missingColumnMessage && (!dateQuestion || choices.dateOrder !== null);
  const canImport = areDatesResolved && newEntries.length > 0;

  const sections = useMemo(
    (): ListSection<OmittedRow>[] => [
      { title: 'Rows that can’t be read', items: areDatesResolved ? errors : [] },
      { title: 'Already in the log', items: areDatesResolved ? duplicates : [] },
    ],
    [areDatesResolved, errors, duplicates],
  );

  function getFooterHint(): string {
    if (missingColumnMessage) return 'Choose the date column to continue.';
    if (!areDatesResolved) return 'Choose how the dates are written to continue.';
    return canImport
      ? `Adds to ${rig.name}’s log. Meters and tasks don’t change.`
      : 'There’s nothing new to import.';
  }

  const header = (
    <>
      <Card>
        <ListRow
          icon="file-delimited-outline"
          title={file.name}
          subtitle={file.table.layoutName}
          action={
            <Button
              label="Change"
              accessibilityLabel="Change file"
              variant="outline"
              isSmall
              onPress={pickFile}
            />
          }
        />
        {dateQuestion && (
          <DateOrderQuestion
            question={dateQuestion}
            value={choices.dateOrder}
            onChange={(dateOrder) => updateDraft({ dateOrder })}
          />
        )}
        {areDatesResolved && <EntrySummary entries={newEntries} />}
      </Card>
      {missingColumnMessage ? (
        <Banner icon="alert-outline" color="statusDueSoon" message={missingColumnMessage} />
      ) : null}
      {areDatesResolved && <ImportNotices draft={draft} />}
      {canImport && (
        <Section title="First entries">
          <Card>
            {newEntries.slice(0, PREVIEW_ENTRY_COUNT).map((entry) => (
              <ImportEntryRow key={entry.rowNumber} entry={entry} />
            ))}
          </Card>
        </Section>
      )}
      {areDatesResolved && (
        <Section title="Options">
          <ImportOptionsCard csvImport={csvImport} draft={draft} />
        </Section>
      )}
      <ColumnRolesSection
        table={file.table}
        columnRoles={choices.columnRoles}
        onChange={(columnRoles) => updateDraft({ columnRoles })}
      />
    </>
  );

  return (
    <>
      <GroupedList
        sections={sections}
        getKey={getOmittedRowKey}
        renderRow={renderOmittedRow}
        header={header}
      />
      <JobFooter job={job}>
        <Hint align="center">{getFooterHint()}</Hint>
        <Button
          label={
            canImport
              ? `Import ${formatter.formatGroupedCount(newEntries.length, 'entry', 'entries')}`
              : 'Import'
          }
          isDisabled={!canImport}
          onPress={importEntries}
        />
      </JobFooter>
    </>
  );
}
