import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { RIG_SYSTEM_ICONS } from '@/constants/icons';
import type { ServiceForm } from './useServiceForm';
import { useTaskPreviews } from './useTaskPreviews';

interface TaskSummaryListProps {
  form: ServiceForm;
}

export function TaskSummaryList({ form }: TaskSummaryListProps): ReactNode {
  const previews = useTaskPreviews(form);
  if (previews.length < 2) return null;
  return (
    <Section title="After saving">
      <Card>
        {previews.map(({ task, summary }) => (
          <ListRow
            key={task.id}
            icon={RIG_SYSTEM_ICONS[task.system]}
            title={task.title}
            subtitle={summary}
          />
        ))}
      </Card>
    </Section>
  );
}
