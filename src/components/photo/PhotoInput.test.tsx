import { fireEvent, screen } from '@testing-library/react-native';

import { buildGarage } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, flushUpdates, pressButton } from '@test/userActions';

async function openServiceForm() {
  const app = await renderApp({ garage: buildGarage(), url: '/services/new?rigId=rig-1' });
  app.device.photoPicker.urisToPick = ['file:///a.heic', 'file:///b.heic'];
  await enterText('Description', 'Wipers');
  return app;
}

/** Delays encoding until the returned function is called. */
function delayEncoder({ imageEncoder }) {
  const encodeJpeg = imageEncoder.encodeJpeg.bind(imageEncoder);
  let resumeEncoder;
  const delay = new Promise((resolve) => (resumeEncoder = resolve));
  imageEncoder.encodeJpeg = (request) => delay.then(() => encodeJpeg(request));
  return () => flushUpdates(resumeEncoder);
}

it('keeps only the files of the photos that were saved', async () => {
  const app = await openServiceForm();
  await pressButton('Choose from library');

  await pressButton('Remove Receipts, 1 of 2');
  await pressButton('Save');

  const filePaths = (await app.listPhotoFiles()).map((fileName) => `photos/${fileName}`);
  expect(filePaths).toEqual([app.getGarage().receiptPhotos[0].fileUri]);
});

it('leaves no file when the form is discarded', async () => {
  const app = await openServiceForm();
  await pressButton('Take photo');
  expect(await app.listPhotoFiles()).toHaveLength(1);

  await pressButton('Close');
  await app.answerDialog('Discard');

  expect(await app.listPhotoFiles()).toEqual([]);
});

it('leaves no file when the form is discarded during encoding', async () => {
  const app = await openServiceForm();
  const resumeEncoder = delayEncoder(app.device);
  await pressButton('Take photo');

  await pressButton('Close');
  await app.answerDialog('Discard');
  await resumeEncoder();

  expect(await app.listPhotoFiles()).toEqual([]);
});

it('disables Save until the photo has been added', async () => {
  const resumeEncoder = delayEncoder((await openServiceForm()).device);

  await pressButton('Take photo');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await resumeEncoder();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

it('opens the viewer at the tapped photo', async () => {
  await openServiceForm();
  await pressButton('Choose from library');

  await pressButton('View Receipts, 2 of 2');

  expect(screen.getByRole('heading', { name: 'Receipts, 2 of 2' })).toBeOnTheScreen();
});

it('shows a placeholder for a file that does not load', async () => {
  await openServiceForm();
  await pressButton('Choose from library');

  fireEvent(screen.getByLabelText('Receipts, 1 of 2'), 'error', {
    nativeEvent: { error: 'Not found' },
  });

  expect(screen.getByLabelText('Receipts, 1 of 2 is missing')).toBeOnTheScreen();
});
