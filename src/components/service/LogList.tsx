import { type ReactNode, useCallback } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { getRecordKey } from '@/components/common/listSections';
import type { Rig } from '@/domain/rig/rig';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { LogToolbar } from './LogToolbar';
import { ServiceRow } from './ServiceRow';
import type { ServiceLogState } from './useServiceLog';

interface LogListProps {
  log: ServiceLogState;
  rig: Rig;
}

export function LogList({ log, rig }: LogListProps): ReactNode {
  const renderRow = useCallback(
    (entry: ServiceEntry) => <ServiceRow entry={entry} rig={rig} isYearHidden />,
    [rig],
  );

  return (
    <GroupedList
      sections={log.sections}
      getKey={getRecordKey}
      renderRow={renderRow}
      header={<LogToolbar log={log} rigId={rig.id} />}
      footer={
        log.sections.length === 0 && (
          <EmptyState
            icon="magnify"
            title="No services match"
            message="Try other words, another system or another year."
          >
            <Button label="Show all services" variant="outline" onPress={log.showAllEntries} />
          </EmptyState>
        )
      }
    />
  );
}
