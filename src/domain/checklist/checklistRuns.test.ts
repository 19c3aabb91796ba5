import { buildChecklistRun, buildChecklistTemplate, buildGarage } from '@test/builders';
import { getChecklistOverview } from './checklistOverview';
import { discardRun, finishRun, setRunItemNote, startRun, toggleRunItem } from './checklistRuns';
import { deleteTemplate } from './checklistTemplates';

const NOW = '2026-06-15T18:00:00.000Z';
const RUN_FIELDS = { id: 'run-1', templateId: 'template-1', startedAt: NOW };
const FIRST_ITEM_KEY = { runId: 'run-1', itemIndex: 0 };

function buildGarageWithRun() {
  const items = [
    { id: 'item-1', text: 'Fill water heater', order: 1 },
    { id: 'item-2', text: 'Flush lines', order: 0 },
  ];
  const template = buildChecklistTemplate({ name: 'Spring opening', kind: 'dewinterize', items });
  return startRun(buildGarage({ checklistTemplates: [template] }), RUN_FIELDS);
}

it('copies the rig, name, kind and ordered items into a run that outlives its template', () => {
  const garage = deleteTemplate(buildGarageWithRun(), 'template-1');

  expect(garage.checklistTemplates).toEqual([]);
  expect(garage.checklistRuns).toEqual([
    {
      ...RUN_FIELDS,
      rigId: 'rig-1',
      name: 'Spring opening',
      kind: 'dewinterize',
      finishedAt: null,
      items: [
        { text: 'Flush lines', done: false, note: '' },
        { text: 'Fill water heater', done: false, note: '' },
      ],
    },
  ]);
});

it('allows one unfinished run per template', () => {
  const garage = buildGarageWithRun();

  expect(startRun(garage, { ...RUN_FIELDS, id: 'run-2' })).toBe(garage);
});

it('leaves a finished run unchanged', () => {
  const garage = finishRun(buildGarageWithRun(), 'run-1', NOW);
  const { checklistRuns } = garage;

  expect(toggleRunItem(garage, FIRST_ITEM_KEY).checklistRuns).toBe(checklistRuns);
  expect(setRunItemNote(garage, FIRST_ITEM_KEY, 'Late').checklistRuns).toBe(checklistRuns);
  expect(finishRun(garage, 'run-1', '2027-01-01T00:00:00.000Z').checklistRuns).toBe(checklistRuns);
  expect(discardRun(garage, 'run-1').checklistRuns).toBe(checklistRuns);
});

it('lists the finished runs of one rig, newest first', () => {
  const garage = buildGarage({
    checklistTemplates: [buildChecklistTemplate()],
    checklistRuns: [
      buildChecklistRun({ id: 'newer', finishedAt: NOW }),
      buildChecklistRun({ id: 'older', finishedAt: '2025-10-18T17:00:00.000Z' }),
      buildChecklistRun({ id: 'other-rig', rigId: 'rig-2', finishedAt: NOW }),
      buildChecklistRun({ id: 'unfinished' }),
    ],
  });

  expect(getChecklistOverview(garage, 'rig-1')).toMatchObject({
    templateSummaries: [{ unfinishedRun: { id: 'unfinished' }, lastFinishedRun: { id: 'newer' } }],
    orphanedRuns: [],
    finishedRuns: [{ id: 'newer' }, { id: 'older' }],
  });
});

describe('the run of another template', () => {
  const otherRun = buildChecklistRun({ id: 'other-run', templateId: 'template-2' });
  const garage = buildGarage({
    checklistTemplates: [buildChecklistTemplate()],
    checklistRuns: [otherRun],
  });

  it('does not block a new run', () => {
    expect(startRun(garage, RUN_FIELDS).checklistRuns).toHaveLength(2);
  });

  it('is unchanged when an item is toggled', () => {
    const { checklistRuns } = toggleRunItem(startRun(garage, RUN_FIELDS), FIRST_ITEM_KEY);

    expect(checklistRuns[0]).toBe(otherRun);
  });

  it('remains when a run is discarded', () => {
    expect(discardRun(startRun(garage, RUN_FIELDS), 'run-1').checklistRuns).toEqual([otherRun]);
  });

  it('does not count as the last finished run', () => {
    const overview = getChecklistOverview(finishRun(garage, otherRun.id, NOW), 'rig-1');

    expect(overview.templateSummaries[0].lastFinishedRun).toBeUndefined();
  });
});
