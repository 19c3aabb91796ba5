import type { FileLocation } from './fileStore';

export interface PdfRequest {
  html: string;
  paperSize: 'letter' | 'a4';
  /** Printed on every page, beside the page number. */
  footerText: string;
  destination: FileLocation;
}

export interface PdfPrinter {
  printPdf(request: PdfRequest): Promise<void>;
}
