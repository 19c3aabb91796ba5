import type { PaperSize } from '@/domain/serviceBook/paperSize';

/** In points. */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

/** In points. The bottom margin holds the footer. */
export const PAGE_MARGINS = { top: 46, right: 48, bottom: 64, left: 48 };

/** Adds `PAGE_MARGINS` to `html` as a CSS rule, which is how a Chromium renderer receives them. */
export function addPageMarginRule(html: string): string {
  const { top, right, bottom, left } = PAGE_MARGINS;
  const rule = `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
