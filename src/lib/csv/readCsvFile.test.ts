import { buildJobContext } from '@test/builders';
import { previewCsv } from '@test/csvPreview';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { pickCsvFile, readCsvBytes } from './readCsvFile';

const HEADER = 'Date,Work,Cost';
const ROW = '2024-04-05,Ölwechsel,10';

it.each([
  ['Windows-1252', Buffer.from(`${HEADER}\n${ROW}`, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${HEADER}`, 'utf16le')],
  ['UTF-16 with no byte order mark', Buffer.from(HEADER, 'utf16le')],
  ['an .xlsx workbook', Buffer.from('PK\u0003\u0004xl/workbook.xml')],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
])('explains how to save %s as CSV UTF-8', (_name, bytes) => {
  expect(() => readCsvBytes(bytes)).toThrow('pick “CSV UTF-8”');
});

it.each([
  [' \n,,\n', 'This file is empty.'],
  [HEADER, 'no records'],
  ['Dear Sam\nThe rig is sold', 'doesn’t look like a service log'],
])('rejects %j with the cause', (text, message) => {
  expect(() => readCsvBytes(Buffer.from(text))).toThrow(message);
});

it('reads 20,000 rows', async () => {
  const { totals } = await previewCsv([HEADER, ...new Array<string>(20_000).fill(ROW)]);

  expect(totals).toEqual([{ currency: 'USD', costCents: 20_000 * 1000 }]);
});

it('rejects more than 50,000 rows', () => {
  const bytes = Buffer.from(HEADER + `\n${ROW}`.repeat(50_001));

  expect(() => readCsvBytes(bytes)).toThrow('more than 50,000 rows');
});

it('rejects an oversized file without reading it, and deletes the copy', async () => {
  const device = createFakeDevice();
  device.fileExchange.fileToPick = { name: 'video.mov', bytes: new Uint8Array(21 * 1024 ** 2) };

  await expect(pickCsvFile(device, buildJobContext())).rejects.toThrow('larger than 20 MB');

  expect(device.faults.calls.filter((call) => call.startsWith('readFile'))).toEqual([]);
  expect(device.files.contents.size).toBe(0);
});
