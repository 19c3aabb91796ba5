import { type ReactNode, useEffect, useState } from 'react';

import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useRecord } from '@/hooks/useRecord';
import { useAdapters } from '@/hooks/useServices';
import { type RecoveredDraft, recoverServiceDraft } from '@/lib/serviceDraft';
import { ServiceFormScreen } from './ServiceFormScreen';

export function DraftRecoveryScreen(): ReactNode {
  const adapters = useAdapters();
  /** `undefined` while loading. */
  const [draft, setDraft] = useState<RecoveredDraft | null>();
  const rig = useRecord('rigs', draft?.values.rigId);
  const entry = useRecord('serviceEntries', draft?.values.id);

  useEffect(() => {
    void recoverServiceDraft(adapters).then(setDraft);
  }, [adapters]);

  if (draft === undefined) {
    return (
      <Screen>
        <ScreenHeader title="Log service" exitButton="close" />
      </Screen>
    );
  }
  return draft && rig ? (
    <ServiceFormScreen rig={rig} entry={entry} draft={draft} />
  ) : (
    <NotFoundScreen />
  );
}
