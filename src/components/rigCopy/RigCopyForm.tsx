import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import type { ListSection } from '@/components/common/listSections';
import { FormFooter } from '@/components/form/FormFooter';
import { createRigOptions } from '@/components/input/options';
import { SelectBox } from '@/components/input/Select';
import { RIG_TYPE_ICONS } from '@/constants/icons';
import type { Rig } from '@/domain/rig/rig';
import { type CopyCandidate, isCopyable } from '@/domain/rigCopy/copyCandidates';
import { getById } from '@/utils/records';
import { CopyCandidateRow } from './CopyCandidateRow';
import { useRigCopyForm } from './useRigCopyForm';

interface RigCopyFormProps {
  sourceRigs: Rig[];
  initialSourceRig: Rig;
  targetRig: Rig;
}

function groupCandidates(candidates: CopyCandidate[]): ListSection<CopyCandidate>[] {
  const copyableCandidates = candidates.filter(isCopyable);
  return [
    { title: 'Tasks', items: copyableCandidates.filter((candidate) => 'task' in candidate) },
    {
      title: 'Checklists',
      items: copyableCandidates.filter((candidate) => 'template' in candidate),
    },
    { title: 'Won’t be copied', items: candidates.filter((candidate) => !isCopyable(candidate)) },
  ];
}

function getCandidateKey({ key }: CopyCandidate): string {
  return key;
}

export function RigCopyForm({
  sourceRigs,
  initialSourceRig,
  targetRig,
}: RigCopyFormProps): ReactNode {
  const { form, sourceRig, candidates, selectedKeys, selectionText, ...actions } = useRigCopyForm(
    initialSourceRig,
    targetRig,
  );
  const sections = useMemo(() => groupCandidates(candidates), [candidates]);
  const copyableKeys = candidates.filter(isCopyable).map(getCandidateKey);
  const areAllSelected = selectedKeys.length === copyableKeys.length;

  const header = (
    <>
      <SelectBox
        label="Copy from"
        hint="Tasks keep their intervals and notes, but not when they were last done. Check each copy against this rig’s manual."
        options={createRigOptions(sourceRigs, RIG_TYPE_ICONS)}
        value={sourceRig.id}
        onChange={(rigId) => actions.changeSourceRig(getById(sourceRigs, rigId))}
      />
      {copyableKeys.length > 0 ? (
        <Button
          label={areAllSelected ? 'Select none' : 'Select all'}
          variant="outline"
          isSmall
          onPress={() => actions.setSelectedKeys(areAllSelected ? [] : copyableKeys)}
        />
      ) : (
        <EmptyState
          icon="content-copy"
          title="Nothing to copy"
          message={`Choose another rig, or add tasks or checklists to ${sourceRig.name} first.`}
        />
      )}
    </>
  );

  return (
    <>
      <GroupedList
        sections={sections}
        getKey={getCandidateKey}
        header={header}
        renderRow={(candidate) => (
          <CopyCandidateRow
            candidate={candidate}
            sourceRig={sourceRig}
            targetRig={targetRig}
            isSelected={selectedKeys.includes(candidate.key)}
            onToggle={actions.toggleKey}
          />
        )}
      />
      <FormFooter
        form={form}
        saveLabel={selectionText ? `Copy ${selectionText}` : 'Choose what to copy'}
        isSaveDisabled={!selectionText}
        onSave={actions.saveCopies}
      />
    </>
  );
}
