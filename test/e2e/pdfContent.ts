import { execFileSync } from 'node:child_process';

/** Returns the text of each page, with each run of whitespace as one space. */
export function extractPages(pdfPath: string): string[] {
  const text = execFileSync('pdftotext', ['-raw', pdfPath, '-'], { encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' ').trim());
}

export function findPage(pdfPath: string, text: string): string | undefined {
  return extractPages(pdfPath).find((pageText) => pageText.includes(text));
}

export function countImages(pdfPath: string): number {
  const listing = execFileSync('pdfimages', ['-list', pdfPath], { encoding: 'utf8' });
  return listing.split('\n').filter((line) => line.includes(' image ')).length;
}
