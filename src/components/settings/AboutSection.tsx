import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Section } from '@/components/common/Section';

const SAFETY_NOTICE =
  'Chockbook is a logbook. It doesn’t inspect your rig and can’t tell you that it is safe to drive or tow. It comes with no service intervals: enter them from your owner’s manuals, and ask a qualified technician when in doubt.';

const PRIVACY_NOTICE =
  'Chockbook has no account and sends nothing anywhere. If your phone’s own backup is on, it may include these records. Android’s stops at 25 MB, so export a backup of your own now and then.';

export function AboutSection(): ReactNode {
  return (
    <Section title="About Chockbook">
      <Card>
        <DetailRow label="Safety notice" value={SAFETY_NOTICE} />
        <DetailRow label="Privacy" value={PRIVACY_NOTICE} />
      </Card>
    </Section>
  );
}
