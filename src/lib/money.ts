import { groupBy } from './group-by';

/**
 * `amount` is a non-negative decimal string with exactly the fraction digits of `currency`, as the
 * API sends it: "12000" for JPY, "120.00" for USD, "1.250" for KWD.
 */
export type Money = { amount: string; currency: string };

function getFractionDigits(amount: string): number {
  return amount.split('.')[1]?.length ?? 0;
}

function toMinorUnits(amount: string): bigint {
  return BigInt(amount.replace('.', ''));
}

function fromMinorUnits(minorUnits: bigint, fractionDigits: number): string {
  if (fractionDigits === 0) return minorUnits.toString();
  const digits = minorUnits.toString().padStart(fractionDigits + 1, '0');
  return `${digits.slice(0, -fractionDigits)}.${digits.slice(-fractionDigits)}`;
}

/** Adds amounts of one currency exactly. An empty list gives "0". */
export function sumAmounts(amounts: string[]): string {
  const total = amounts.reduce((sum, amount) => sum + toMinorUnits(amount), 0n);
  return fromMinorUnits(total, getFractionDigits(amounts[0] ?? '0'));
}

/** Returns one total per currency, the most frequent currency first. */
export function sumByCurrency(prices: Money[]): Money[] {
  return [...groupBy(prices, (price) => price.currency)]
    .sort(([codeA, a], [codeB, b]) => b.length - a.length || codeA.localeCompare(codeB))
    .map(([currency, group]) => ({
      amount: sumAmounts(group.map((price) => price.amount)),
      currency,
    }));
}

/** Multiplies by the integers `numerator / denominator`, rounding half up to the minor unit. */
export function scaleMoney(money: Money, numerator: number, denominator: number): Money {
  const product = toMinorUnits(money.amount) * BigInt(numerator);
  const rounded = (2n * product + BigInt(denominator)) / (2n * BigInt(denominator));
  return { ...money, amount: fromMinorUnits(rounded, getFractionDigits(money.amount)) };
}

// Constructing an Intl.NumberFormat is a native call on Hermes, too slow to repeat for each row.
const formatters = new Map<string, Intl.NumberFormat>();

function formatWithDigits({ amount, currency }: Money, fractionDigits: number): string {
  const key = `${currency}:${fractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(key, formatter);
  return formatter.format(Number(amount));
}

export function formatMoney(money: Money): string {
  return formatWithDigits(money, getFractionDigits(money.amount));
}

/** Omits a fraction of zero, and never rounds: "$120", "$86.40". */
export function formatShortMoney(money: Money): string {
  return Number.isInteger(Number(money.amount)) ? formatWithDigits(money, 0) : formatMoney(money);
}

export function formatTotals(totals: Money[]): string {
  return totals.map(formatShortMoney).join(' + ');
}
