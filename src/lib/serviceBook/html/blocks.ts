import { type Content, html, type Markup } from './markup';

/**
 * Lets pages break only between `blocks`, and puts `heading` in the first block because WebKit
 * ignores `break-after: avoid`. Blocks must not nest: content taller than a page would then start
 * a new page for each level.
 */
export function renderBlocks(heading: Content, blocks: Content[]): Markup[] {
  return blocks.map(
    (block, index) => html`<div class="unbroken">${index === 0 && heading}${block}</div>`,
  );
}

export function renderSectionTitle(title: string, note: string): Markup {
  return html`<h2>${title} <small>${note}</small></h2>`;
}
