import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/input/SwitchRow';
import type { Rig } from '@/domain/rig/rig';
import { type BookOptions, shouldIncludeReceipts } from '@/domain/serviceBook/bookOptions';
import { describeReceiptOption, getReceiptWarning } from '@/domain/serviceBook/optionText';

interface ContentOptionsProps {
  rig: Rig;
  /** The number of receipts in the selected date range. */
  receiptCount: number;
  options: BookOptions;
  onChange: (changes: Partial<BookOptions>) => void;
}

export function ContentOptions({
  rig,
  receiptCount,
  options,
  onChange,
}: ContentOptionsProps): ReactNode {
  const warning = getReceiptWarning(options, receiptCount);
  return (
    <Section title="Include">
      <Card>
        <SwitchRow
          label="Costs"
          icon="cash-multiple"
          hint={
            options.includesCosts
              ? 'Each entry’s cost, and the totals'
              : 'Also hides prices like $40 in your notes'
          }
          value={options.includesCosts}
          onChange={(includesCosts) => onChange({ includesCosts })}
        />
        {rig.vin ? (
          <SwitchRow
            label="VIN"
            icon="barcode"
            hint={rig.vin}
            value={options.includesVin}
            onChange={(includesVin) => onChange({ includesVin })}
          />
        ) : null}
        {rig.photoUri ? (
          <SwitchRow
            label="Rig photo"
            icon="image-outline"
            value={options.includesRigPhoto}
            onChange={(includesRigPhoto) => onChange({ includesRigPhoto })}
          />
        ) : null}
        <SwitchRow
          label="Receipt photos"
          icon="receipt-text-outline"
          hint={describeReceiptOption(options, receiptCount)}
          value={shouldIncludeReceipts(options)}
          onChange={(receiptOverride) => onChange({ receiptOverride })}
        />
      </Card>
      {warning ? <Banner icon="eye-outline" color="statusDueSoon" message={warning} /> : null}
    </Section>
  );
}
