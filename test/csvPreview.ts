import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createDefaultChoices, type ImportChoices } from '@/domain/csv/importChoices';
import type { ImportPreview, ImportTarget } from '@/domain/csv/importPreview';
import { buildPreview } from '@/lib/csv/buildPreview';
import { readCsvBytes } from '@/lib/csv/readCsvFile';
import { buildJobContext, buildRig, TODAY } from './builders';

export function readCsvFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, 'fixtures/csv', fileName), 'utf8');
}

interface PreviewOptions extends Partial<ImportTarget> {
  choices?: Partial<ImportChoices>;
}

/** Previews a file with `lines`, by default for an empty log in miles and US dollars. */
export function previewCsv(
  lines: readonly string[],
  { choices, ...target }: PreviewOptions = {},
): Promise<ImportPreview> {
  const table = readCsvBytes(new TextEncoder().encode(lines.join('\n')));
  return buildPreview(
    {
      table,
      choices: { ...createDefaultChoices(table), ...choices },
      target: { rig: buildRig(), existingEntries: [], homeCurrency: 'USD', ...target },
      today: TODAY,
    },
    buildJobContext(),
  );
}
