import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { type FilePrintOptions, type FilePrintResult, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { type PdfPrinter, type PdfRequest, PrintTimeoutError } from '../pdfPrinter';
import { toExpoFile } from './expoFiles';
import type * as FooterModule from './pdfFooter';
import { addPageMarginRule, PAGE_MARGINS, PAPER_DIMENSIONS } from './pdfPageLayout';

const PRINT_TIMEOUT_MS = 120_000;

/** Concurrent print jobs can hang on Android. */
const printMutex = new Mutex();

/** Defers the evaluation of the large PDF library from app start to the first print job. */
function loadFooterModule(): typeof FooterModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import().
  return require('./pdfFooter');
}

function getPrintOptions({ html, paperSize }: PdfRequest): FilePrintOptions {
  const dimensions = PAPER_DIMENSIONS[paperSize];
  // iOS could apply a CSS margin in addition to `margins`, which Android ignores.
  if (Platform.OS === 'ios') return { ...dimensions, html, margins: PAGE_MARGINS };
  // Without `textZoom`, the Android WebView scales the text by the phone's font size setting.
  return { ...dimensions, html: addPageMarginRule(html), textZoom: 100 };
}

/** `printToFileAsync` never settles if the system terminates its WebView. */
function printWithTimeout(options: FilePrintOptions): Promise<FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new PrintTimeoutError(`printToFileAsync exceeded ${PRINT_TIMEOUT_MS} ms.`)),
      PRINT_TIMEOUT_MS,
    );
    printToFileAsync(options)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function writePdf(request: PdfRequest): Promise<void> {
  const { uri } = await printWithTimeout(getPrintOptions(request));
  const printedFile = new File(uri);
  try {
    const { stampFooters } = loadFooterModule();
    const stampedBytes = await stampFooters(await printedFile.bytes(), request.footerText);
    const destinationFile = toExpoFile(request.destination);
    destinationFile.create({ intermediates: true });
    destinationFile.write(stampedBytes);
  } finally {
    printedFile.delete();
  }
}

export const expoPdfPrinter: PdfPrinter = {
  printPdf: (request) => printMutex.runExclusive(() => writePdf(request)),
};
