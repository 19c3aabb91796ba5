import { writeFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { stampFooters } from '@/device/adapters/pdfFooter';
import { addPageMarginRule } from '@/device/adapters/pdfPageLayout';
import type { Garage } from '@/domain/garage';
import { getPhotoPaths } from '@/domain/photo/photoPaths';
import { RIG_SYSTEMS } from '@/domain/rig/rigSystem';
import { DEFAULT_BOOK_OPTIONS } from '@/domain/serviceBook/bookOptions';
import type { PaperSize } from '@/domain/serviceBook/paperSize';
import { createServiceBook } from '@/domain/serviceBook/serviceBook';
import { renderBookHtml } from '@/lib/serviceBook/html/bookHtml';
import { FOOTER_TEXT } from '@/lib/serviceBook/printServiceBook';
import {
  buildGarage,
  buildReceiptPhoto,
  buildRig,
  buildServiceEntry,
  buildTextContext,
  TODAY,
} from '../builders';
import { countImages, extractPages, findPage } from './pdfContent';
import { downloadFile, getButton, openSampleGarage, test } from './preview';

/** Asserts that every page has content and a footer, and returns the content. */
function expectNumberedPages(pdfPath: string): string {
  const pageContents = extractPages(pdfPath).map((pageText, index, pages) => {
    const [content, pageLabel] = pageText.split(FOOTER_TEXT);
    expect(pageLabel).toBe(` Page ${index + 1} of ${pages.length}`);
    expect(content).not.toBe('');
    return content;
  });
  return pageContents.join('');
}

/** Prints the book with the margin rule of the Android adapter, and returns the path of the PDF. */
async function printBook(page: Page, records: Partial<Garage>, format: PaperSize = 'letter') {
  const garage = buildGarage(records);
  await page.setContent('<body style="background: tan"><h1>Photo</h1></body>');
  const base64 = (await page.screenshot({ type: 'jpeg' })).toString('base64');
  const base64ByPath = new Map([...getPhotoPaths(garage)].map((path) => [path, base64]));
  const book = createServiceBook(garage, 'rig-1', DEFAULT_BOOK_OPTIONS, TODAY);

  await page.setContent(
    addPageMarginRule(renderBookHtml(book, { ...buildTextContext(), base64ByPath })),
  );
  const pdfPath = test.info().outputPath('book.pdf');
  writeFileSync(pdfPath, await stampFooters(await page.pdf({ format }), FOOTER_TEXT));
  return pdfPath;
}

function createNumberedWords(characterCount: number): string {
  const words = Array.from({ length: characterCount }, (_, index) => `word${index}`);
  return `${words.join(' ').slice(0, characterCount - 1)}.`;
}

test('prints one page for a rig with no entries', async ({ page }) => {
  const pdfPath = await printBook(page, {});

  expect(extractPages(pdfPath)).toEqual([
    expect.stringMatching(/Big Blue.*42,000 mi.*No service entries.*owner-entered.*Page 1 of 1$/),
  ]);
});

test('prints 3 entries with their exact text, photos and total', async ({ page }) => {
  const descriptions = [
    '<script>document.body.remove()</script>',
    'Ölwechsel',
    createNumberedWords(1500),
  ];
  const pdfPath = await printBook(page, {
    rigs: [buildRig({ name: 'Большой 青 & <b>Blue</b>', photoUri: 'photos/rig.jpg' })],
    serviceEntries: descriptions.map((description, index) =>
      buildServiceEntry({ id: `service-${index}`, description, costCents: 4010 }),
    ),
    receiptPhotos: [buildReceiptPhoto()],
  });

  const text = expectNumberedPages(pdfPath);
  for (const description of descriptions) expect(text).toContain(description);
  expect(text).toContain('<b>Blue</b>');
  expect(text).toContain('Total in USD $120.30');
  expect(countImages(pdfPath)).toBe(2);
});

test('continues an entry that is longer than a page', async ({ page }) => {
  const notes = createNumberedWords(12_000);
  const parts = 'X'.repeat(400);

  const pdfPath = await printBook(page, { serviceEntries: [buildServiceEntry({ notes, parts })] });

  const text = expectNumberedPages(pdfPath);
  expect(findPage(pdfPath, 'Engine')).toContain('word0');
  expect(text).toContain(notes);
  expect(text.replaceAll(' ', '')).toContain(parts);
});

test('keeps a heading, its entry and the first of many receipts on one page', async ({ page }) => {
  const receiptPhotos = Array.from({ length: 5 }, (_, index) =>
    buildReceiptPhoto({ id: `photo-${index}` }),
  );

  const pdfPath = await printBook(page, { serviceEntries: [buildServiceEntry()], receiptPhotos });

  expect(findPage(pdfPath, 'Engine')).toMatch(/Oil and filter.*Receipt for Jun 15, 2026/);
  expect(countImages(pdfPath)).toBe(5);
});

for (const paperSize of ['letter', 'a4'] as const) {
  test(`prints each of 500 entries once on numbered ${paperSize} pages`, async ({ page }) => {
    const serviceEntries = Array.from({ length: 500 }, (_, index) =>
      buildServiceEntry({
        id: `service-${index}`,
        system: RIG_SYSTEMS[index % RIG_SYSTEMS.length],
        description: `Job #${index}`,
        odometer: 100 * index,
        parts: 'Gasket and two clamps',
        costCents: 1001,
      }),
    );
    const receiptPhotos = serviceEntries
      .slice(0, 100)
      .map(({ id }) => buildReceiptPhoto({ id, serviceId: id }));

    const pdfPath = await printBook(page, { serviceEntries, receiptPhotos }, paperSize);

    const text = expectNumberedPages(pdfPath);
    expect(text.match(/Job #\d+/g)?.sort()).toEqual(
      serviceEntries.map((entry) => entry.description).sort(),
    );
    expect(text).toContain('Total in USD $5,005.00');
    expect(countImages(pdfPath)).toBe(100);
  });
}

test('downloads a readable PDF from the preview in three taps', async ({ page }) => {
  await openSampleGarage(page);

  await getButton(page, /^Big Blue,/).click();
  await getButton(page, 'Service book').click();
  const download = await downloadFile(page, 'Share PDF');

  const pdfPath = test.info().outputPath('book.pdf');
  await download.saveAs(pdfPath);
  expect(download.suggestedFilename()).toMatch(/^Big Blue service book \d{4}-\d\d-\d\d\.pdf$/);
  expect(extractPages(pdfPath)[1]).toContain(`${FOOTER_TEXT} Page 2 of`);
});
