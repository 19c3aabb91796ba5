import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { WrapRow } from '@/components/common/WrapRow';
import { Chip } from '@/components/input/Chip';
import { TASK_PRESETS } from '@/domain/task/taskPresets';
import { useGarage } from '@/hooks/useGarage';
import { openNewTaskForm } from './taskNavigation';

interface QuickAddSectionProps {
  rigId: string;
}

export function QuickAddSection({ rigId }: QuickAddSectionProps): ReactNode {
  const { rigs } = useGarage('rigs');

  return (
    <Section title="Quick add">
      <WrapRow>
        {TASK_PRESETS.map(({ id, label }) => (
          <Chip
            key={id}
            icon="plus"
            label={label}
            accessibilityLabel={`Add ${label}`}
            onPress={() => openNewTaskForm(rigId, id)}
          />
        ))}
      </WrapRow>
      {rigs.length > 1 && (
        <Button
          label="Copy from another rig"
          icon="content-copy"
          variant="link"
          isSmall
          onPress={() => router.navigate(`/rigs/${rigId}/copy`)}
        />
      )}
    </Section>
  );
}
