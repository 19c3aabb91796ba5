import { fireEvent, screen } from '@testing-library/react-native';

import * as checkboxRowModule from '@/components/input/CheckboxRow';
import type { ChecklistKind } from '@/domain/checklist/checklist';
import type { Task } from '@/domain/task/task';
import { buildChecklistTemplate, buildGarage, buildTask, buildTemplateItems } from '@test/builders';
import { renderApp, restartApp } from '@test/renderApp';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressConcurrently,
  pressElement,
} from '@test/userActions';

const TAB_URL = '/rigs/rig-1/checklists';
const ITEM_TEXTS = ['Tanks', 'Heater', 'Bypass', 'Antifreeze', 'Propane'];

function renderTab(kind: ChecklistKind = 'winterize', tasks: Task[] = []) {
  const items = buildTemplateItems(ITEM_TEXTS);
  const checklistTemplates = [buildChecklistTemplate({ name: 'Storage', kind, items })];
  return renderApp({ garage: buildGarage({ checklistTemplates, tasks }), url: TAB_URL });
}

async function renderRun(kind?: ChecklistKind, tasks?: Task[]) {
  const app = await renderTab(kind, tasks);
  await pressButton('Start Storage');
  return { ...app, getRun: () => app.getGarage().checklistRuns[0] };
}

async function enterNote(itemText: string, note: string) {
  await pressButton(`Add note for ${itemText}`);
  await enterText(`Note for ${itemText}`, note);
}

afterEach(() => jest.restoreAllMocks());

it('resumes a run with its checked items and an unclosed note after a restart', async () => {
  const app = await renderRun();
  await pressElement('checkbox', 'Heater');
  await enterNote('Heater', 'Anode about half gone ');

  const restartedApp = await restartApp(app.device, TAB_URL);
  await pressButton('Resume Storage');

  expect(screen.getByRole('checkbox', { name: 'Heater, Anode about half gone' })).toBeChecked();
  expect(restartedApp.getGarage().checklistRuns).toHaveLength(1);
});

it('starts one run and opens one screen on a double tap', async () => {
  const app = await renderTab();

  await pressConcurrently('button', ['Start Storage', 'Start Storage']);
  await pressButton('Back');

  expect(app.getGarage().checklistRuns).toHaveLength(1);
  expect(app.getPathname()).toBe(TAB_URL);
});

it('applies every one of several concurrent toggles', async () => {
  const app = await renderRun();

  await pressConcurrently('checkbox', ['Tanks', 'Heater', 'Heater', 'Bypass']);

  expect(app.getRun()?.items.map(({ done }) => done)).toEqual([true, false, true, false, false]);
  expect(screen.getByText('2 of 5 done')).toBeOnTheScreen();
});

it('renders no other row on a toggle or a keystroke', async () => {
  const rowSpy = jest.spyOn(checkboxRowModule, 'CheckboxRow');
  await renderRun();
  rowSpy.mockClear();

  await pressElement('checkbox', 'Heater');
  await enterNote('Heater', 'A');

  const renderedLabels = new Set(rowSpy.mock.calls.map(([{ label }]) => label));
  expect([...renderedLabels]).toEqual(['Heater', 'Heater, A']);
});

it('stores concurrent keystrokes in one commit', async () => {
  const app = await renderRun();
  await pressButton('Add note for Tanks');
  const input = screen.getByLabelText('Note for Tanks');
  const commitListener = jest.fn();
  app.services.garageStore.addCommitListener(commitListener);

  await flushUpdates(() => ['D', 'Dr', 'Dry'].forEach((text) => fireEvent.changeText(input, text)));

  expect(commitListener).toHaveBeenCalledTimes(1);
  expect(app.getRun()?.items[0]?.note).toBe('Dry');
});

it('reports a toggle that could not be stored and leaves the item unchecked', async () => {
  const app = await renderRun();
  app.device.faults.failMethod('setItem');

  await pressElement('checkbox', 'Tanks');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Tanks' })).not.toBeChecked();
});

it('keeps a note that could not be stored and retries when the editor closes', async () => {
  const app = await renderRun();
  app.device.faults.failMethod('setItem');
  await enterNote('Tanks', 'Valve sticks');
  await pressButton('Close note for Tanks');
  expect(screen.getByRole('alert', { name: /Couldn’t save this note/ })).toBeOnTheScreen();

  app.device.faults.clearFaults();
  await pressButton('Close note for Tanks');

  expect(screen.getByText('“Valve sticks”')).toBeOnTheScreen();
});

it('asks before finishing with an unchecked item, then shows "4 of 5" read-only', async () => {
  const app = await renderRun('other');
  await pressConcurrently('checkbox', ITEM_TEXTS.slice(0, 4));
  await enterNote('Propane', 'Valve stuck');

  await pressButton('Finish');
  expect(app.device.dialogs.openDialog?.title).toBe('Finish with 1 step not done?');
  await app.answerDialog('Finish anyway');
  await pressButton('Storage, Finished Jun 15, 2026, 4 of 5');

  expect(screen.getByLabelText('Propane, Not done, Valve stuck')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

it.each([
  ['Finish', 'Keep going'],
  ['Discard run', 'Cancel'],
])('keeps the run unfinished after "%s" and "%s"', async (buttonName, answer) => {
  const app = await renderRun();

  await pressButton(buttonName);
  await app.answerDialog(answer);

  expect(app.getRun()?.finishedAt).toBeNull();
});

it('discards an unfinished run after stating what it contains', async () => {
  const app = await renderRun();
  await pressElement('checkbox', 'Tanks');

  await pressButton('Discard run');
  expect(app.device.dialogs.openDialog?.message).toContain('1 check mark and 0 notes');
  await app.answerDialog('Discard');

  expect(app.getGarage().checklistRuns).toEqual([]);
  expect(screen.getByRole('button', { name: 'Start Storage' })).toBeOnTheScreen();
});

it.each([
  ['winterize', 1],
  ['dewinterize', 1],
  ['other', 0],
] as const)(
  'for kind %s, opens %i service offers on a double tap on Finish',
  async (kind, expectedCount) => {
    const app = await renderRun(kind);
    const dialogSpy = jest.spyOn(app.device.dialogs, 'requestChoice');
    await pressConcurrently('checkbox', ITEM_TEXTS);

    await pressConcurrently('button', ['Finish', 'Finish']);

    expect(dialogSpy).toHaveBeenCalledTimes(expectedCount);
    expect(app.getRun()?.finishedAt).toBe(app.device.clock.now.toISOString());
  },
);

it('logs a finished run as a service with a due season task', async () => {
  const task = buildTask({ title: 'Drain lines', seasons: ['fall'], lastSeasonDone: '2024-fall' });
  const app = await renderRun('winterize', [task]);
  await pressConcurrently('checkbox', ITEM_TEXTS);

  await pressButton('Finish');
  await app.answerDialog('Log service');
  expect(screen.getByText(/^Tasks stay due unless/)).toBeOnTheScreen();
  await pressElement('checkbox', /^Drain lines/);
  await pressButton(/^Save/);

  expect(app.getGarage().serviceEntries).toMatchObject([
    { description: 'Storage', system: 'water_plumbing', taskIds: [task.id] },
  ]);
  expect(app.getPathname()).toBe(TAB_URL);
});
