import { isCostHeader } from '@/domain/csv/headerRoles';
import type { GarageRecords } from '@/domain/garage';
import type { ServiceEntry } from '@/domain/service/serviceEntry';

type TextTransform = (text: string) => string;

const REDACTED_TEXT = '[left out]';

/** A shorter value, such as "N/A", is a placeholder and would match ordinary words. */
const MIN_VIN_LENGTH = 5;
/** Shops and manufacturers identify a vehicle by this many trailing characters of its VIN. */
const SHORT_VIN_LENGTH = 8;

const AMOUNT = String.raw`\d+(?:[.,]\d+|[ '’\u00a0\u202f]\d{3}\b)*`;
const LABELED_AMOUNT = new RegExp(`((?:cost|labou?r|paid|price|tax|total): ?)${AMOUNT}`, 'gi');
/** The CSV import keeps each cost component as such a line, labeled with its header. */
const LABELED_NUMBER_LINE = new RegExp(`^(.+): -?${AMOUNT} *$`, 'gm');
const TWO_DECIMAL_NUMBER = /\d[\d.,]*[.,]\d\d\b/g;

function transformEntryText(entry: ServiceEntry, transform: TextTransform): ServiceEntry {
  return {
    ...entry,
    shop: entry.shop && transform(entry.shop),
    description: transform(entry.description),
    parts: transform(entry.parts),
    notes: transform(entry.notes),
  };
}

/** Applies `transform` to every free-text field of a service book or a hand-over file. */
function transformFreeText(records: GarageRecords, transform: TextTransform): GarageRecords {
  return {
    ...records,
    rigs: records.rigs.map((rig) => ({
      ...rig,
      name: transform(rig.name),
      make: transform(rig.make),
      model: transform(rig.model),
    })),
    serviceEntries: records.serviceEntries.map((entry) => transformEntryText(entry, transform)),
    tasks: records.tasks.map((task) => ({
      ...task,
      title: transform(task.title),
      notes: transform(task.notes),
    })),
    tires: records.tires.map((tire) => ({
      ...tire,
      position: transform(tire.position),
      brand: transform(tire.brand),
      size: transform(tire.size),
    })),
    checklistTemplates: records.checklistTemplates.map((template) => ({
      ...template,
      name: transform(template.name),
      items: template.items.map((item) => ({ ...item, text: transform(item.text) })),
    })),
    checklistRuns: records.checklistRuns.map((run) => ({
      ...run,
      name: transform(run.name),
      items: run.items.map((item) => ({
        ...item,
        text: transform(item.text),
        note: transform(item.note),
      })),
    })),
  };
}

/** Clears the VIN field, and replaces `vin` or its short form wherever the owner typed it. */
export function redactVin(records: GarageRecords, vin: string): GarageRecords {
  const clearedRecords = { ...records, rigs: records.rigs.map((rig) => ({ ...rig, vin: null })) };
  const characters = vin.match(/[a-z\d]/gi) ?? [];
  if (characters.length < MIN_VIN_LENGTH) return clearedRecords;

  const variants = [characters, characters.slice(-SHORT_VIN_LENGTH)];
  const pattern = new RegExp(variants.map((variant) => variant.join('[ ./-]?')).join('|'), 'gi');
  return transformFreeText(clearedRecords, (text) => text.replace(pattern, REDACTED_TEXT));
}

function redactCostLine(line: string, label: string): string {
  return isCostHeader(label) ? `${label}: ${REDACTED_TEXT}` : line;
}

function redactEntryCost(entry: ServiceEntry): ServiceEntry {
  const redactMatch = (match: string): string =>
    Number(match.replace(/\D/g, '')) === entry.costCents ? REDACTED_TEXT : match;
  return transformEntryText({ ...entry, costCents: 0 }, (text) =>
    text.replace(TWO_DECIMAL_NUMBER, redactMatch).replace(LABELED_NUMBER_LINE, redactCostLine),
  );
}

/**
 * Sets every cost to 0. In free text, replaces each amount that has a currency ("$12.99",
 * "40 EUR") or a cost label ("Labor: 80"), and each repetition of the entry's cost ("paid 86.40").
 */
export function redactCosts(records: GarageRecords): GarageRecords {
  const codes = [...new Set(records.serviceEntries.map((entry) => entry.currency))];
  const names = [...codes, 'dollars?', 'bucks', 'euros', 'pesos'].join('|');
  const currencyFirst = String.raw`(?:[$€£¥]|\b(?:${names})) ?${AMOUNT}`;
  const currencyLast = String.raw`${AMOUNT} ?(?:[$€£¥]|(?:${names})\b)(?! ?\d)`;
  const pattern = new RegExp(`${currencyFirst}|${currencyLast}`, 'gi');

  const result = transformFreeText(records, (text) =>
    text.replace(pattern, REDACTED_TEXT).replace(LABELED_AMOUNT, `$1${REDACTED_TEXT}`),
  );
  return { ...result, serviceEntries: result.serviceEntries.map(redactEntryCost) };
}
