import { PDFDocument } from '@cantoo/pdf-lib';
import { type FilePrintResult, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { toCacheLocation } from '../fileStore';
import { type PdfRequest, PrintTimeoutError } from '../pdfPrinter';
import { toExpoFile } from './expoFiles';
import { expoFileStore } from './expoFileStore';
import { expoPdfPrinter } from './expoPdfPrinter';
import { stampFooters } from './pdfFooter';
import { PAGE_MARGINS } from './pdfPageLayout';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const printMock = jest.mocked(printToFileAsync);
const PRINTED_LOCATION = toCacheLocation('Print/output.pdf');
const REQUEST: PdfRequest = {
  html: '<html><head></head><body>Oil change</body></html>',
  paperSize: 'letter',
  footerText: 'Owner-entered record',
  destination: toCacheLocation('books/1/Big Blue.pdf'),
};
const SECOND_REQUEST = { ...REQUEST, destination: toCacheLocation('books/2/Big Blue.pdf') };

async function createBlankPdf(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.addPage();
  return pdf.save();
}

function writePrintedFile(content: Uint8Array | string): FilePrintResult {
  const file = toExpoFile(PRINTED_LOCATION);
  file.create({ intermediates: true });
  file.write(content);
  return { uri: file.uri, numberOfPages: 1 };
}

beforeEach(async () => {
  jest.useFakeTimers();
  printMock.mockReset().mockImplementation(async () => writePrintedFile(await createBlankPdf()));
  await expoFileStore.deleteDirectory(toCacheLocation('books'));
});

it('writes the stamped PDF to the destination', async () => {
  await expoPdfPrinter.printPdf(REQUEST);

  const expectedBytes = await stampFooters(await createBlankPdf(), REQUEST.footerText);
  expect(await toExpoFile(REQUEST.destination).bytes()).toEqual(expectedBytes);
});

it('deletes the unstamped file', async () => {
  await expoPdfPrinter.printPdf(REQUEST);

  expect(toExpoFile(PRINTED_LOCATION).exists).toBe(false);
});

it.each([
  ['letter', { width: 612, height: 792 }],
  ['a4', { width: 595, height: 842 }],
] as const)('requests the dimensions of %s paper', async (paperSize, expectedDimensions) => {
  await expoPdfPrinter.printPdf({ ...REQUEST, paperSize });

  expect(printMock).toHaveBeenCalledWith(expect.objectContaining(expectedDimensions));
});

it('sets the margins with an option on iOS and with a CSS rule on Android', async () => {
  await expoPdfPrinter.printPdf(REQUEST);

  const expectedOptions = Platform.select<object>({
    ios: { html: REQUEST.html, margins: PAGE_MARGINS },
    android: { html: expect.stringContaining('@page { margin:'), textZoom: 100 },
  });
  expect(printMock).toHaveBeenCalledWith({ width: 612, height: 792, ...expectedOptions });
});

it('leaves no file when the printed file is not a PDF', async () => {
  printMock.mockImplementationOnce(async () => writePrintedFile('truncated'));

  await expect(expoPdfPrinter.printPdf(REQUEST)).rejects.toThrow('No PDF header found');

  expect(toExpoFile(PRINTED_LOCATION).exists).toBe(false);
  expect(toExpoFile(REQUEST.destination).exists).toBe(false);
});

it('starts a queued job only after a job that hangs has timed out', async () => {
  printMock.mockReturnValueOnce(new Promise(() => {}));
  const firstResult = expoPdfPrinter.printPdf(REQUEST).catch((error: unknown) => error);
  const secondResult = expoPdfPrinter.printPdf(SECOND_REQUEST);

  await jest.advanceTimersByTimeAsync(119_000);
  expect(printMock).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1000);
  await secondResult;
  expect(await firstResult).toBeInstanceOf(PrintTimeoutError);
  expect(toExpoFile(SECOND_REQUEST.destination).exists).toBe(true);
});
