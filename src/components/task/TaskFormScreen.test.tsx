import { screen } from '@testing-library/react-native';

import type { Task } from '@/domain/task/task';
import { buildGarage, buildRig, buildTask } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton, pressElement, selectOption, setSwitch } from '@test/userActions';

const rigs = [buildRig({ hasGenerator: true, genHours: 312 })];
const meterTask = buildTask({ meterInterval: 5000, meterLead: 500, lastDoneMeter: 40_000 });

function renderTasksTab() {
  return renderApp({ garage: buildGarage({ rigs }), url: '/rigs/rig-1' });
}

function renderEditor(task: Task, garageRigs = rigs) {
  const garage = buildGarage({ rigs: garageRigs, tasks: [task] });
  return renderApp({ garage, url: `/tasks/${task.id}/edit` });
}

it('previews and saves a task with a meter and a date cadence', async () => {
  const app = await renderTasksTab();
  await pressButton('Add task');
  await setSwitch('By miles or hours', true);
  await enterText('Every, by meter', '5,000');
  await enterText('Odometer when last done', '40,000');
  await setSwitch('By date', true);
  await enterText('Every, by date', '1');
  await selectOption('Unit', 'Years');
  await app.pickDate('Done on', '2026-05-09');
  expect(screen.getByText('Due at 45,000 mi or May 9, 2027, whichever is first')).toBeOnTheScreen();

  await enterText('Title', 'Oil');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Oil,/ })).toHaveAccessibleName(
    'Oil, Due in 3,000 mi · at 45,000 mi, Every 5,000 mi or 1 year',
  );
});

it('prefills only the title and system from a quick-add chip', async () => {
  await renderTasksTab();

  await pressButton('Add Anode');
  await setSwitch('By date', true);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water-heater anode');
  expect(screen.getByRole('button', { name: 'System, Water and plumbing' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Every, by date')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Every, by date')).not.toHaveProp('placeholder');
});

it('tracks a set due date with no interval or baseline', async () => {
  const app = await renderTasksTab();
  await pressButton('Add Propane recert');
  await setSwitch('By date', true);
  await app.pickDate('Due on', '2027-06-30');
  await enterText('Remind me, by date', '30');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'OK' })).toBeOnTheScreen();

  await app.advanceClockTo('2027-05-31');
  expect(screen.getByRole('heading', { name: 'Due soon' })).toBeOnTheScreen();

  await app.advanceClockTo('2027-07-01');
  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

it('requires a cadence, and clears that error when one is turned on', async () => {
  const app = await renderTasksTab();
  await pressButton('Add Anode');

  await pressButton('Save');
  expect(screen.getByRole('alert', { name: /at least one way/ })).toBeOnTheScreen();
  expect(app.getGarage().tasks).toEqual([]);

  await setSwitch('By season', true);
  await pressElement('checkbox', 'Fall');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('clears the error of a lead when its interval is corrected', async () => {
  await renderEditor(meterTask);
  await enterText('Every, by meter', '500');
  await pressButton('Save');
  expect(screen.getByRole('alert', { name: 'Enter less than the interval' })).toBeOnTheScreen();

  await enterText('Every, by meter', '5000');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('keeps a baseline reading only on the meter from which it was read', async () => {
  await renderEditor(meterTask);

  await pressElement('radio', 'Generator hours');
  expect(screen.getByLabelText('Generator when last done')).toHaveDisplayValue('');

  await pressElement('radio', 'Odometer');
  expect(screen.getByLabelText('Odometer when last done')).toHaveDisplayValue('40,000');
});

it('hides generator hours on a rig with no generator', async () => {
  await renderEditor(meterTask, [buildRig()]);

  expect(screen.getByRole('switch', { name: 'By miles' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Generator hours' })).not.toBeOnTheScreen();
});

it.each([
  ['Cancel', 40_000],
  ['Save anyway', 400_000],
])(
  'asks about a baseline above the current reading, and "%s" stores %d',
  async (answer, lastDoneMeter) => {
    const app = await renderEditor(meterTask);
    await enterText('Odometer when last done', '400,000');

    await pressButton('Save');
    await app.answerDialog(answer);

    expect(app.getGarage().tasks).toMatchObject([{ lastDoneMeter }]);
  },
);

it('keeps a skip and a meter offset when only the notes change', async () => {
  const task: Task = {
    ...meterTask,
    meterOffset: 300,
    seasons: ['fall'],
    lastSeasonDone: '2026-fall',
  };
  const app = await renderEditor(task);

  await enterText('Notes', '7 quarts');
  await pressButton('Save');

  expect(app.getGarage().tasks).toEqual([{ ...task, notes: '7 quarts' }]);
});
