import type { PdfPrinter } from '@/device/pdfPrinter';
import type { BrowserFileStore } from './browserFileStore';

/** A page cannot produce a PDF file, so the file holds the HTML. */
export function createBrowserPdfPrinter(files: BrowserFileStore): PdfPrinter {
  return { printPdf: ({ html, destination }) => files.writeText(destination, html) };
}
