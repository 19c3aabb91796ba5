import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { EmptyState } from '@/components/common/EmptyState';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { createRigOptions } from '@/components/input/options';
import { SelectRow } from '@/components/input/Select';
import { openServiceForm } from '@/components/service/serviceNavigation';
import { RIG_TYPE_ICONS } from '@/constants/icons';
import { EXPORT_HEADERS } from '@/domain/csv/serviceLogCsv';
import { listRigEntries } from '@/domain/service/serviceLog';
import { useGarage } from '@/hooks/useGarage';
import { findById } from '@/utils/records';
import { CsvExportFooter } from './CsvExportFooter';
import { EntrySummary } from './EntrySummary';
import { NoRigsScreen } from './NoRigsScreen';

const TITLE = 'Export service log';

interface ExportScreenProps {
  rigId?: string;
}

export function ExportScreen({ rigId }: ExportScreenProps): ReactNode {
  const { rigs, serviceEntries } = useGarage('rigs', 'serviceEntries');
  const [selectedRigId, setSelectedRigId] = useState(rigId || null);
  const rig = findById(rigs, selectedRigId);
  const entries = useMemo(
    () => (rig ? listRigEntries(serviceEntries, rig.id) : serviceEntries),
    [rig, serviceEntries],
  );

  if (rigs.length === 0) {
    return (
      <NoRigsScreen title={TITLE} message="Once a rig has services, you can export them here." />
    );
  }
  if (selectedRigId && !rig) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScreenScrollView>
        <Card>
          <SelectRow
            icon={rig ? RIG_TYPE_ICONS[rig.type] : 'garage-variant'}
            label="Rig"
            options={[{ value: null, label: 'All rigs' }, ...createRigOptions(rigs)]}
            value={selectedRigId}
            onChange={setSelectedRigId}
          />
          {entries.length > 0 && <EntrySummary entries={entries} />}
        </Card>
        {entries.length > 0 ? (
          <Section title="The file">
            <Card>
              <DetailRow
                label="Format"
                value="CSV, for Excel, Numbers or Google Sheets. Chockbook can import it again."
              />
              <DetailRow label="Columns" value={EXPORT_HEADERS.join(', ')} />
              <DetailRow
                label="Not included"
                value="Receipt photos, tasks, tires and checklists. A backup holds everything."
              />
            </Card>
          </Section>
        ) : (
          <EmptyState
            icon="table-arrow-right"
            title="No services to export"
            message="Log a service or import your history first."
          >
            {rig && <Button label="Log service" onPress={() => openServiceForm(rig.id)} />}
          </EmptyState>
        )}
      </ScreenScrollView>
      {entries.length > 0 && <CsvExportFooter rigs={rig ? [rig] : rigs} serviceEntries={entries} />}
    </Screen>
  );
}
