import { screen } from '@testing-library/react-native';

import { toLocalDate } from '@/utils/calendarDate';
import { buildGarage } from '@test/builders';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton, pressElement, setSwitch } from '@test/userActions';

/** Opens the task editor on a phone that has not been asked for notification permission. */
async function openTaskEditor(title, cadenceLabel) {
  const device = createFakeDevice();
  device.reminderScheduler.permission = 'undetermined';
  const app = await renderApp({ device, garage: buildGarage(), url: '/rigs/rig-1' });
  await pressButton('Add task');
  await enterText('Title', title);
  await setSwitch(cadenceLabel, true);
  return { ...app, scheduler: device.reminderScheduler };
}

const getGroupHeading = (name) => screen.getByRole('heading', { name });

it('acceptance check 3: a meter update into the lead makes the task due soon and notifies', async () => {
  const { scheduler } = await openTaskEditor('Oil and filter', /^By miles/);
  await enterText('Every, by meter', '5,000');
  await enterText('Remind me, by meter', '500');
  await enterText('Odometer when last done', '40,000');
  await pressButton('Save');
  expect(scheduler.fired).toEqual([]);

  await pressButton('Update meters');
  await enterText('Odometer', '44,600');
  await pressButton('Save');

  expect(getGroupHeading('Due soon')).toBeOnTheScreen();
  expect(scheduler.fired).toMatchObject([
    { title: 'Oil and filter · Big Blue', body: 'Due in 400 mi · at 45,000 mi' },
  ]);
});

it('acceptance check 4: a date task is reminded, and due soon, from its lead day', async () => {
  const app = await openTaskEditor('Anode', 'By date');
  await enterText('Every, by date', '12');
  await enterText('Remind me, by date', '14');
  await app.pickDate('Done on', '2025-08-01');

  await pressButton('Save');

  expect(app.scheduler.pending).toMatchObject([
    { cadence: 'date', fireAt: toLocalDate('2026-07-18', 9) },
  ]);
  await app.advanceClockTo('2026-07-17');
  expect(getGroupHeading('OK')).toBeOnTheScreen();
  await app.advanceClockTo('2026-07-18');
  expect(getGroupHeading('Due soon')).toBeOnTheScreen();
});

it('acceptance check 5: a fall task is reminded on Aug 25 and is ok until next fall once logged', async () => {
  const app = await openTaskEditor('Winterize', 'By season');
  await pressElement('checkbox', 'Fall');
  await enterText('Remind me, by season', '7');
  await pressButton('Save');
  expect(app.scheduler.pending).toMatchObject([
    { cadence: 'season', fireAt: toLocalDate('2026-08-25', 9) },
  ]);

  await app.advanceClockTo('2026-09-03');
  await pressButton('Log Winterize');
  await pressButton('Save');

  expect(getGroupHeading('OK')).toBeOnTheScreen();
  expect(screen.getByText('Due Sep 1, 2027')).toBeOnTheScreen();
  expect(app.scheduler.pending).toMatchObject([{ fireAt: toLocalDate('2027-08-25', 9) }]);
});
