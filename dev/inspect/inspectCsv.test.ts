import Papa from 'papaparse';

import { toLocalDate } from '@/utils/calendarDate';
import { TODAY } from '@test/builders';
import { readCsvFixture } from '@test/csvPreview';
import expectedResults from '@test/fixtures/csv/expected.json';
import { GERMAN_LOCALE, US_LOCALE } from '@test/locales';
import { inspectCsv } from './inspectCsv';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function inspectText(text: string, locale = US_LOCALE) {
  return inspectCsv(new TextEncoder().encode(text), { now: toLocalDate(TODAY), locale });
}

async function getSummary(text: string) {
  const { entries, errors, skippedRowCount } = await inspectText(text);
  return {
    dates: entries.map((entry) => entry.date),
    odometers: entries.map((entry) => entry.odometer),
    costCents: entries.map((entry) => entry.costCents),
    errorCount: errors.length,
    skippedRowCount,
  };
}

function resaveText(text: string, config: Papa.UnparseConfig): string {
  const delimiter = text.startsWith('Date;') ? ';' : ',';
  return Papa.unparse(Papa.parse<string[]>(text, { delimiter }).data, config);
}

const RESAVED_FORMS: Record<string, (text: string) => string> = {
  semicolons: (text) => resaveText(text, { delimiter: ';' }),
  tabs: (text) => resaveText(text, { delimiter: '\t' }),
  'quotes after a space': (text) => resaveText(text, { delimiter: ', ', quotes: true }),
  'upper case': (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  'CR line endings': (text) => text.replace(/\r?\n/g, '\r'),
  'mixed line endings': (text) => text.replace(/\r?\n/g, '\r\n').replace('\r\n', '\n'),
  'title rows': (text) => `Service, repairs and costs\nExported,2026-01-02\n\n${text}`,
  'a sep= line': (text) => `sep=;\n${resaveText(text, { delimiter: ';' })}`,
  'month names': (text) =>
    text.replace(
      /(\d{4})-(\d+)-(\d+)/g,
      (_date, year, month, day) => `${day} ${MONTH_NAMES[month - 1]} ${year}`,
    ),
};

describe.each(Object.entries(expectedResults))('%s', (fileName, expected) => {
  const text = readCsvFixture(fileName);

  it('gives the expected entries and errors', async () => {
    const errorRowNumbers = (await inspectText(text)).errors.map((error) => error.rowNumber);

    expect({ ...(await getSummary(text)), errorRowNumbers }).toMatchObject({
      errorRowNumbers: [],
      ...expected,
    });
  });

  it.each(Object.entries(RESAVED_FORMS))('reads the same with %s', async (_name, resave) => {
    expect(await getSummary(resave(text))).toEqual(await getSummary(text));
  });
});

it.each([
  ['lubelogger.csv', 'LubeLogger export', 0],
  ['fuelly.csv', 'Fuelly export', 2],
  ['fuelio.csv', 'Fuelio export', 2],
  ['drivvo.csv', 'Drivvo export', 2],
  ['road-trip.csv', 'Road Trip export', 3],
  ['spreadsheet-us.csv', 'Spreadsheet', 0],
])('recognizes %s as "%s" and skips %i rows', async (fileName, layout, skippedRowCount) => {
  expect(await inspectText(readCsvFixture(fileName))).toMatchObject({
    layout,
    skippedRowCount,
    notices: [],
  });
});

it.each([
  [US_LOCALE, '2024-01-05'],
  [GERMAN_LOCALE, '2024-05-01'],
])(
  'resolves an ambiguous date order from the locale and adds a notice (%#)',
  async (locale, date) => {
    const report = await inspectText('Date,Work,Cost\n1/5/2024,Wipers,10', locale);

    expect(report.entries).toMatchObject([{ date }]);
    expect(report.notices).toEqual([expect.stringContaining('The date order is ambiguous')]);
  },
);
