import { toDocumentLocation } from '@/device/fileStore';
import { PrintTimeoutError } from '@/device/pdfPrinter';
import type { Rig } from '@/domain/rig/rig';
import { type BookOptions, DEFAULT_BOOK_OPTIONS } from '@/domain/serviceBook/bookOptions';
import { createServiceBook, type ServiceBook } from '@/domain/serviceBook/serviceBook';
import {
  buildGarage,
  buildJobContext,
  buildReceiptPhoto,
  buildRig,
  buildServiceEntry,
  buildTextContext,
  TODAY,
} from '@test/builders';
import { createFakeDevice, type FakeDevice } from '@test/fakes/fakeDevice';
import { storeGarage } from '@test/storeGarage';
import { JobCancelledError, type JobContext } from '../job';
import { PHOTO_BYTE_BUDGET } from './bookPhotos';
import { printServiceBook } from './printServiceBook';

let device: FakeDevice;

beforeEach(() => {
  jest.useFakeTimers();
  device = createFakeDevice();
});

async function storeBook(receiptCount: number, rig?: Partial<Rig>, options?: Partial<BookOptions>) {
  const garage = buildGarage({
    rigs: [buildRig(rig)],
    serviceEntries: [buildServiceEntry()],
    receiptPhotos: Array.from({ length: receiptCount }, (_, index) =>
      buildReceiptPhoto({ id: `photo-${index}` }),
    ),
  });
  await storeGarage(device, garage);
  return createServiceBook(garage, 'rig-1', { ...DEFAULT_BOOK_OPTIONS, ...options }, TODAY);
}

async function printBook(book: ServiceBook, job?: Partial<JobContext>) {
  const [result] = await Promise.all([
    printServiceBook(device, book, buildTextContext(), buildJobContext(job)),
    jest.runAllTimersAsync(),
  ]);
  return result;
}

function listPrintedImages(): Buffer[] {
  const matches = device.pdfPrinter.requests[0]!.html.matchAll(/base64,([^"]*)/g);
  return [...matches].map((match) => Buffer.from(match[1]!, 'base64'));
}

it.each([
  ['Big Blue', 'Big Blue service book 2026-06-15.pdf'],
  ['../Mom/Dad: "5er"', 'Mom Dad 5er service book 2026-06-15.pdf'],
  ['Vista K0A12345', 'Vista left out service book 2026-06-15.pdf'],
])(
  'derives a file name without the excluded VIN from the rig name %s',
  async (name, expectedName) => {
    const { file } = await printBook(
      await storeBook(0, { name, vin: '1F66F5DY0K0A12345' }, { includesVin: false }),
    );

    expect(file.path.split('/').slice(2)).toEqual([expectedName]);
  },
);

it.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['DE', 'a4'],
  ['AU', 'a4'],
])('selects the paper of region %s', async (regionCode, expectedPaperSize) => {
  device.locale = { ...device.locale, regionCode };

  await printBook(await storeBook(0));

  expect(device.pdfPrinter.requests[0]?.paperSize).toBe(expectedPaperSize);
});

it.each([
  [true, 1],
  [false, 0],
])('with includesRigPhoto %s, prints %i images', async (includesRigPhoto, expectedCount) => {
  await printBook(await storeBook(0, { photoUri: 'photos/rig.jpg' }, { includesRigPhoto }));

  expect(listPrintedImages()).toHaveLength(expectedCount);
});

it.each([
  [12, 1600],
  [13, 1000],
  [60, 1000],
  [61, 400],
  [301, 200],
])('encodes %i receipts at a long edge of %i pixels', async (receiptCount, expectedLongEdge) => {
  await printBook(await storeBook(receiptCount));

  const longEdges = device.imageEncoder.requests.map((request) => request.maxLongEdge);
  expect(longEdges).toEqual(Array(receiptCount).fill(expectedLongEdge));
});

it('downscales photos that compress poorly until all of them fit the budget', async () => {
  device.imageEncoder.encodeJpeg = async ({ destination, maxLongEdge }) => {
    await device.files.writeBytes(destination, new Uint8Array(maxLongEdge ** 2));
    return { width: maxLongEdge, height: maxLongEdge };
  };

  await printBook(await storeBook(20, { photoUri: 'photos/rig.jpg' }));

  const images = listPrintedImages();
  expect(images).toHaveLength(21);
  expect(Buffer.concat(images).length).toBeLessThanOrEqual(PHOTO_BYTE_BUDGET);
});

it('prints the other photos when one is missing and one is unreadable', async () => {
  const book = await storeBook(3);
  await device.files.deleteFile(toDocumentLocation('photos/photo-0.jpg'));
  device.imageEncoder.unreadableUris.add('file:///document/photos/photo-1.jpg');

  const { omittedPhotoCount } = await printBook(book);

  expect(omittedPhotoCount).toBe(2);
  expect(listPrintedImages().map(String)).toEqual(['JPEG of file:///document/photos/photo-2.jpg']);
  expect(device.pdfPrinter.requests[0]?.html).toContain('2 receipt photos could not be included.');
});

it('deletes its thumbnails', async () => {
  const { file } = await printBook(await storeBook(2));

  const cacheKeys = [...device.files.contents.keys()].filter((key) => key.startsWith('cache/'));
  expect(cacheKeys).toEqual([`cache/${file.path}`]);
});

it('reports progress for each photo and for the layout', async () => {
  const onProgress = jest.fn();

  await printBook(await storeBook(2), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { label: 'Preparing photo 1 of 2', fraction: 0 },
    { label: 'Preparing photo 2 of 2', fraction: 0.4 },
    { label: 'Laying out the pages', fraction: 0.8 },
  ]);
});

it('stops between photos when cancelled', async () => {
  const controller = new AbortController();

  const result = printBook(await storeBook(5), {
    signal: controller.signal,
    onProgress: ({ fraction }) => fraction > 0 && controller.abort(),
  });

  await expect(result).rejects.toBeInstanceOf(JobCancelledError);
  expect(device.imageEncoder.requests).toHaveLength(1);
});

it('explains a timeout', async () => {
  jest.spyOn(device.pdfPrinter, 'printPdf').mockRejectedValue(new PrintTimeoutError());

  await expect(printBook(await storeBook(0))).rejects.toThrow('The service book took too long.');
});
