import type { Garage } from '@/domain/garage';
import { type BookOptions, DEFAULT_BOOK_OPTIONS } from '@/domain/serviceBook/bookOptions';
import { createServiceBook } from '@/domain/serviceBook/serviceBook';
import {
  buildChecklistRun,
  buildGarage,
  buildMeterReading,
  buildRig,
  buildServiceEntry,
  buildTask,
  buildTextContext,
  buildTire,
  TODAY,
} from '@test/builders';
import { renderBookHtml } from './bookHtml';

const VIN = '1F66F5DY0K0A12345';
const YEAR_2025: Partial<BookOptions> = {
  period: 'custom',
  customRange: { startDate: '2025-01-01', endDate: '2025-12-31' },
};

function renderSource(records: Partial<Garage>, options: Partial<BookOptions> = {}): string {
  const book = createServiceBook(
    buildGarage(records),
    'rig-1',
    { ...DEFAULT_BOOK_OPTIONS, ...options },
    TODAY,
  );
  return renderBookHtml(book, { ...buildTextContext(), base64ByPath: new Map() });
}

function renderText(records: Partial<Garage>, options?: Partial<BookOptions>): string {
  return renderSource(records, options)
    .replace(/<head>.*<\/head>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ');
}

/** Returns records that have `text` in every free-text field. */
function buildRecordsWithText(text: string): Partial<Garage> {
  const entryFields = { shop: text, description: text, parts: text, notes: text };
  return {
    rigs: [buildRig({ name: text, make: text, model: text, vin: VIN })],
    tasks: [buildTask({ title: text, notes: text })],
    serviceEntries: [buildServiceEntry({ ...entryFields, doneBy: 'shop', costCents: 8640 })],
    tires: [buildTire({ position: text, brand: text, size: text })],
    checklistRuns: [buildChecklistRun({ name: text, finishedAt: '2025-10-18T18:00:00.000Z' })],
  };
}

describe('header', () => {
  it('identifies the rig and dates its meters', () => {
    const text = renderText({
      rigs: [buildRig({ year: 2019, make: 'Winnebago', vin: VIN, hasGenerator: true })],
      meterReadings: [buildMeterReading({ date: '2026-06-01', odometer: 44_600, genHours: 312 })],
    });

    expect(text).toContain(`Big Blue 2019 Winnebago · Motorhome VIN ${VIN}`);
    expect(text).toContain('Odometer 44,600 mi Read Jun 1, 2026 Generator 312 h');
  });

  it('labels the distance of a trailer as towed', () => {
    const text = renderText({
      rigs: [buildRig({ type: 'fifth_wheel', odometer: 1800 })],
      serviceEntries: [buildServiceEntry({ odometer: 1200 })],
    });

    expect(text).toMatch(/Distance towed 1,800 mi.*Distance towed 1,200 mi/);
    expect(text).not.toContain('Odometer');
  });

  it('omits the distance of a trailer that has none recorded', () => {
    const text = renderText({ rigs: [buildRig({ type: 'travel_trailer', odometer: 0 })] });

    expect(text).not.toContain('Distance towed');
  });

  it('states each meter replacement, even outside the range', () => {
    const replacement = {
      odometer: 0,
      replacedOdometer: 88_000,
      genHours: 2,
      replacedGenHours: 640,
    };

    const text = renderText({ meterReadings: [buildMeterReading(replacement)] }, YEAR_2025);

    expect(text).toContain(
      'Odometer: meter replaced, recorded Jun 15, 2026. The old meter ended at 88,000 mi, and the new one read 0 mi.',
    );
    expect(text).toMatch(/Generator: meter replaced.* 640 h, and the new one read 2 h/);
  });
});

describe('history', () => {
  const serviceEntries = [
    buildServiceEntry({ id: 'a', date: '2024-12-31', description: 'Belt', costCents: 99_900 }),
    buildServiceEntry({ id: 'b', date: '2025-01-01', description: 'Hose', costCents: 12_000 }),
    buildServiceEntry({
      id: 'c',
      date: '2025-12-31',
      description: 'Shocks',
      system: 'chassis',
      costCents: 8050,
      currency: 'CAD',
    }),
    buildServiceEntry({ id: 'd', date: '2026-01-01', description: 'Plugs' }),
  ];

  it('groups the entries by system, newest first', () => {
    expect(renderText({ serviceEntries })).toMatch(
      /Chassis 1 entry.*Shocks.*Engine 3 entries.*Plugs.*Hose.*Belt/,
    );
  });

  it('includes both bounds of the range and nothing outside it', () => {
    const text = renderText({ serviceEntries }, YEAR_2025);

    expect(text.match(/Belt|Hose|Shocks|Plugs/g)).toEqual(['Shocks', 'Hose']);
  });

  it('totals the range per currency', () => {
    expect(renderText({ serviceEntries }, YEAR_2025)).toContain(
      'Total in USD $120.00 Total in CAD CAD 80.50',
    );
  });

  it('prints the shop, tasks, parts and notes of an entry', () => {
    const entry = buildServiceEntry({
      description: 'Annual service',
      doneBy: 'shop',
      shop: 'Moab RV',
      taskIds: ['task-1', 'deleted-task'],
      parts: 'FL-820S',
      notes: 'Plug was loose',
    });

    expect(renderText({ tasks: [buildTask()], serviceEntries: [entry] })).toContain(
      'Annual service Done by Moab RV Tasks: Oil and filter Parts: FL-820S Notes: Plug was loose',
    );
  });
});

it('lists the finished checklist runs in the range by local date', () => {
  const checklistRuns = [
    buildChecklistRun({ id: 'inside', finishedAt: '2026-01-01T03:00:00.000Z' }),
    buildChecklistRun({ id: 'outside', finishedAt: '2026-01-01T18:00:00.000Z' }),
    buildChecklistRun({ id: 'unfinished' }),
  ];

  expect(renderText({ checklistRuns }, YEAR_2025)).toMatch(
    /Finished on Winterize Dec 31, 2025 \(0 of 1 steps\) Service history/,
  );
});

it('lists only the tires that are on the rig', () => {
  const tires = [buildTire(), buildTire({ id: 'tire-2', position: 'Spare', removed: true })];

  expect(renderText({ tires })).toMatch(
    /Target Front left 1221 Made week 12 of 2021 5.2 years 80 psi Service history/,
  );
});

it('shows no status for an overdue task or an old tire', () => {
  const text = renderText({
    tasks: [buildTask({ dateInterval: 6, lastDoneDate: '2020-05-01' })],
    tires: [buildTire({ maxAgeYears: 1 })],
  });

  expect(text).toContain('Oil and filter Every 6 months May 1, 2020');
  expect(text).not.toMatch(/due|\bOK\b|not started|limit|safe|roadworthy|ready|healthy/i);
});

it('escapes user text in every field', () => {
  const source = renderSource(buildRecordsWithText('</title><script>"&'));

  expect(source).not.toContain('<script');
  expect(source).toContain('&#60;script&#62;&#34;&#38;');
});

it.each([
  ['the VIN', VIN, { includesVin: false }, /K0A12345|VIN/],
  ['costs', 'Paid $19.99', { includesCosts: false }, /\$|19\.99|86\.40|Total/],
])('contains %s in no field when the option is off', (_, text, options, pattern) => {
  const records = buildRecordsWithText(text);

  expect(renderSource(records)).toMatch(pattern);
  expect(renderSource(records, options)).not.toMatch(pattern);
});
