import { getCurrencyDigits } from '../../../lib/money.ts';
import type { Cell } from '../files/sheet.ts';
import { getAmountReadings, splitPrice, type DecimalSeparator } from './amounts.ts';
import { selectReading, type Readings } from './column-format.ts';
import { findCurrencies, getFormatSign } from './currency-signs.ts';
import { isEmptyValue, quoteText } from './text.ts';

/** What one row says of its price, before the column's format and currency choices apply. */
export interface PriceCell {
  text: string;
  isNumber?: boolean;
  /** Empty when the row has no price. */
  readings: Readings<DecimalSeparator>;
  sign: string;
  /** Undefined when the sign is missing or shared, and nothing else settles it. */
  currency?: string;
  error?: string;
}

/** `currencyText` is the row's currency column, and `headerSign` the sign in the price header. */
export function parsePriceCell(cell: Cell, currencyText: string, headerSign: string): PriceCell {
  const { text, isNumber } = cell;
  const rejectPrice = (error: string) => ({ text, readings: {}, sign: '', error });

  const columnSign = isEmptyValue(currencyText) ? '' : currencyText;
  const columnCurrency = getOnlyCurrency(columnSign);
  if (isUnknownSign(columnSign)) {
    return rejectPrice(`${quoteText(columnSign)} isn’t a currency. Use a code such as USD or EUR.`);
  }
  if (isEmptyValue(text)) return { text, readings: {}, sign: '', currency: columnCurrency };

  const parts = splitPrice(text);
  const readings = parts && getAmountReadings(parts.numberText);
  if (!readings || !selectReading(readings, null) || isUnknownSign(parts.sign)) {
    return rejectPrice(`${quoteText(text)} isn’t a price. Use one amount, such as 120 or 86.40.`);
  }

  const sign = parts.sign || columnSign || getFormatSign(cell.numberFormat) || headerSign;
  const statedCurrency = columnCurrency ?? getOnlyCurrency(headerSign);
  const currency =
    findCurrencies(sign).find((candidate) => candidate === statedCurrency) ?? getOnlyCurrency(sign);
  if (columnCurrency && currency !== columnCurrency) {
    return rejectPrice(`The price ${quoteText(text)} isn’t in ${columnCurrency}.`);
  }

  // `1.250` is how a currency with three decimals is written, and not a thousands group.
  const hasThreeDecimals =
    currency !== undefined &&
    getCurrencyDigits(currency) === 3 &&
    /^\d+\.\d{3}$/.test(parts.numberText);
  const settledReadings = isNumber || hasThreeDecimals ? { point: readings.point } : readings;
  return { text, isNumber, readings: settledReadings, sign, currency };
}

function isUnknownSign(sign: string): boolean {
  return sign !== '' && findCurrencies(sign).length === 0;
}

function getOnlyCurrency(sign: string): string | undefined {
  const currencies = findCurrencies(sign);
  return currencies.length === 1 ? currencies[0] : undefined;
}
