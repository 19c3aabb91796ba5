import { fireEvent, screen } from '@testing-library/react-native';

import * as textBoxModule from '@/components/input/TextBox';
import {
  buildChecklistRun,
  buildChecklistTemplate,
  buildGarage,
  buildTemplateItems,
} from '@test/builders';
import { renderApp } from '@test/renderApp';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressElement,
  selectOption,
} from '@test/userActions';

const TAB_URL = '/rigs/rig-1/checklists';

async function renderNewTemplate() {
  const app = await renderApp({ garage: buildGarage(), url: TAB_URL });
  await pressButton('Add checklist');
  return app;
}

async function renderExistingTemplate() {
  const items = buildTemplateItems(['A', 'B', 'C']);
  const garage = buildGarage({
    checklistTemplates: [buildChecklistTemplate({ items })],
    checklistRuns: [buildChecklistRun()],
  });
  const app = await renderApp({ garage, url: TAB_URL });
  await pressButton(/^Winterize, In progress/);

  async function saveItemTexts() {
    await pressButton('Save');
    return app.getGarage().checklistTemplates[0]?.items.map(({ text }) => text);
  }
  return { ...app, saveItemTexts };
}

function getHandle(stepNumber: number) {
  return screen.getByRole('button', { name: `Move step ${stepNumber}` });
}

afterEach(() => jest.restoreAllMocks());

it('shows an empty state, with no copy link in a garage of one rig', async () => {
  await renderApp({ garage: buildGarage(), url: TAB_URL });

  expect(screen.getByRole('heading', { name: 'No checklists yet' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy from another rig' })).not.toBeOnTheScreen();
});

it('creates a template from a blank list and omits blank items', async () => {
  const app = await renderNewTemplate();

  await enterText('Name', ' Departure ');
  await pressElement('radio', 'Other');
  await pressButton('Add step');
  await enterText('Step 2', 'Lower the antenna ');
  await pressButton('Save');

  expect(app.getGarage().checklistTemplates).toMatchObject([
    {
      rigId: 'rig-1',
      name: 'Departure',
      kind: 'other',
      items: [{ text: 'Lower the antenna', order: 0 }],
    },
  ]);
  expect(screen.getByRole('button', { name: 'Departure, 1 step' })).toBeOnTheScreen();
});

it('requires a name and one item, and clears each error on input', async () => {
  await renderNewTemplate();

  await pressButton('Save');
  expect(screen.getByRole('alert', { name: 'Enter a name' })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Enter at least one step' })).toBeOnTheScreen();

  await enterText('Name', 'Arrival');
  await pressButton('Add step');
  await enterText('Step 2', 'Chock the wheels');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('fills in common steps on request, with a line about the manual', async () => {
  const app = await renderNewTemplate();

  await selectOption('Start from', 'Common de-winterize steps');
  expect(screen.getByText(/against your owner’s manual/)).toBeOnTheScreen();
  await pressButton('Save');

  expect(app.getGarage().checklistTemplates).toMatchObject([{ kind: 'dewinterize' }]);
  expect(screen.getByRole('button', { name: 'De-winterize, 15 steps' })).toBeOnTheScreen();
});

it('asks before common steps replace typed items', async () => {
  const app = await renderNewTemplate();
  await enterText('Step 1', 'Cover the tires');

  await selectOption('Start from', 'Common winterize steps');
  await app.answerDialog('Cancel');

  expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Cover the tires');
});

it('renames and deletes items without changing an unfinished run', async () => {
  const app = await renderExistingTemplate();

  await enterText('Step 3', 'Renamed');
  await pressButton('Delete step 1');

  expect(await app.saveItemTexts()).toEqual(['B', 'Renamed']);
  expect(app.getGarage().checklistRuns).toEqual([buildChecklistRun()]);
});

it('renders no other input on a keystroke', async () => {
  const inputSpy = jest.spyOn(textBoxModule, 'TextBox');
  await renderExistingTemplate();
  inputSpy.mockClear();

  await enterText('Step 2', 'Renamed');

  const renderedLabels = new Set(inputSpy.mock.calls.map(([{ label }]) => label));
  expect([...renderedLabels]).toEqual(['Step 2']);
});

it('clears the only item instead of deleting it', async () => {
  await renderNewTemplate();
  await enterText('Step 1', 'Cover the tires');

  await pressButton('Delete step 1');

  expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('');
});

it('inserts an item after the current one on the return key', async () => {
  const app = await renderExistingTemplate();

  await flushUpdates(() => fireEvent(screen.getByLabelText('Step 1'), 'submitEditing'));
  await enterText('Step 2', 'Inserted');

  expect(await app.saveItemTexts()).toEqual(['A', 'Inserted', 'B', 'C']);
});

it('reorders an edited item when a drag ends', async () => {
  const app = await renderExistingTemplate();
  await enterText('Step 1', 'Edited');

  await flushUpdates(() => fireEvent(getHandle(1), 'reorder', { from: 0, to: 2 }));

  expect(await app.saveItemTexts()).toEqual(['B', 'C', 'Edited']);
});

it.each([
  ['moveUp', ['B', 'A', 'C']],
  ['moveDown', ['A', 'C', 'B']],
])('reorders with the screen reader action %s', async (actionName, expectedTexts) => {
  const app = await renderExistingTemplate();

  await flushUpdates(() =>
    fireEvent(getHandle(2), 'accessibilityAction', { nativeEvent: { actionName } }),
  );

  expect(await app.saveItemTexts()).toEqual(expectedTexts);
});

it('offers no action that moves an item out of the list', async () => {
  await renderExistingTemplate();

  expect(getHandle(1)).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
  expect(getHandle(3)).toHaveProp('accessibilityActions', [{ name: 'moveUp', label: 'Move up' }]);
});

it('asks before discarding an order that was changed by tap', async () => {
  const app = await renderExistingTemplate();
  await pressButton('Move step 3');
  await app.answerDialog('Move up');

  await pressButton('Close');
  await app.answerDialog('Keep editing');

  expect(await app.saveItemTexts()).toEqual(['A', 'C', 'B']);
});

it('deletes a template with unsaved changes and keeps its unfinished run reachable', async () => {
  const app = await renderExistingTemplate();
  await enterText('Name', 'Unsaved');

  await pressButton('Delete checklist');
  await app.answerDialog('Delete');
  await pressButton('Winterize, Started Oct 18, 2025, 0 of 1');

  expect(app.getGarage().checklistTemplates).toEqual([]);
  expect(screen.getByRole('checkbox', { name: 'Drain water heater' })).toBeOnTheScreen();
});
