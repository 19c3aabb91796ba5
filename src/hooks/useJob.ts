import { useCallback, useEffect, useRef, useState } from 'react';

import { JobCancelledError, type JobContext, type JobProgress } from '@/lib/job';
import { getUserMessage } from '@/utils/errors';

export interface Job {
  /** `null` while no work is running. */
  progress: JobProgress | null;
  errorMessage: string | null;
  /** Runs `work` unless other work is running. `failureMessage` describes an unexpected error. */
  startJob: (work: (job: JobContext) => Promise<void>, failureMessage: string) => void;
  cancelJob: () => void;
}

/** Tracks long-running work for a screen, and cancels it when the screen closes. */
export function useJob(): Job {
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelJob = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelJob, [cancelJob]);

  const startJob: Job['startJob'] = useCallback((work, failureMessage) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setErrorMessage(null);
    setProgress({ label: 'Starting', fraction: 0 });
    work({ signal: controllerRef.current.signal, onProgress: setProgress })
      .catch((error: unknown) => {
        if (!(error instanceof JobCancelledError))
          setErrorMessage(getUserMessage(error, failureMessage));
      })
      .finally(() => {
        controllerRef.current = null;
        setProgress(null);
      });
  }, []);

  return { progress, errorMessage, startJob, cancelJob };
}
