import { formatCost } from '@/domain/cost/costText';
import { formatMeterWithConversion, getMeterLabel, getMeterUnit } from '@/domain/meter/meterText';
import { getMeterKinds } from '@/domain/meter/rigMeters';
import type { ReceiptPhoto } from '@/domain/photo/photo';
import type { Rig } from '@/domain/rig/rig';
import { compareSystems, RIG_SYSTEM_LABELS } from '@/domain/rig/rigSystem';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { describeRange } from '@/domain/serviceBook/dateRange';
import { getReceiptLayout } from '@/domain/serviceBook/receiptLayout';
import type { ServiceBook } from '@/domain/serviceBook/serviceBook';
import type { TextContext } from '@/domain/textContext';
import { groupRecords } from '@/utils/records';
import { formatCount, joinParts } from '@/utils/text';
import { renderBlocks, renderSectionTitle } from './blocks';
import { type Content, html, type Markup } from './markup';
import { renderReceiptRows } from './receipts';
import type { RenderContext } from './renderContext';
import { formatSubtotal } from './totals';

/** A longer description is a paragraph, which is hard to read in bold. */
const MAX_BOLD_DESCRIPTION_LENGTH = 160;

/** Returns "Done by the owner · Odometer 44,600 mi · Generator 312 h". */
function describeEntry(entry: ServiceEntry, rig: Rig, context: TextContext): string {
  const provider = entry.doneBy === 'self' ? 'the owner' : entry.shop || 'a shop';
  const readings = getMeterKinds(rig).map((meterKind) => {
    const value = entry[meterKind];
    if (value === null) return null;
    const valueText = formatMeterWithConversion(value, getMeterUnit(rig, meterKind), context);
    return `${getMeterLabel(rig, meterKind)} ${valueText}`;
  });
  return joinParts([`Done by ${provider}`, ...readings]);
}

function renderField(label: string, text: string): Content {
  return (
    text &&
    html`<p><span class="secondary">${label}:</span> <span class="multiline">${text}</span></p>`
  );
}

function renderEntryBody(
  entry: ServiceEntry,
  { rig, taskTitles }: ServiceBook,
  context: TextContext,
): Markup {
  const { description } = entry;
  const isBold = description.length <= MAX_BOLD_DESCRIPTION_LENGTH;
  const titles = entry.taskIds.flatMap((taskId) => taskTitles.get(taskId) ?? []);
  const hasUnmentionedTask = titles.some((title) => !description.includes(title));

  return html`<div class="entry-body">
    ${entry.costCents > 0 && html`<b class="entry-cost">${formatCost(entry, context)}</b>`}
    <p><span class="multiline ${isBold && 'bold'}">${description}</span></p>
    <p class="secondary">${describeEntry(entry, rig, context)}</p>
    ${hasUnmentionedTask && renderField('Tasks', titles.join(', '))}
    ${renderField('Parts', entry.parts)} ${renderField('Notes', entry.notes)}
  </div>`;
}

/** Returns the entry with its first row of receipts as one block, then one block per additional row. */
function renderEntryBlocks(
  entry: ServiceEntry,
  receipts: ReceiptPhoto[],
  book: ServiceBook,
  context: RenderContext,
): Content[] {
  const dateText = context.formatter.formatDate(entry.date);
  const { columnCount } = getReceiptLayout(book.receipts.length);
  const [firstRow, ...otherRows] = renderReceiptRows(receipts, dateText, columnCount, context);
  const article = html`<article>
    <p class="entry-date">${dateText}</p>
    ${renderEntryBody(entry, book, context)}
  </article>`;
  return [[article, firstRow], ...otherRows];
}

/** Renders every entry in full, grouped by system. */
export function renderHistory(book: ServiceBook, context: RenderContext): Content {
  const title = renderSectionTitle('Service history', describeRange(book.range, context.formatter));
  if (book.entries.length === 0) {
    return renderBlocks(title, [html`<p class="empty">No service entries in this period.</p>`]);
  }

  const receiptsByEntry = groupRecords(book.receipts, (receipt) => receipt.serviceId);
  const groups = [...groupRecords(book.entries, (entry) => entry.system)]
    .sort(([left], [right]) => compareSystems(left, right))
    .map(([system, entries], index) => {
      const summary = joinParts([
        formatCount(entries.length, 'entry', 'entries'),
        formatSubtotal(entries, context),
      ]);
      return renderBlocks(
        [
          index === 0 && title,
          html`<h3>${RIG_SYSTEM_LABELS[system]} <small>${summary}</small></h3>`,
        ],
        entries.flatMap((entry) =>
          renderEntryBlocks(entry, receiptsByEntry.get(entry.id) ?? [], book, context),
        ),
      );
    });
  return html`<section class="${getReceiptLayout(book.receipts.length).size}-receipts">
    ${groups}
  </section>`;
}
