import { screen } from '@testing-library/react-native';

import { buildGarage, buildMeterReading, buildTask, TODAY } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton } from '@test/userActions';
import { listTaskStatuses } from '@/domain/task/taskStatus';

function renderOverdueTask(readingDate = TODAY) {
  const garage = buildGarage({
    tasks: [
      buildTask({
        meterInterval: 4000,
        lastDoneMeter: 40_000,
        dateInterval: 12,
        lastDoneDate: '2025-05-01',
      }),
    ],
    meterReadings: [buildMeterReading({ date: readingDate, odometer: 44_600 })],
  });
  return renderApp({ garage });
}

const getStatus = (app) => listTaskStatuses(app.getGarage(), TODAY)[0].status;

it('acceptance check 6: logging a service resets the baselines of its task', async () => {
  const app = await renderOverdueTask();
  expect(getStatus(app)).toBe('overdue');

  await pressButton('Log Oil and filter');
  await enterText('Odometer', '45,100');
  expect(screen.getByText('Next due at 49,100 mi or Jun 15, 2027')).toBeOnTheScreen();
  await pressButton('Save');

  expect(getStatus(app)).toBe('ok');
  expect(app.getGarage().tasks[0]).toMatchObject({ lastDoneMeter: 45_100, lastDoneDate: TODAY });
  expect(screen.getByRole('button', { name: /45,100 mi.*Nothing due/ })).toBeOnTheScreen();
});

it('acceptance check 10: a service saves without a photo when the camera is denied', async () => {
  const app = await renderOverdueTask();
  app.device.photoPicker.isCameraAllowed = false;

  await pressButton('Log Oil and filter');
  await pressButton('Take photo');
  expect(screen.getByRole('alert', { name: /allowed to use the camera/ })).toBeOnTheScreen();
  await pressButton('Save');

  expect(app.getGarage().serviceEntries).toHaveLength(1);
  expect(app.getGarage().receiptPhotos).toEqual([]);
});

it.each([
  { tapCount: 2, readingDate: '2026-06-09', buttons: ['Log Oil and filter', 'Save'] },
  {
    tapCount: 3,
    readingDate: '2026-06-08',
    buttons: ['Log Oil and filter', 'Still 44,600 mi', 'Save'],
  },
])(
  'logs a due task from the Garage in $tapCount taps with a reading from $readingDate',
  async ({ readingDate, buttons }) => {
    const app = await renderOverdueTask(readingDate);

    for (const name of buttons) await pressButton(name);

    expect(app.getPathname()).toBe('/');
    expect(app.getGarage().serviceEntries).toMatchObject([
      {
        description: 'Oil and filter',
        system: 'engine',
        date: TODAY,
        odometer: 44_600,
        taskIds: ['task-1'],
      },
    ]);
  },
);
