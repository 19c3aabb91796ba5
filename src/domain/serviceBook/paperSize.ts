import type { Locale } from '@/utils/formatter';

export type PaperSize = 'letter' | 'a4';

export const PAPER_SIZE_LABELS: Record<PaperSize, string> = { letter: 'Letter', a4: 'A4' };

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize({ regionCode }: Pick<Locale, 'regionCode'>): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? 'US') ? 'letter' : 'a4';
}
