import { screen } from '@testing-library/react-native';

import { buildGarage, buildRig, buildServiceEntry } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const garage = buildGarage({
  rigs: [buildRig(), buildRig({ id: 'rig-2', name: 'F-350 3/4' })],
  serviceEntries: [buildServiceEntry(), buildServiceEntry({ id: 'service-2', rigId: 'rig-2' })],
});

function listRigNames(bytes: Uint8Array = new Uint8Array()): string[] {
  return (
    Buffer.from(bytes)
      .toString()
      .match(/(?<=\n)[^,]+/g) ?? []
  );
}

it('shares the log of one rig under its name', async () => {
  const { device } = await renderApp({ garage, url: '/csv/export?rigId=rig-2' });

  await pressButton('Share CSV file');

  const [file] = device.fileExchange.sharedFiles;
  expect(file).toMatchObject({
    name: 'F-350 3 4 service log 2026-06-15.csv',
    mimeType: 'text/csv',
  });
  expect(listRigNames(file?.bytes)).toEqual(['F-350 3/4']);
});

it('saves the log of the whole garage to a directory', async () => {
  const { device } = await renderApp({ garage, url: '/csv/export' });

  await pressButton('Save to a folder');

  expect(listRigNames(device.fileExchange.savedFiles[0]?.bytes)).toEqual(['Big Blue', 'F-350 3/4']);
});

it('reports a failed write and shares nothing', async () => {
  const { device } = await renderApp({ garage, url: '/csv/export' });
  device.files.availableByteCount = 0;

  await pressButton('Share CSV file');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t export/);
  expect(device.fileExchange.sharedFiles).toEqual([]);
});

it('offers no file for an empty log', async () => {
  await renderApp({ garage: buildGarage(), url: '/csv/export' });

  expect(screen.getByText('No services to export')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share CSV file' })).toBeNull();
});
