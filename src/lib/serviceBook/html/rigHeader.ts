import { METER_KINDS, type MeterKind } from '@/domain/meter/meterReading';
import { getReplacedValue } from '@/domain/meter/meterReplacement';
import {
  formatConversion,
  formatMeterValue,
  getMeterLabel,
  getMeterUnit,
} from '@/domain/meter/meterText';
import { getMeterDate, getMeterKinds, getRigMeters } from '@/domain/meter/rigMeters';
import { isTrailer, RIG_TYPE_LABELS } from '@/domain/rig/rig';
import { describeRange } from '@/domain/serviceBook/dateRange';
import type { ServiceBook } from '@/domain/serviceBook/serviceBook';
import type { TextContext } from '@/domain/textContext';
import { joinParts } from '@/utils/text';
import { type Content, html, type Markup, renderInlineJpeg } from './markup';
import type { RenderContext } from './renderContext';

function renderFigure(label: string, value: string, note: string): Markup {
  return html`<div class="figure">
    <p class="label">${label}</p>
    <p class="value">${value}</p>
    <p class="secondary">${note}</p>
  </div>`;
}

function renderMeter(
  { rig, meterReadings }: ServiceBook,
  meterKind: MeterKind,
  context: TextContext,
): Content {
  const value = getRigMeters(meterReadings, rig)[meterKind];
  // A trailer's distance stays 0 if its owner does not track it.
  if (value === null || (value === 0 && isTrailer(rig))) return null;
  const unit = getMeterUnit(rig, meterKind);
  const dateText = context.formatter.formatDate(getMeterDate(meterReadings, rig, meterKind));
  return renderFigure(
    getMeterLabel(rig, meterKind),
    formatMeterValue(value, unit, context.formatter),
    joinParts([formatConversion(value, unit, context), `Read ${dateText}`]),
  );
}

function renderEntryCount({ entries, range }: ServiceBook, { formatter }: TextContext): Markup {
  const startDate = range.startDate ?? entries.at(-1)?.date ?? null;
  return renderFigure(
    'Service entries',
    formatter.formatNumber(entries.length),
    describeRange({ ...range, startDate }, formatter),
  );
}

/** Ignores the date range, because the current readings are misleading without every replacement. */
function renderReplacements(
  { rig, meterReadings }: ServiceBook,
  meterKind: MeterKind,
  { formatter }: TextContext,
): Content {
  const unit = getMeterUnit(rig, meterKind);
  return meterReadings.map((reading) => {
    const oldValue = getReplacedValue(reading, meterKind);
    const newValue = reading[meterKind];
    if (oldValue === null || newValue === null) return null;
    const title = `${getMeterLabel(rig, meterKind)}: meter replaced, recorded ${formatter.formatDate(reading.date)}.`;
    const oldText = `The old meter ended at ${formatMeterValue(oldValue, unit, formatter)}`;
    const newText = `the new one read ${formatMeterValue(newValue, unit, formatter)}`;
    return html`<p class="notice unbroken"><b>${title}</b> ${oldText}, and ${newText}.</p>`;
  });
}

export function renderRigHeader(book: ServiceBook, context: RenderContext): Markup {
  const { rig, today } = book;
  const photoBase64 = rig.photoUri && context.base64ByPath.get(rig.photoUri);
  const modelText = joinParts([rig.year?.toString(), rig.make, rig.model], ' ');

  return html`<header>
      <div class="identity">
        <p class="label accent">Service book</p>
        <h1>${rig.name}</h1>
        <p class="model">
          ${joinParts([modelText, rig.type !== 'other' && RIG_TYPE_LABELS[rig.type]])}
        </p>
        ${rig.vin && html`<p>VIN ${rig.vin}</p>`}
        <p class="secondary">
          Prepared ${context.formatter.formatDate(today)} from the owner’s records in Chockbook
        </p>
      </div>
      ${photoBase64 && renderInlineJpeg(photoBase64)}
    </header>
    <div class="figures">
      ${getMeterKinds(rig).map((meterKind) => renderMeter(book, meterKind, context))}
      ${renderEntryCount(book, context)}
    </div>
    ${METER_KINDS.map((meterKind) => renderReplacements(book, meterKind, context))}`;
}
