import type { ReactNode } from 'react';

import type { Job } from '@/hooks/useJob';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Hint } from './Hint';
import { ProgressBar } from './ProgressBar';
import { ScreenFooter } from './Screen';

interface JobFooterProps {
  job: Job;
  /** The buttons to show while `job` is idle. */
  children: ReactNode;
}

/** A footer that shows the progress of `job` with Cancel, or its error above the buttons. */
export function JobFooter({ job, children }: JobFooterProps): ReactNode {
  if (job.progress) {
    return (
      <ScreenFooter>
        <Hint align="center">{job.progress.label}</Hint>
        <ProgressBar fraction={job.progress.fraction} label={job.progress.label} />
        <Button label="Cancel" variant="secondary" onPress={job.cancelJob} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <ErrorText message={job.errorMessage} align="center" />
      {children}
    </ScreenFooter>
  );
}
