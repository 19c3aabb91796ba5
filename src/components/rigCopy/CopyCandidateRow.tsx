import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Hint } from '@/components/common/Hint';
import { ListRow } from '@/components/common/ListRow';
import { CheckboxRow } from '@/components/input/CheckboxRow';
import { type CopyCandidate, isCopyable } from '@/domain/rigCopy/copyCandidates';
import { describeCandidate } from '@/domain/rigCopy/copyText';
import type { CopyRigs } from '@/domain/rigCopy/taskCopy';
import { useFormatter } from '@/hooks/useServices';

interface CopyCandidateRowProps extends CopyRigs {
  candidate: CopyCandidate;
  isSelected: boolean;
  onToggle: (key: string) => void;
}

export const CopyCandidateRow = memo(function CopyCandidateRow({
  candidate,
  isSelected,
  onToggle,
  ...rigs
}: CopyCandidateRowProps): ReactNode {
  const { key, title } = candidate;
  const description = describeCandidate(candidate, rigs, useFormatter());

  if (!isCopyable(candidate)) return <ListRow title={title} subtitle={description} />;
  return (
    <CheckboxRow
      label={`${title}, ${description}`}
      isChecked={isSelected}
      onToggle={() => onToggle(key)}
    >
      <AppText variant="bodyStrong">{title}</AppText>
      <Hint>{description}</Hint>
    </CheckboxRow>
  );
});
