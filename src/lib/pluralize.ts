const countFormatter = new Intl.NumberFormat();

export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

export function formatNumber(count: number): string {
  return countFormatter.format(count);
}

/** Returns the count with its noun: "1 tour", "1,200 tours". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralize(count, singular, plural)}`;
}
