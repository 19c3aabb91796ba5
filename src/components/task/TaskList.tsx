import { type ReactNode, useCallback, useMemo } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { areSectionsEmpty, getTaskKey, type ListSection } from '@/components/common/listSections';
import type { Rig } from '@/domain/rig/rig';
import type { Status } from '@/domain/task/cadenceStatus';
import { describeIntervals } from '@/domain/task/intervalText';
import type { Task } from '@/domain/task/task';
import type { TaskStatus } from '@/domain/task/taskStatus';
import { STATUS_LABELS } from '@/domain/task/taskText';
import { useGarage } from '@/hooks/useGarage';
import { useFormatter } from '@/hooks/useServices';
import { useTaskStatuses } from '@/hooks/useTaskStatuses';
import { ArchivedTaskRow } from './ArchivedTaskRow';
import { QuickAddSection } from './QuickAddSection';
import { TaskRow } from './TaskRow';

/** An archived task has no status. */
type TaskListItem = TaskStatus | { task: Task; status: null };

const SECTION_STATUSES: Status[] = ['overdue', 'due_soon', 'ok', 'not_started'];

function useTaskSections(rig: Rig): ListSection<TaskListItem>[] {
  const { tasks } = useGarage('tasks');
  const taskStatuses = useTaskStatuses(rig);

  return useMemo(() => {
    const statusSections = SECTION_STATUSES.map((status) => ({
      title: STATUS_LABELS[status],
      items: taskStatuses.filter((taskStatus) => taskStatus.status === status),
    }));
    const archivedItems = tasks
      .filter((task) => task.archived && task.rigId === rig.id)
      .map((task) => ({ task, status: null }));
    return [...statusSections, { title: 'Archived', items: archivedItems }];
  }, [rig.id, tasks, taskStatuses]);
}

interface TaskListProps {
  rig: Rig;
}

export function TaskList({ rig }: TaskListProps): ReactNode {
  const formatter = useFormatter();
  const sections = useTaskSections(rig);
  const isEmpty = areSectionsEmpty(sections);

  const renderRow = useCallback(
    (item: TaskListItem) => {
      const subtitle = describeIntervals(item.task, rig, formatter);
      return item.status === null ? (
        <ArchivedTaskRow task={item.task} rig={rig} subtitle={subtitle} />
      ) : (
        <TaskRow taskStatus={item} subtitle={subtitle} />
      );
    },
    [rig, formatter],
  );

  return (
    <GroupedList
      sections={sections}
      getKey={getTaskKey}
      renderRow={renderRow}
      header={
        isEmpty && (
          <EmptyState
            icon="clipboard-text-clock-outline"
            title="No tasks yet"
            message="Add a task with its interval from your owner’s manual, and get a reminder before it comes due."
          />
        )
      }
      footer={<QuickAddSection rigId={rig.id} />}
    />
  );
}
