import { renderBlocks, renderSectionTitle } from './blocks';
import { type Content, html, type Markup } from './markup';

/** A table with at most this many rows stays on one page, under its column labels. */
const MAX_UNBROKEN_ROW_COUNT = 10;

interface Column {
  label: string;
  widthPercent: number;
  isNumeric?: boolean;
}

interface Table {
  title: string;
  note: string;
  columns: Column[];
  rows: Content[][];
  totalRows?: Content[][];
}

function renderCell({ widthPercent, isNumeric }: Column, content: Content): Markup {
  const className = isNumeric ? 'cell numeric' : 'cell';
  return html`<div class="${className}" style="width: ${widthPercent}%">${content}</div>`;
}

/** A row is a `div`, because WebKit can break a page inside a `tr`. */
function renderRow(columns: Column[], values: Content[], className = ''): Markup {
  const cells = columns.map((column, index) => renderCell(column, values[index]));
  return html`<div class="row ${className}">${cells}</div>`;
}

/** Renders a titled table, or nothing if it has no rows. */
export function renderTable({ title, note, columns, rows, totalRows = [] }: Table): Content {
  if (rows.length === 0) return null;
  const labels = columns.map((column) => column.label);
  const heading = [renderSectionTitle(title, note), renderRow(columns, labels, 'label')];
  const body = [
    ...rows.map((values) => renderRow(columns, values)),
    ...totalRows.map((values) => renderRow(columns, values, 'total')),
  ];
  return renderBlocks(heading, rows.length <= MAX_UNBROKEN_ROW_COUNT ? [body] : body);
}
