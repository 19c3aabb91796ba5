import type { PaperSize } from '@/domain/serviceBook/paperSize';
import type { FileLocation } from './fileStore';

export interface PdfRequest {
  /** A whole document with a `head` element, inline images and no page margins. */
  html: string;
  paperSize: PaperSize;
  /** Printed on every page, beside the page number. Its font has only Latin-1 characters. */
  footerText: string;
  destination: FileLocation;
}

export class PrintTimeoutError extends Error {}

export interface PdfPrinter {
  /** Rejects with `PrintTimeoutError` if the system's renderer does not respond. */
  printPdf(request: PdfRequest): Promise<void>;
}
