import { screen } from '@testing-library/react-native';

import { buildGarage, buildPressureReading, buildRig, buildTask, buildTire } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton, pressElement, setSwitch } from '@test/userActions';

const garage = buildGarage({
  rigs: [
    buildRig({ hasGenerator: true, genHours: 312 }),
    buildRig({ id: 'rig-2', name: 'The Jeep' }),
  ],
  tasks: [
    buildTask({ meterInterval: 5000, meterLead: 500, lastDoneMeter: 37_400 }),
    buildTask({ id: 'task-2', rigId: 'rig-2', title: 'Wipers', fixedDueDate: '2026-06-03' }),
    buildTask({ id: 'task-3', title: 'Registration', fixedDueDate: '2026-08-01' }),
  ],
  tires: [buildTire()],
  pressureReadings: [buildPressureReading({ psi: 75 })],
});

async function renderTripPlan(plannedGarage = garage) {
  const app = await renderApp({ garage: plannedGarage, url: '/upcoming' });
  await setSwitch('Planning a trip', true);
  await app.pickDate('Back on', '2026-09-15');
  await enterText('Distance', '3,200');
  return app;
}

function listSectionTitles() {
  return screen
    .getAllByRole('heading')
    .slice(1)
    .map((heading) => heading.props.children);
}

it('lists the tasks of every rig by status, then by month', async () => {
  await renderApp({ garage });

  await pressButton('Upcoming');

  expect(listSectionTitles()).toEqual(['Overdue', 'Due soon', 'August 2026']);
  expect(
    screen.getByRole('button', { name: /^Wipers, 12 days overdue.*The Jeep/ }),
  ).toBeOnTheScreen();
});

it('shows where on the trip each task comes due', async () => {
  await renderTripPlan();

  expect(
    screen.getByRole('button', { name: 'Oil and filter, 400 mi into the trip, Big Blue' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Registration, On Aug 1, Big Blue' }),
  ).toBeOnTheScreen();
});

it('opens a low tire from its warning', async () => {
  const app = await renderTripPlan();

  await pressButton('Front left, 6% below 80 psi, Big Blue · checked Jun 10');

  expect(app.getPathname()).toBe('/tires/tire-1');
});

it('re-renders no tire or rig row on a keystroke', async () => {
  await renderTripPlan();
  const tireProps = screen.getByText('Front left').props;
  const rigProps = screen.getByText('No tires added yet').props;

  await enterText('Distance', '3,201');

  expect(screen.getByText('Front left').props).toBe(tireProps);
  expect(screen.getByText('No tires added yet').props).toBe(rigProps);
});

it('omits a deselected rig', async () => {
  await renderTripPlan();
  expect(screen.getByText('Wipers')).toBeOnTheScreen();

  await pressElement('checkbox', 'The Jeep');

  expect(screen.queryByText('Wipers')).not.toBeOnTheScreen();
});

it('marks an invalid distance and plans with the other fields', async () => {
  await renderTripPlan();

  await enterText('Distance', '12abc');

  expect(screen.getByRole('alert', { name: /^Enter a number/ })).toBeOnTheScreen();
  expect(screen.getByText('Enter the trip’s distance')).toBeOnTheScreen();
  expect(screen.getByText('On Aug 1')).toBeOnTheScreen();
});

it('shows no readiness claim when the plan is empty', async () => {
  await renderTripPlan(
    buildGarage({
      tasks: [buildTask({ fixedDueDate: '2030-01-01' })],
      tires: [buildTire()],
      pressureReadings: [buildPressureReading()],
    }),
  );

  expect(listSectionTitles()).toEqual(['Nothing to list for this trip']);
  expect(screen.queryByText(/\b(ready|safe|roadworthy|good to go)\b/i)).not.toBeOnTheScreen();
});

it('stores nothing and closes without a confirmation', async () => {
  const app = await renderTripPlan();

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
  expect(app.getGarage()).toEqual(garage);
});
