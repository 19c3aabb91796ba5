import { themes } from '@/constants/theme';
import type { Markup } from './markup';

const { accent, border, primaryText, screenBackground, secondaryText } = themes.light.colors;

// Content that can span pages uses floats, because WebKit does not paginate flex items reliably.
const RULES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: ${primaryText}; font: 10pt/1.4 'Helvetica Neue', Roboto, Arial, sans-serif; overflow-wrap: break-word; }

.unbroken { break-inside: avoid; }
.bold { font-weight: bold; }
.multiline { white-space: pre-wrap; }
.secondary { color: ${secondaryText}; }
.label { color: ${secondaryText}; font-size: 8pt; font-weight: bold; letter-spacing: 0.04em; text-transform: uppercase; }
.accent { color: ${accent}; font-size: 10pt; }
.empty { padding: 8pt 0; color: ${secondaryText}; }

header { display: flex; align-items: center; padding: 18pt 0; border-top: 6pt solid ${accent}; }
header img { max-width: 42%; max-height: 160pt; margin-left: 18pt; border-radius: 8pt; }
h1 { font-size: 30pt; line-height: 1.15; }
.identity { flex: 1; min-width: 0; }
.model { margin: 2pt 0 8pt; font-size: 13pt; }
.figures { display: flex; padding: 12pt 0; border-radius: 8pt; background: ${screenBackground}; }
.figure { flex: 1; padding: 0 14pt; }
.figure + .figure { border-left: 0.75pt solid ${border}; }
.value { font-size: 18pt; font-weight: bold; line-height: 1.3; }
.notice { margin-top: 8pt; padding: 2pt 10pt; border-left: 3pt solid ${accent}; }

h2, h3 { display: flex; align-items: baseline; justify-content: space-between; }
h2 { padding: 22pt 0 4pt; border-bottom: 1.5pt solid ${accent}; color: ${accent}; font-size: 15pt; }
h3 { margin-top: 10pt; padding: 5pt 8pt; border-radius: 4pt; background: ${screenBackground}; font-size: 11.5pt; }
small { margin-left: 12pt; color: ${secondaryText}; font-size: 9pt; font-weight: normal; text-align: right; }

.row { display: flow-root; border-bottom: 0.5pt solid ${border}; }
.cell { float: left; padding: 3pt 8pt 3pt 0; }
.numeric { padding-right: 0; text-align: right; }
.total { font-size: 11.5pt; font-weight: bold; }
.run-date { display: inline-block; min-width: 25%; padding-right: 10pt; }

article { display: flow-root; padding: 7pt 8pt; border-top: 0.5pt solid ${border}; }
h3 + article { border-top: 0; }
.entry-date { float: left; width: 76pt; }
.entry-body { margin-left: 82pt; }
.entry-cost { float: right; margin-left: 16pt; }

.receipts, .omission { padding: 0 0 7pt 90pt; }
figure { display: inline-block; max-width: 50%; padding-right: 6pt; vertical-align: top; }
figure img { display: block; max-width: 100%; border: 0.5pt solid ${border}; }
figcaption { padding-top: 2pt; color: ${secondaryText}; font-size: 8pt; }
.large-receipts .receipts { padding-left: 8pt; }
.large-receipts figure:only-child { max-width: 80%; margin-left: 82pt; }
.large-receipts img { max-height: 318pt; }
.large-receipts figure:only-child img { max-height: 370pt; }
.medium-receipts img { max-height: 220pt; }
.thumbnail-receipts figure { max-width: 20%; }
.thumbnail-receipts img { max-height: 84pt; }
.thumbnail-receipts figcaption { display: none; }
`;

export const STYLESHEET: Markup = { source: `<style>${RULES}</style>` };
