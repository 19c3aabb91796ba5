import { buildGarage, buildReceiptPhoto, buildServiceEntry } from '../builders';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

it('acceptance check 11: three taps share a PDF with the entries, the photo and the totals', async () => {
  const serviceEntries = [
    buildServiceEntry({ id: 'service-1', description: 'Oil change', costCents: 12_000 }),
    buildServiceEntry({ id: 'service-2', description: 'Roof reseal', costCents: 8050 }),
    buildServiceEntry({ id: 'service-3', description: 'New anode', costCents: 3000 }),
  ];
  const garage = buildGarage({ serviceEntries, receiptPhotos: [buildReceiptPhoto()] });
  const { device } = await renderApp({ garage });

  await pressButton(/^Big Blue,/);
  await pressButton('Service book');
  await pressButton('Share PDF');

  const { sharedFiles } = device.fileExchange;
  expect(sharedFiles).toMatchObject([
    { name: 'Big Blue service book 2026-06-15.pdf', mimeType: 'application/pdf' },
  ]);
  const content = new TextDecoder().decode(sharedFiles[0]?.bytes);
  for (const { description } of serviceEntries) expect(content).toContain(description);
  expect(content).toContain(btoa('JPEG of file:///document/photos/photo-1.jpg'));
  expect(content).toMatch(/Total in USD.*\$230\.50/s);
});
