export interface JobProgress {
  /** The current step, in the owner's words. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Passed to work that can take more than a second. */
export interface JobContext {
  signal: AbortSignal;
  onProgress: (progress: JobProgress) => void;
}

export class JobCancelledError extends Error {}

/**
 * Publishes `progress` and yields to the event loop, so that the screen can render it and receive
 * a tap on Cancel. Rejects with `JobCancelledError` once `job.signal` is aborted.
 */
export async function reportProgress(job: JobContext, progress: JobProgress): Promise<void> {
  job.onProgress(progress);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (job.signal.aborted) throw new JobCancelledError('job.signal was aborted.');
}
