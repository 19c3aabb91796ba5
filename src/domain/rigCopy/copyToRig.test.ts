import type { Garage } from '@/domain/garage';
import type { Rig } from '@/domain/rig/rig';
import { listTaskStatuses } from '@/domain/task/taskStatus';
import {
  buildChecklistRun,
  buildChecklistTemplate,
  buildGarage,
  buildRig,
  buildTask,
  buildTextContext,
  TODAY,
} from '@test/builders';
import { listCopyCandidates } from './copyCandidates';
import { describeCandidate } from './copyText';
import { copyToRig, getCopySelection } from './copyToRig';

const GENERATOR_CADENCE = { meterInterval: 100, meterKind: 'genHours', meterLead: 10 } as const;

/** Selects every candidate of "rig-1" and copies the selection to "rig-2". */
function copyAllRecords(records: Partial<Garage>, targetFields: Partial<Rig> = {}) {
  const sourceRig = buildRig({ hasGenerator: true });
  const targetRig = buildRig({ id: 'rig-2', name: 'Cougar', ...targetFields });
  const previous = buildGarage({ rigs: [sourceRig, targetRig], ...records });
  let idCount = 0;
  const options = { sourceRig, targetRig, today: TODAY, createId: () => `id-${++idCount}` };
  const candidates = listCopyCandidates(previous, options);
  const keys = candidates.map(({ key }) => key);
  const next = copyToRig(previous, getCopySelection(candidates, keys), options);
  const { formatter } = buildTextContext();
  return {
    previous,
    next,
    copiedTasks: next.tasks.slice(previous.tasks.length),
    descriptions: candidates.map((candidate) => describeCandidate(candidate, options, formatter)),
  };
}

it('copies intervals and notes, and no baseline, offset, skip or set due date', () => {
  const definition = buildTask({
    notes: 'Six quarts',
    meterInterval: 5000,
    meterLead: 500,
    dateInterval: 12,
    dateLeadDays: 14,
    seasons: ['fall'],
    seasonLeadDays: 7,
  });
  const task = buildTask({
    ...definition,
    lastDoneDate: '2025-08-01',
    lastDoneMeter: 40_000,
    lastSeasonDone: '2026-fall',
    meterOffset: 3000,
    baselineServiceId: 'service-1',
    fixedDueDate: '2027-06-30',
  });

  const { next } = copyAllRecords({ tasks: [task] });

  expect(next.tasks).toEqual([task, { ...definition, id: 'id-1', rigId: 'rig-2' }]);
});

it('converts distances and leaves generator hours unchanged', () => {
  const tasks = [
    buildTask({ meterInterval: 5000, meterLead: 500 }),
    buildTask({ id: 'task-2', title: 'Generator oil', ...GENERATOR_CADENCE }),
  ];

  const { copiedTasks } = copyAllRecords({ tasks }, { odoUnit: 'km', hasGenerator: true });

  expect(copiedTasks).toMatchObject([
    { meterInterval: 8046.7, meterLead: 804.7 },
    GENERATOR_CADENCE,
  ]);
});

it('does not make the copy of an old season task overdue', () => {
  const task = buildTask({ seasons: ['fall'], createdAt: '2020-01-01' });

  const { next, copiedTasks } = copyAllRecords({ tasks: [task] });

  expect(listTaskStatuses({ ...next, tasks: copiedTasks }, TODAY)).toMatchObject([
    { status: 'not_started', cadences: [{ dueDate: '2026-09-01' }] },
  ]);
});

it('excludes a task with only generator hours if the target has no generator', () => {
  const { copiedTasks, descriptions } = copyAllRecords({ tasks: [buildTask(GENERATOR_CADENCE)] });

  expect(copiedTasks).toEqual([]);
  expect(descriptions).toEqual(['Cougar has no generator']);
});

it('keeps the other cadences of a generator-hour task if the target has no generator', () => {
  const task = buildTask({ ...GENERATOR_CADENCE, dateInterval: 12 });

  const { copiedTasks, descriptions } = copyAllRecords({ tasks: [task] });

  expect(copiedTasks).toMatchObject([{ meterInterval: null, meterKind: null, dateInterval: 12 }]);
  expect(descriptions).toEqual(['Every 12 months · Without generator hours']);
});

it('copies a task with only a set due date as not started, with its lead', () => {
  const task = buildTask({ fixedDueDate: '2026-01-01', dateLeadDays: 30 });

  const { next, copiedTasks, descriptions } = copyAllRecords({ tasks: [task] });

  expect(listTaskStatuses({ ...next, tasks: copiedTasks }, TODAY)).toMatchObject([
    { status: 'not_started', task: { fixedDueDate: null, dateLeadDays: 30 } },
  ]);
  expect(descriptions).toEqual(['Add its due date after copying']);
});

it('excludes titles that the target has, in any case and spacing', () => {
  const { previous, next, descriptions } = copyAllRecords({
    tasks: [buildTask(), buildTask({ id: 'task-2', rigId: 'rig-2', title: 'OIL  and filter ' })],
    checklistTemplates: [
      buildChecklistTemplate(),
      buildChecklistTemplate({ id: 'template-2', rigId: 'rig-2', name: 'winterize' }),
    ],
  });

  expect(next).toEqual(previous);
  expect(descriptions).toEqual(['Already on Cougar', 'Already on Cougar']);
});

it('ignores the archived tasks of both rigs', () => {
  const { copiedTasks } = copyAllRecords({
    tasks: [
      buildTask(),
      buildTask({ id: 'task-2', title: 'Repair awning', archived: true }),
      buildTask({ id: 'task-3', rigId: 'rig-2', archived: true }),
    ],
  });

  expect(copiedTasks).toMatchObject([{ title: 'Oil and filter' }]);
});

it('copies a template under new IDs and changes no other collection', () => {
  const template = buildChecklistTemplate();

  const { previous, next } = copyAllRecords({
    checklistTemplates: [template],
    checklistRuns: [buildChecklistRun()],
  });

  expect(next.checklistTemplates).toEqual([
    template,
    { ...template, id: 'id-1', rigId: 'rig-2', items: [{ ...template.items[0], id: 'id-2' }] },
  ]);
  expect(next.checklistRuns).toBe(previous.checklistRuns);
  expect(next.tasks).toBe(previous.tasks);
});
