import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RunScreen } from '@/components/checklist/RunScreen';
import { RequiredRecord } from '@/components/common/RequiredRecord';

export default function RunRoute(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return (
    <RequiredRecord collection="checklistRuns" id={runId}>
      {(run, rig) => <RunScreen run={run} rig={rig} />}
    </RequiredRecord>
  );
}
