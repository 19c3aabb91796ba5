import { router } from 'expo-router';
import { type ReactNode, useCallback, useMemo } from 'react';

import { Button } from '@/components/common/Button';
import { Card, CardContent } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { GroupedList } from '@/components/common/GroupedList';
import { Hint } from '@/components/common/Hint';
import { getRecordKey } from '@/components/common/listSections';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { ReminderBanner } from '@/components/reminder/ReminderBanner';
import { LogServiceButton } from '@/components/service/LogServiceButton';
import { ServiceRow } from '@/components/service/ServiceRow';
import type { Rig } from '@/domain/rig/rig';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { listTaskEntries } from '@/domain/service/serviceLog';
import type { Task } from '@/domain/task/task';
import { useGarage } from '@/hooks/useGarage';
import { TaskActionButtons } from './TaskActionButtons';
import { TaskSummary } from './TaskSummary';

const HISTORY_TITLE = 'Past services';

function EmptyHistory(): ReactNode {
  return (
    <Section title={HISTORY_TITLE}>
      <Card>
        <CardContent>
          <Hint>None yet. Services you log for this task are listed here.</Hint>
        </CardContent>
      </Card>
    </Section>
  );
}

interface TaskDetailScreenProps {
  task: Task;
  rig: Rig;
}

export function TaskDetailScreen({ task, rig }: TaskDetailScreenProps): ReactNode {
  const { serviceEntries } = useGarage('serviceEntries');
  const entries = useMemo(
    () => listTaskEntries(serviceEntries, task.id),
    [serviceEntries, task.id],
  );
  const sections = useMemo(() => [{ title: HISTORY_TITLE, items: entries }], [entries]);
  const renderRow = useCallback(
    (entry: ServiceEntry) => <ServiceRow entry={entry} rig={rig} />,
    [rig],
  );

  return (
    <Screen>
      <ScreenHeader title={task.title} />
      <GroupedList
        sections={sections}
        getKey={getRecordKey}
        renderRow={renderRow}
        header={
          <>
            {!task.archived && <ReminderBanner />}
            <TaskSummary task={task} rig={rig} />
            <TaskActionButtons task={task} rig={rig} serviceCount={entries.length} />
            {entries.length === 0 && <EmptyHistory />}
          </>
        }
      />
      <ScreenFooter>
        <Columns>
          <Button
            label="Edit"
            icon="pencil-outline"
            variant="secondary"
            onPress={() => router.navigate(`/tasks/${task.id}/edit`)}
          />
          {!task.archived && <LogServiceButton rigId={rig.id} taskIds={[task.id]} />}
        </Columns>
      </ScreenFooter>
    </Screen>
  );
}
