export function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns the index of the first maximum, or -1 if `values` is empty. */
export function findMaxIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

export function toCents(amount: number): number {
  return Math.round(amount * 100);
}
