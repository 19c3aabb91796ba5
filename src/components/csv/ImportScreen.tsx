import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { Rig } from '@/domain/rig/rig';
import { useGarage } from '@/hooks/useGarage';
import { findById } from '@/utils/records';
import { ImportPreviewStep } from './ImportPreviewStep';
import { ImportResultStep } from './ImportResultStep';
import { ImportStartStep } from './ImportStartStep';
import { NoRigsScreen } from './NoRigsScreen';
import { useCsvImport } from './useCsvImport';

const TITLE = 'Import history';

interface ImportStepsProps {
  defaultRig: Rig;
  isRigRequested: boolean;
}

function ImportSteps({ defaultRig, isRigRequested }: ImportStepsProps): ReactNode {
  const csvImport = useCsvImport(defaultRig, isRigRequested);
  const { draft, isImported } = csvImport;
  if (!draft) return <ImportStartStep csvImport={csvImport} />;
  if (isImported) return <ImportResultStep csvImport={csvImport} draft={draft} />;
  return <ImportPreviewStep csvImport={csvImport} draft={draft} />;
}

interface ImportScreenProps {
  rigId?: string;
}

export function ImportScreen({ rigId }: ImportScreenProps): ReactNode {
  const { rigs } = useGarage('rigs');
  const rig = rigId ? findById(rigs, rigId) : rigs[0];

  if (rigs.length === 0) {
    return (
      <NoRigsScreen
        title={TITLE}
        message="Service history belongs to a rig. Add yours, then import from its Log tab."
      />
    );
  }
  if (!rig) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ImportSteps key={rig.id} defaultRig={rig} isRigRequested={Boolean(rigId)} />
    </Screen>
  );
}
