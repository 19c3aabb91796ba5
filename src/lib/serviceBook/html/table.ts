import { type Content, html, type Markup } from './markup';

export interface Column {
  label: string;
  widthPercent: number;
  isNumeric?: boolean;
}

interface Table {
  title: string;
  note?: string;
  columns: Column[];
  rows: Content[][];
  totalRows?: Content[][];
}

/** Keeps `heading` on the page of the first of `blocks`. WebKit ignores `break-after: avoid`. */
export function renderWithHeading(
  heading: Content,
  [firstBlock, ...otherBlocks]: Markup[],
): Markup {
  return html`<div class="unbroken">${heading}${firstBlock}</div>
    ${otherBlocks}`;
}

/** Each row is a block of its own, because WebKit can break a page inside a `tr`. */
function renderRow(columns: Column[], cells: Content[], className = ''): Markup {
  const renderedCells = columns.map(
    ({ widthPercent, isNumeric }, index) =>
      html`<div class="cell ${isNumeric && 'numeric'}" style="width: ${widthPercent}%">
        ${cells[index]}
      </div>`,
  );
  return html`<div class="row unbroken ${className}">${renderedCells}</div>`;
}

/** Renders a titled table, or nothing if it has no rows. */
export function renderTable({ title, note, columns, rows, totalRows = [] }: Table): Content {
  if (rows.length === 0) return null;
  const labels = columns.map((column) => column.label);
  const heading = [renderSectionTitle(title, note), renderRow(columns, labels, 'label')];
  return renderWithHeading(heading, [
    ...rows.map((cells) => renderRow(columns, cells)),
    ...totalRows.map((cells) => renderRow(columns, cells, 'total')),
  ]);
}

export function renderSectionTitle(title: string, note?: string): Markup {
  return html`<h2>${title} <small>${note}</small></h2>`;
}
