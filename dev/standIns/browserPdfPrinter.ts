import { PDFDocument } from '@cantoo/pdf-lib';

import { stampFooters } from '@/device/adapters/pdfFooter';
import { PAGE_MARGINS, PAPER_DIMENSIONS } from '@/device/adapters/pdfPageLayout';
import type { PdfPrinter } from '@/device/pdfPrinter';
import type { BrowserFileStore } from './browserFileStore';
import { rasterizePages } from './rasterizePages';

/** A web page cannot print to a file, so each page of this PDF is an image with the real footer. */
export function createBrowserPdfPrinter(files: BrowserFileStore): PdfPrinter {
  return {
    async printPdf({ html, paperSize, footerText, destination }) {
      const paper = PAPER_DIMENSIONS[paperSize];
      const { top, right, bottom, left } = PAGE_MARGINS;
      const width = paper.width - left - right;
      const height = paper.height - top - bottom;

      const pdf = await PDFDocument.create();
      for (const jpeg of await rasterizePages(html, width, height)) {
        const page = pdf.addPage([paper.width, paper.height]);
        page.drawImage(await pdf.embedJpg(jpeg), { x: left, y: bottom, width, height });
      }
      await files.writeBytes(destination, await stampFooters(await pdf.save(), footerText));
    },
  };
}
