import { screen } from '@testing-library/react-native';

import {
  buildGarage,
  buildMeterReading,
  buildRig,
  buildServiceEntry,
  buildTask,
} from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton } from '@test/userActions';

const garage = buildGarage({
  rigs: [buildRig({ hasGenerator: true })],
  meterReadings: [
    buildMeterReading({ date: '2026-06-02', odometer: 88_000, genHours: 312 }),
    buildMeterReading({
      id: 'reading-2',
      date: '2025-11-20',
      odometer: 85_000,
      serviceId: 'service-1',
    }),
  ],
  serviceEntries: [buildServiceEntry({ date: '2025-11-20', odometer: 85_000 })],
  tasks: [
    buildTask({ meterInterval: 5000, lastDoneMeter: 85_000, baselineServiceId: 'service-1' }),
  ],
});

async function openSheet() {
  const app = await renderApp({ garage });
  await pressButton('Update meters for Big Blue');
  return app;
}

async function submitValue(label: string, text: string) {
  await enterText(label, text);
  await pressButton('Save');
}

describe('Update meters', () => {
  it('saves a reading from the Garage in two taps plus the digits', async () => {
    await openSheet();
    expect(screen.getByLabelText('Odometer')).toHaveProp('autoFocus', true);

    await submitValue('Odometer', '88412');

    expect(screen.getByText('Motorhome · 88,412 mi · 312 h')).toBeOnTheScreen();
  });

  it('saves the hours alone', async () => {
    const app = await openSheet();

    await submitValue('Generator', '320.5');

    expect(app.getGarage().meterReadings.at(-1)).toMatchObject({ odometer: null, genHours: 320.5 });
  });

  it.each([
    ['', 'Enter a reading'],
    ['-1', 'This can’t be negative'],
    ['12abc', 'Enter a number with at most one decimal place'],
  ])('rejects "%s" at the field', async (text, expectedMessage) => {
    await openSheet();

    await submitValue('Odometer', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    {
      text: '86,000',
      answer: 'The last reading was a mistake',
      expected: 'Due in 4,000 mi · at 90,000 mi',
    },
    { text: '0', answer: 'The meter was replaced', expected: 'Due in 2,000 mi · at 2,000 mi' },
    { text: '190,000', answer: 'Save anyway', expected: '100,000 mi overdue · at 90,000 mi' },
  ])('asks about $text and applies "$answer"', async ({ text, answer, expected }) => {
    const app = await openSheet();
    await submitValue('Odometer', text);

    await app.answerDialog(answer);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('keeps the text and saves nothing when the confirmation is cancelled', async () => {
    const app = await openSheet();
    await submitValue('Odometer', '8,900');

    await app.answerDialog('Cancel');

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('8,900');
    expect(app.getGarage()).toEqual(garage);
  });
});

describe('Past readings', () => {
  const openReadings = () => renderApp({ garage, url: '/rigs/rig-1/readings' });

  it('opens from the sheet, newest first', async () => {
    await openSheet();

    await pressButton('Past readings');

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^8\d,000 mi/ });
    expect(firstRow).toHaveAccessibleName('88,000 mi · 312 h, Jun 2, 2026');
    expect(secondRow).toHaveAccessibleName('85,000 mi, Nov 20, 2025 · From a service');
  });

  it('returns to the Garage without reopening the sheet', async () => {
    const app = await openSheet();
    await pressButton('Past readings');
    await pressButton('Update meters');
    await pressButton('Past readings');

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });

  it('corrects a reading together with its service', async () => {
    const app = await openReadings();
    await pressButton(/^85,000 mi/);

    await submitValue('Odometer', '85,500');

    expect(screen.getByRole('button', { name: /^85,500 mi/ })).toBeOnTheScreen();
    expect(app.getGarage().serviceEntries).toMatchObject([{ odometer: 85_500 }]);
  });

  it('corrects the date of a reading', async () => {
    const app = await openReadings();
    await pressButton(/^88,000 mi/);
    await app.pickDate('Date', '2026-05-30');

    await pressButton('Save');

    expect(screen.getByText('May 30, 2026')).toBeOnTheScreen();
  });

  it('deletes a reading after stating the resulting meter', async () => {
    const app = await openReadings();
    await pressButton(/^88,000 mi/);
    await pressButton('Delete reading');
    expect(app.device.dialogs.openDialog?.message).toBe('Big Blue goes back to 85,000 mi.');

    await app.answerDialog('Delete');

    expect(screen.getAllByRole('button', { name: /^8\d,000 mi/ })).toHaveLength(1);
  });
});
