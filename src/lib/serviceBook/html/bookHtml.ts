import type { ServiceBook } from '@/domain/serviceBook/serviceBook';
import { renderHistory } from './history';
import { html } from './markup';
import { renderChecklistRuns, renderLastDone, renderTires } from './recordTables';
import type { RenderContext } from './renderContext';
import { renderRigHeader } from './rigHeader';
import { STYLESHEET } from './stylesheet';
import { renderTotals } from './totals';

/** Returns a self-contained document. The printer adds the page margins and the footer. */
export function renderBookHtml(book: ServiceBook, context: RenderContext): string {
  const sections = [
    renderRigHeader(book, context),
    renderLastDone(book, context),
    renderTires(book, context),
    renderChecklistRuns(book, context),
    renderTotals(book, context),
    renderHistory(book, context),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${book.rig.name} service book</title>
        ${STYLESHEET}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.source;
}
