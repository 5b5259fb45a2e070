import currencyCodes from 'currency-codes';

export const DEFAULT_CURRENCY = 'USD';
const MAX_INTEGER_DIGITS = 9;

export const CURRENCIES = currencyCodes.data.map(({ code, currency, digits }) => ({
  code,
  name: currency,
  digits,
}));

const digitsByCurrency = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(code: string): boolean {
  return digitsByCurrency.has(code);
}

export function getCurrencyDigits(currency: string): number {
  const digits = digitsByCurrency.get(currency);
  if (digits === undefined) throw new Error(`currency "${currency}" is not an ISO 4217 code`);
  return digits;
}

type PriceResult = { isValid: true; price: string } | { isValid: false; message: string };

/** Converts "86,4" or "86.40" to a decimal string with exactly the currency's fraction digits. */
export function parsePrice(text: string, currency: string): PriceResult {
  const digits = getCurrencyDigits(currency);
  const match = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/.exec(text.trim());
  if (!match) {
    return { isValid: false, message: 'Enter the price as a plain number, such as 1200 or 86.40.' };
  }

  const [, integerText = '', fractionText = ''] = match;
  // Three digits after the separator may be a thousands group, so "1,200" is never read as 1.20.
  const fraction = fractionText.length === 3 ? fractionText : fractionText.replace(/0+$/, '');
  if (fraction.length > digits) {
    const allowance = digits === 0 ? 'no decimals' : `at most ${digits} decimals`;
    const message = `${currency} prices have ${allowance}. Leave out any thousands separator.`;
    return { isValid: false, message };
  }

  const integer = integerText.replace(/^0+/, '') || '0';
  if (integer.length > MAX_INTEGER_DIGITS) {
    return { isValid: false, message: 'This price is too large.' };
  }
  const price = digits === 0 ? integer : `${integer}.${fraction.padEnd(digits, '0')}`;
  return { isValid: true, price };
}
