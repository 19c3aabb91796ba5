import { screen } from '@testing-library/react-native';

import { toDocumentLocation } from '@/device/fileStore';
import { buildGarage, buildReceiptPhoto, buildRig, buildServiceEntry } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { flushUpdates, pressButton, pressElement, setSwitch } from '@test/userActions';

const VIN = '1F66F5DY0K0A12345';

function renderServiceBook() {
  const garage = buildGarage({
    rigs: [buildRig({ vin: VIN })],
    serviceEntries: [
      buildServiceEntry({ costCents: 8640 }),
      buildServiceEntry({ id: 'service-2', date: '2020-03-01', description: 'Roof reseal' }),
    ],
    receiptPhotos: [buildReceiptPhoto()],
  });
  return renderApp({ garage, url: '/rigs/rig-1/service-book' });
}

it.each([
  ['Costs', '86.40'],
  ['VIN', VIN],
])('switching off %s excludes that value and the receipts', async (label, excludedText) => {
  const { device } = await renderServiceBook();

  await setSwitch(label, false);
  await pressButton('Share PDF');

  expect(screen.getByRole('switch', { name: 'Receipt photos' })).not.toBeChecked();
  expect(device.pdfPrinter.requests[0]?.html).not.toContain(excludedText);
  expect(device.pdfPrinter.requests[0]?.html).not.toContain('<img');
});

it('warns when receipts are switched on without costs', async () => {
  await renderServiceBook();

  await setSwitch('Costs', false);
  await setSwitch('Receipt photos', true);

  expect(screen.getByText(/can still show prices/)).toBeOnTheScreen();
});

it('counts and prints only the entries between the picked dates', async () => {
  const app = await renderServiceBook();

  await pressElement('radio', 'Pick dates');
  await app.pickDate('From', '2026-01-01');
  await pressButton('Share PDF');

  expect(screen.getByText('1 service entry · Letter PDF')).toBeOnTheScreen();
  expect(app.device.pdfPrinter.requests[0]?.html).not.toContain('Roof reseal');
});

it('rejects a range that ends before it starts', async () => {
  const app = await renderServiceBook();

  await pressElement('radio', 'Pick dates');
  await app.pickDate('From', '2026-01-01');
  await app.pickDate('To', '2025-01-01');

  expect(screen.getByRole('alert', { name: /before the From date/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('offers Retry after a failure', async () => {
  const { device } = await renderServiceBook();
  jest.spyOn(device.pdfPrinter, 'printPdf').mockRejectedValueOnce(new Error('Render failed.'));

  await pressButton('Share PDF');
  expect(screen.getByRole('alert', { name: /Couldn’t make the service book/ })).toBeOnTheScreen();
  await pressButton('Retry');

  expect(device.fileExchange.sharedFiles).toHaveLength(1);
});

it.each([
  ['Cancel is pressed', () => pressButton('Cancel')],
  ['an option changes', () => setSwitch('Costs', false)],
])('cancels a running print job when %s', async (_, interruptJob) => {
  const { device } = await renderServiceBook();
  let resolvePrintJob = () => {};
  device.pdfPrinter.printPdf = () => new Promise((resolve) => (resolvePrintJob = resolve));
  await pressButton('Share PDF');

  await interruptJob();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  await flushUpdates(resolvePrintJob);

  expect(device.fileExchange.sharedFiles).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shares the book and reports a missing photo', async () => {
  const { device } = await renderServiceBook();
  await device.files.deleteFile(toDocumentLocation('photos/photo-1.jpg'));

  await pressButton('Share PDF');

  expect(device.fileExchange.sharedFiles).toHaveLength(1);
  expect(screen.getByText('1 photo couldn’t be included in the book.')).toBeOnTheScreen();
});

it('links to the hand-over screen', async () => {
  const app = await renderServiceBook();

  await pressButton(/^Hand over to a buyer/);

  expect(app.getPathname()).toBe('/rigs/rig-1/hand-over');
});
