import { getCurrencyDigits, parsePrice } from '../../../lib/money.ts';
import { DECIMAL_SEPARATORS, type DecimalSeparator } from '../cells/amounts.ts';
import { inferColumnFormat, selectReading } from '../cells/column-format.ts';
import { findCurrencies, getHeaderSign } from '../cells/currency-signs.ts';
import { parsePriceCell, type PriceCell } from '../cells/prices.ts';
import { quoteText } from '../cells/text.ts';
import type { Cell } from '../files/sheet.ts';

/** As in 86.40000000000001: nobody types this many decimals. */
const FLOATING_POINT_FRACTION = /\.\d{10}/;

interface CurrencyChoice {
  /** Empty for prices that have no sign. */
  sign: string;
  currency: string;
}

interface PriceSettings {
  header: string;
  defaultCurrency: string;
  decimalSeparator?: DecimalSeparator;
  currencies?: CurrencyChoice[];
}

export interface PriceValues {
  renewalPrice?: string;
  currency?: string;
  error?: string;
}

/** Reads the price and currency of every row. `values` is in the order of `rows`. */
export function readPriceColumn(
  rows: { priceCell: Cell; currencyText: string }[],
  settings: PriceSettings,
) {
  const headerSign = getHeaderSign(settings.header);
  const prices = rows.map((row) => parsePriceCell(row.priceCell, row.currencyText, headerSign));
  const { format, question } = inferColumnFormat(
    DECIMAL_SEPARATORS,
    prices.filter(({ isNumber }) => !isNumber),
    settings.decimalSeparator,
  );
  const currenciesBySign = chooseCurrencies(prices, settings);
  return {
    values: prices.map((price) => getPriceValues(price, format, currenciesBySign)),
    question,
    currencies: [...currenciesBySign].map(([sign, currency]) => ({ sign, currency })),
  };
}

/** Picks a currency for each sign that does not settle one: the user's choice, or the likeliest. */
function chooseCurrencies(prices: PriceCell[], settings: PriceSettings): Map<string, string> {
  const fileCurrencies = new Set(prices.flatMap(({ currency }) => currency ?? []));
  const likelyCurrencies = [...fileCurrencies, settings.defaultCurrency];
  const unsettledSigns = new Set(
    prices
      .filter(({ readings, currency }) => !currency && selectReading(readings, null))
      .map(({ sign }) => sign),
  );
  return new Map(
    [...unsettledSigns].map((sign) => {
      const candidates = sign === '' ? likelyCurrencies : findCurrencies(sign);
      const currency =
        settings.currencies?.find((choice) => choice.sign === sign)?.currency ??
        likelyCurrencies.find((likelyCurrency) => candidates.includes(likelyCurrency)) ??
        candidates[0];
      return [sign, currency ?? settings.defaultCurrency];
    }),
  );
}

function getPriceValues(
  price: PriceCell,
  format: DecimalSeparator | null,
  currenciesBySign: Map<string, string>,
): PriceValues {
  const amount = selectReading(price.readings, format);
  const currency = price.currency ?? currenciesBySign.get(price.sign);
  if (amount === undefined || !currency) return { currency: price.currency, error: price.error };

  // A computed amount is rounded as a spreadsheet displays it.
  const isComputed = price.isNumber || FLOATING_POINT_FRACTION.test(amount);
  const exactAmount = isComputed ? Number(amount).toFixed(getCurrencyDigits(currency)) : amount;
  const result = parsePrice(trimFraction(exactAmount), currency);
  return result.isValid
    ? { renewalPrice: result.price, currency }
    : { error: `${quoteText(price.text)}: ${result.message}` };
}

/** parsePrice refuses `1.250`, which is ambiguous when typed but has been settled here. */
function trimFraction(amount: string): string {
  return amount.includes('.') ? amount.replace(/0+$/, '') : amount;
}
