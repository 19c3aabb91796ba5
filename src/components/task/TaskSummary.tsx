import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Hint } from '@/components/common/Hint';
import { Pill } from '@/components/common/Pill';
import { WrapRow } from '@/components/common/WrapRow';
import { STATUS_APPEARANCES } from '@/constants/icons';
import type { Rig } from '@/domain/rig/rig';
import { RIG_SYSTEM_LABELS } from '@/domain/rig/rigSystem';
import type { Task } from '@/domain/task/task';
import { describeBaseline } from '@/domain/task/taskDetailText';
import { getTaskStatus, type TaskStatus } from '@/domain/task/taskStatus';
import { STATUS_LABELS } from '@/domain/task/taskText';
import { useTextContext } from '@/hooks/useGarage';
import { joinParts } from '@/utils/text';
import { CadenceStatusRow } from './CadenceStatusRow';
import { useStatusContext } from './useStatusContext';

interface CadenceListProps {
  taskStatus: TaskStatus;
}

function CadenceList({ taskStatus }: CadenceListProps): ReactNode {
  const { task, cadences } = taskStatus;
  if (task.archived) {
    const message = 'This task is archived. It won’t come due or remind you until you restore it.';
    return <Banner icon="archive-outline" message={message} />;
  }
  if (cadences.length === 0) {
    return <Banner icon="calendar-question" message="Edit this task to add when it is due." />;
  }
  return (
    <Card>
      {cadences.map((cadence) => (
        <CadenceStatusRow key={cadence.cadence} cadence={cadence} taskStatus={taskStatus} />
      ))}
    </Card>
  );
}

interface TaskSummaryProps {
  task: Task;
  rig: Rig;
}

export function TaskSummary({ task, rig }: TaskSummaryProps): ReactNode {
  const textContext = useTextContext();
  const taskStatus = getTaskStatus(task, useStatusContext(rig));
  const { status } = taskStatus;

  return (
    <>
      <WrapRow>
        {!task.archived && <Pill label={STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />}
        <Hint>{joinParts([rig.name, RIG_SYSTEM_LABELS[task.system]])}</Hint>
      </WrapRow>
      <CadenceList taskStatus={taskStatus} />
      <Card>
        <DetailRow label="Last done" value={describeBaseline(task, rig, textContext)} />
        {task.notes ? <DetailRow label="Notes" value={task.notes} /> : null}
      </Card>
    </>
  );
}
