import type { Readings } from './column-format.ts';

export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

const MAX_PRICE_TEXT_LENGTH = 60;
const BILLING_PERIOD =
  /\s*(?:\/|\bper\b|\ba\b)\s*(?<unit>y|yr|year|annum|mo|month|term)\.?$|\s+p\.?a\.?$/i;
/** Groups: the text before the number, the number, and the text after it and any `,-`. */
const PRICE = /^(\D*?)((?:(?<![\p{L}])[.,])?\d(?:[\d.,'’ ]*\d)?)(?:[.,][-–—]{0,2})?(\D*)$/u;
/** Groups of two digits are the Indian style: 1,25,000. */
const AMOUNT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{2,3})*[,'’ ]\d{3})(?:\.(\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$/,
};

interface PriceParts {
  numberText: string;
  /** The text around the number, such as `$` or `EUR`; empty when there is none. */
  sign: string;
}

/** Splits `1.250,50 €` into its number and its sign. Returns null when it has no single number. */
export function splitPrice(cellText: string): PriceParts | null {
  if (cellText.length > MAX_PRICE_TEXT_LENGTH) return null;
  const text = cellText.normalize('NFKC').replace(BILLING_PERIOD, '');
  // An accounting format shows zero as a dash.
  const [, prefix = '', numberText, suffix = ''] =
    PRICE.exec(text.replace(/^(\p{Sc})\s*-$|^free$/iu, (_, sign = '') => `${sign}0`)) ?? [];
  return numberText ? { numberText, sign: `${prefix.trim()} ${suffix.trim()}`.trim() } : null;
}

/** Returns 1 for `$10/mo` and 12 for `$99 p.a.`, or undefined when no length is stated. */
export function getBillingPeriodMonths(cellText: string): number | undefined {
  const match = BILLING_PERIOD.exec(cellText.normalize('NFKC'));
  const unit = match?.groups?.unit?.toLowerCase();
  if (!match || unit === 'term') return undefined;
  return unit === 'mo' || unit === 'month' ? 1 : 12;
}

/** Returns each possible value of `numberText`, with a decimal point and no grouping. */
export function getAmountReadings(numberText: string): Readings<DecimalSeparator> {
  return { point: parseAmount(numberText, 'point'), comma: parseAmount(numberText, 'comma') };
}

function parseAmount(numberText: string, separator: DecimalSeparator): string | undefined {
  const [match, integerPart = '', fraction] = AMOUNT_PATTERNS[separator].exec(numberText) ?? [];
  if (!match) return undefined;
  const integer = BigInt(integerPart.replace(/\D/g, ''));
  return fraction ? `${integer}.${fraction}` : `${integer}`;
}
