import { router } from 'expo-router';
import { useEffect } from 'react';

import { hasServiceDraft } from '@/lib/serviceDraft';
import { useAdapters } from '@/hooks/useServices';

/** Reopens the service form at start if the app was destroyed while its photo picker was open. */
export function useServiceDraftRecovery(): void {
  const { storage } = useAdapters();

  useEffect(() => {
    void hasServiceDraft(storage).then((hasDraft) => {
      if (hasDraft) router.navigate('/services/draft');
    });
  }, [storage]);
}
