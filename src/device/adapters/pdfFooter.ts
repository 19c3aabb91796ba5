import { grayscale, ParseSpeeds, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

import { PAGE_MARGINS } from './pdfPageLayout';

const FONT_SIZE = 8;
const TEXT_Y = 32;
const RULE_Y = 45;
const TEXT_COLOR = grayscale(0.35);
const RULE_COLOR = grayscale(0.8);

/**
 * Draws `footerText` and "Page 1 of 9" in the bottom margin of every page. The HTML cannot do this,
 * because WebKit has neither repeated footers nor page margin boxes.
 */
export async function stampFooters(pdfBytes: Uint8Array, footerText: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(pdfBytes, {
    parseSpeed: ParseSpeeds.Medium,
    updateMetadata: false,
  });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const textOptions = { y: TEXT_Y, font, size: FONT_SIZE, color: TEXT_COLOR };
  const pages = pdf.getPages();

  pages.forEach((page, index) => {
    const leftX = PAGE_MARGINS.left;
    const rightX = page.getWidth() - PAGE_MARGINS.right;
    const pageLabel = `Page ${index + 1} of ${pages.length}`;
    page.drawLine({
      start: { x: leftX, y: RULE_Y },
      end: { x: rightX, y: RULE_Y },
      thickness: 0.5,
      color: RULE_COLOR,
    });
    page.drawText(footerText, { ...textOptions, x: leftX });
    page.drawText(pageLabel, {
      ...textOptions,
      x: rightX - font.widthOfTextAtSize(pageLabel, FONT_SIZE),
    });
  });

  // Object streams are compressed in JavaScript, which is slow on Hermes.
  return pdf.save({ useObjectStreams: false });
}
