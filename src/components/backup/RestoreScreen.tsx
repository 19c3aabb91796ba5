import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { JobFooter } from '@/components/common/JobFooter';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { RestorePreview } from './RestorePreview';
import { useRestore } from './useRestore';

export function RestoreScreen(): ReactNode {
  const { job, stagedBackup, chooseFile, startRestore } = useRestore();

  return (
    <Screen>
      <ScreenHeader title="Restore" />
      <ScreenScrollView>
        {stagedBackup ? (
          <>
            <RestorePreview backup={stagedBackup} />
            <Button label="Choose another file" variant="link" onPress={chooseFile} />
          </>
        ) : (
          <EmptyState
            icon="backup-restore"
            title="Choose a Chockbook file"
            message="Open your own backup, or a rig’s file from its seller. You’ll see what’s in it before anything changes."
          />
        )}
      </ScreenScrollView>
      <JobFooter job={job}>
        {stagedBackup ? (
          <Button
            label={stagedBackup.scope === 'rig' ? 'Add to my garage' : 'Restore this backup'}
            onPress={() => startRestore(stagedBackup)}
          />
        ) : (
          <Button label="Choose file" icon="folder-open-outline" onPress={chooseFile} />
        )}
      </JobFooter>
    </Screen>
  );
}
