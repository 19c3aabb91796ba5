import { FULL_GARAGE } from '@test/backupHarness';
import minimalBackup from '@test/fixtures/backup/minimal-backup.json';
import fullBackup from '@test/fixtures/backup/version-1.json';
import { UserFacingError } from '@/utils/errors';
import { readBackup } from './readBackup';

const FULL_TEXT = JSON.stringify(fullBackup);
const FOREIGN_MESSAGE = 'This file isn’t a Chockbook backup.';

function readText(text: string) {
  const bytes = new TextEncoder().encode(text);
  return readBackup({
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  });
}

function readWithFields(fields: object) {
  return readText(JSON.stringify({ ...fullBackup, ...fields }));
}

function reverseKeys(value: object): string {
  return JSON.stringify(Object.fromEntries(Object.entries(value).reverse()));
}

it.each([
  ['a byte order mark', `\ufeff${FULL_TEXT}`],
  ['indentation and CRLF', `${JSON.stringify(fullBackup, null, '\t')}\n`.replace(/\n/g, '\r\n')],
  ['its keys in reverse order', reverseKeys(fullBackup)],
  ['an unknown key', JSON.stringify({ comment: { rigs: [1] }, ...fullBackup })],
])('reads a backup with %s', async (_, text) => {
  expect((await readText(text)).garage).toEqual(FULL_GARAGE);
});

it('applies defaults to the scope and to absent fields', async () => {
  expect(await readText(JSON.stringify(minimalBackup))).toMatchObject({
    scope: 'garage',
    garage: {
      rigs: [{ towVehicleId: null, photoUri: null }],
      tasks: [{ fixedDueDate: null, meterOffset: 0 }],
      serviceEntries: [{ notes: '' }],
    },
  });
});

it('fills the rigId, kind and name of a checklist run from its template', async () => {
  const [run] = FULL_GARAGE.checklistRuns;
  const bareRun = { ...run, rigId: undefined, kind: null, name: undefined };

  const { garage } = await readWithFields({ checklistRuns: [bareRun] });

  expect(garage.checklistRuns).toEqual([run]);
});

it('keeps the name of a checklist run that differs from its template’s', async () => {
  const checklistRuns = [{ ...FULL_GARAGE.checklistRuns[0], name: 'Earlier name' }];

  expect((await readWithFields({ checklistRuns })).garage.checklistRuns).toEqual(checklistRuns);
});

it.each([
  '',
  'Date,Cost\n1/5/2024,12',
  '%PDF-1.7',
  '42',
  '[{"format":"chockbook-backup"}]',
  '{"name":"package","version":3,"files":["dist"]}',
  '{"format":"other","rigs":[]}',
])('rejects the foreign file %j', async (text) => {
  await expect(readText(text)).rejects.toThrow(FOREIGN_MESSAGE);
});

it('rejects a file that is truncated at any offset after its format', async () => {
  for (let length = FULL_TEXT.indexOf(','); length < FULL_TEXT.length; length += 37) {
    await expect(readText(FULL_TEXT.slice(0, length))).rejects.toThrow('the file is cut off');
  }
});

it('rejects text after the top-level object', async () => {
  await expect(readText(`${FULL_TEXT}{}`)).rejects.toThrow('isn’t valid JSON');
});

it('reports a newer version that follows unreadable records and photos', async () => {
  const text = reverseKeys({ ...fullBackup, version: 2, rigs: {}, files: ['new layout'] });

  await expect(readText(text)).rejects.toThrow('made by a newer version of Chockbook');
});

it.each([
  ['tasks', { rigId: 'absent' }, 'task 1 refers to a rig that is missing'],
  ['rigs', { towVehicleId: 'absent' }, 'rig 1 refers to a rig that is missing'],
  ['receiptPhotos', { serviceId: 'absent' }, 'receipt photo 1 refers to a service that is missing'],
  ['meterReadings', { serviceId: 'absent' }, 'meter reading 1 refers to a service that is missing'],
  ['pressureReadings', { tireId: 'absent' }, 'pressure reading 1 refers to a tire that is missing'],
  ['tires', { id: 'tire-2' }, 'tire 2 has a duplicate ID'],
  [
    'checklistTemplates',
    { items: Array(2).fill({ id: 'item-1', text: 'Drain', order: 0 }) },
    'a step of checklist 1 has a duplicate ID',
  ],
  ['rigs', { photoUri: 'file:///a.jpg' }, 'rig 1 has a photo path outside the photo folder'],
  ['receiptPhotos', { fileUri: 'photos/../a' }, 'receipt photo 1 has a photo path outside'],
  ['serviceEntries', { date: '2025-02-30' }, 'service 1 has a missing or invalid “date”'],
  ['serviceEntries', { costCents: -1 }, 'service 1 has a missing or invalid “costCents”'],
] as const)('rejects a record of %s with %j', async (name, fields, expectedMessage) => {
  const [firstRecord, ...otherRecords] = fullBackup[name];
  const result = readWithFields({ [name]: [{ ...firstRecord, ...fields }, ...otherRecords] });

  await expect(result).rejects.toThrow(expectedMessage);
  await expect(result).rejects.toBeInstanceOf(UserFacingError);
});

it.each([
  [{ tasks: undefined }, 'its “tasks” list is missing'],
  [{ settings: undefined }, 'the file has a missing or invalid “settings”'],
  [{ scope: 'rig' }, 'must hold exactly one rig'],
  [{ files: [{ path: '../snapshots/1.json', base64: 'AAAA' }] }, 'outside the photo folder'],
  [{ files: [{ path: 'photos/a.jpg', base64: 'AA!A' }] }, 'photo 1 can’t be read'],
  [{ files: Array(2).fill({ path: 'photos/a.jpg', base64: '' }) }, 'photo 2 has a duplicate path'],
])('rejects the top-level fields %j: %s', async (fields, expectedMessage) => {
  await expect(readWithFields(fields)).rejects.toThrow(expectedMessage);
});

it('rejects a file over the size limit without reading it', async () => {
  const readBytes = jest.fn();

  await expect(readBackup({ byteCount: 9e9, readBytes })).rejects.toThrow('larger than 8 GB');
  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['[', 'nested more than 16 levels'],
  ['A', 'take more than 64 MB'],
])('stops reading a gigabyte of "%s" at a limit', async (character, expectedMessage) => {
  const prefix = character === 'A' ? '{"rigs":"' : '{"rigs":';
  const readBytes = async (offset: number, byteCount: number) =>
    new TextEncoder().encode((offset === 0 ? prefix : '').padEnd(byteCount, character));

  await expect(readBackup({ byteCount: 1e9, readBytes })).rejects.toThrow(expectedMessage);
});
