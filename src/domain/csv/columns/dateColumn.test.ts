import { previewCsv } from '@test/csvPreview';
import type { DateOrder } from '../cells/dateCell';

async function previewDates(cells: string[], dateOrder: DateOrder | null = null) {
  const lines = ['Date,Work', ...cells.map((cell) => `"${cell}",Wipers`)];
  const preview = await previewCsv(lines, { choices: { dateOrder } });
  return { ...preview, dates: preview.newEntries.map((entry) => entry.date) };
}

it.each([
  '2024-04-05',
  '2024/4/5',
  '20240405',
  '2024-4-5 13:03',
  '2024-04-05T23:30:00.000Z',
  '2024-04-05T00:30:00+02:00',
  'Apr 5, 2024',
  'APRIL 5TH 2024',
  'Apr. 5, ’24',
  'Friday, April 5, 2024 at 3:15 PM',
  '5-Apr-24',
  '5. April 2024',
  '5 de abril de 2024',
  '45387',
  '45387.75',
])('reads %s without a question', async (cell) => {
  expect(await previewDates([cell])).toMatchObject({ dates: ['2024-04-05'], dateQuestion: null });
});

it('reads February 29 of a leap year', async () => {
  expect((await previewDates(['2024-02-29'])).dates).toEqual(['2024-02-29']);
});

it('reads a high two-digit year as the last century', async () => {
  expect((await previewDates(['7/19/98'])).dates).toEqual(['1998-07-19']);
});

it.each([
  ['4/25/2024', '2024-03-04'],
  ['25/4/2024', '2024-04-03'],
])('takes the order of an earlier row from %s', async (decidingCell, expectedDate) => {
  expect(await previewDates(['3/4/2024', decidingCell])).toMatchObject({
    dates: [expectedDate, '2024-04-25'],
    dateQuestion: null,
  });
});

it('asks with a row that reads differently when no value determines the order', async () => {
  expect((await previewDates(['5/5/2024', '3/4/2024'])).dateQuestion).toEqual({
    rowNumber: 3,
    cell: '3/4/2024',
    answers: [
      { order: 'monthFirst', date: '2024-03-04' },
      { order: 'dayFirst', date: '2024-04-03' },
    ],
  });
});

it('asks when values contradict each other and one depends on the order', async () => {
  const { dateQuestion } = await previewDates(['4/25/2024', '26/4/2024', '3/4/2024']);

  expect(dateQuestion?.cell).toBe('3/4/2024');
});

it('asks whether a two-digit year comes first', async () => {
  const { dateQuestion } = await previewDates(['24-03-14']);

  expect(dateQuestion?.answers.map(({ date }) => date)).toEqual(['2014-03-24', '2024-03-14']);
});

it('does not ask whether the year comes first in a date with slashes', async () => {
  expect((await previewDates(['24/03/14'])).dateQuestion).toBeNull();
});

it('ignores the selected order when a value determines it', async () => {
  expect((await previewDates(['4/25/2024'], 'dayFirst')).dates).toEqual(['2024-04-25']);
});

it('applies the selected order', async () => {
  expect((await previewDates(['3/4/2024'], 'dayFirst')).dates).toEqual(['2024-04-03']);
});

it.each([
  ['', 'The date is missing.'],
  ['2025-02-29', 'The date “2025-02-29” doesn’t exist.'],
  ['2025-02-00', 'The date “2025-02-00” doesn’t exist.'],
  ['0224-04-05', 'The date “0224-04-05” doesn’t exist.'],
  ['2026-06-16', 'The date “2026-06-16” is in the future.'],
  ['April 2024', '“April 2024” isn’t a date with a day, a month and a year.'],
  ['late in 2024', '“late in 2024” isn’t a date with a day, a month and a year.'],
  ['13/1/2024', 'The date “13/1/2024” isn’t written month first, as the others are.'],
])('reports the cause for "%s"', async (cell, message) => {
  const { errors } = await previewDates([cell, '4/25/2024', '4/26/2024']);

  expect(errors).toEqual([{ rowNumber: 2, message }]);
});
