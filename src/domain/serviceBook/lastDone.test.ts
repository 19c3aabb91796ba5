import { buildServiceEntry, buildTask } from '@test/builders';
import { listLastDone } from './lastDone';

const TASK = buildTask({ meterInterval: 5000, lastDoneDate: '2026-01-10', lastDoneMeter: 85_000 });
const REBASED_TASK = { ...TASK, lastDoneMeter: 0, meterOffset: 3000 };

it('uses a manual baseline instead of an older linked entry', () => {
  const entry = buildServiceEntry({ date: '2025-01-10', odometer: 80_000, taskIds: [TASK.id] });

  expect(listLastDone([TASK], [entry])[0]?.meters.odometer).toBe(85_000);
});

it('uses the reading of the linked entry after a meter replacement', () => {
  const entry = buildServiceEntry({ date: '2026-01-10', odometer: 85_000, taskIds: [TASK.id] });

  expect(listLastDone([REBASED_TASK], [entry])[0]?.meters.odometer).toBe(85_000);
});

it('does not report the first reading of a replacement meter as the reading of the work', () => {
  expect(listLastDone([REBASED_TASK], [])[0]?.meters.odometer).toBeNull();
});

it('lists the unarchived tasks in system order', () => {
  const tasks = [
    buildTask({ id: 'roof', system: 'roof_seals' }),
    buildTask({ id: 'archived', archived: true }),
    buildTask({ id: 'chassis', system: 'chassis' }),
  ];

  expect(listLastDone(tasks, []).map(({ task }) => task.id)).toEqual(['chassis', 'roof']);
});
