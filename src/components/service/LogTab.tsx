import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenFooter, ScreenScrollView } from '@/components/common/Screen';
import type { LogFilter } from '@/domain/service/serviceLog';
import { useTabRig } from '@/hooks/useTabRig';
import { LogList } from './LogList';
import { LogServiceButton } from './LogServiceButton';
import { openCsvScreen } from './serviceNavigation';
import { useServiceLog } from './useServiceLog';

interface LogTabProps {
  initialFilter: LogFilter;
}

export function LogTab({ initialFilter }: LogTabProps): ReactNode {
  const rig = useTabRig();
  const log = useServiceLog(rig.id, initialFilter);

  return (
    <>
      {log.years.length > 0 ? (
        <LogList log={log} rig={rig} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="notebook-outline"
            title="No services yet"
            message="Log work as it’s done, or add past receipts to build this rig’s history."
          >
            <Button
              label="Import from CSV"
              icon="file-import-outline"
              variant="outline"
              onPress={() => openCsvScreen('import', rig.id)}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
      <ScreenFooter>
        <LogServiceButton rigId={rig.id} />
      </ScreenFooter>
    </>
  );
}
