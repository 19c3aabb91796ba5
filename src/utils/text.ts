type OptionalText = string | null | undefined | false;

export function selectNounForm(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Returns "1 task" or "14 tasks". `Formatter.formatGroupedCount` also groups thousands. */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count} ${selectNounForm(count, singular, plural)}`;
}

/** Returns "a, b and c". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Joins the non-empty `parts`: "Motorhome · 44,600 mi". */
export function joinParts(parts: readonly OptionalText[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
