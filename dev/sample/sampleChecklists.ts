import type { Garage } from '@/domain/garage';
import { addCalendarDays, type CalendarDate, toLocalDate } from '@/utils/calendarDate';
import { buildChecklistRun, buildChecklistTemplate } from '@test/builders';

const CHECKLISTS = [
  {
    kind: 'winterize',
    name: 'Winterize',
    runAgeDays: 81,
    doneCount: 6,
    steps: [
      'Dump and flush tanks',
      'Drain water heater',
      'Set bypass valves',
      'Pump antifreeze to every tap',
      'Outside shower',
      'Pull house batteries',
    ],
  },
  {
    kind: 'dewinterize',
    name: 'De-winterize',
    runAgeDays: 1,
    doneCount: 2,
    steps: [
      'Refit house batteries',
      'Flush antifreeze from the lines',
      'Sanitize the fresh tank',
      'Fill water heater',
      'Test detectors',
    ],
  },
] as const;

export function createSampleChecklists(
  today: CalendarDate,
): Pick<Garage, 'checklistTemplates' | 'checklistRuns'> {
  return {
    checklistTemplates: CHECKLISTS.map(({ kind, name, steps }) => {
      const items = steps.map((text, order) => ({ id: `${kind}-${order}`, text, order }));
      return buildChecklistTemplate({ id: kind, rigId: 'big-blue', kind, name, items });
    }),
    checklistRuns: CHECKLISTS.map(({ kind, name, steps, runAgeDays, doneCount }) => {
      const startedAt = toLocalDate(addCalendarDays(today, -runAgeDays)).toISOString();
      const finishedAt = doneCount === steps.length ? startedAt : null;
      const items = steps.map((text, index) => ({ text, done: index < doneCount, note: '' }));
      return buildChecklistRun({
        id: `${kind}-run`,
        templateId: kind,
        rigId: 'big-blue',
        kind,
        name,
        startedAt,
        finishedAt,
        items,
      });
    }),
  };
}
