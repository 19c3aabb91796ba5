import { type JobContext, reportProgress } from '@/lib/job';

const REPORT_INTERVAL_MS = 50;

/** Returns a throttled `reportProgress`, because yielding can take longer than copying a photo. */
export function createProgressReporter(
  job: JobContext,
  label: string,
): (fraction: number) => Promise<void> {
  let lastReportTime = -Infinity;
  return async (fraction) => {
    if (!job.signal.aborted && performance.now() - lastReportTime < REPORT_INTERVAL_MS) return;
    await reportProgress(job, { label, fraction });
    lastReportTime = performance.now();
  };
}
