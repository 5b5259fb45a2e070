import { CURRENCIES, isCurrencyCode } from '../../../lib/money.ts';

/** Signs and names that the English locale data lacks. */
const ALIASES: Record<string, string[]> = {
  USD: ['US$', 'U$S'],
  AUD: ['AU$'],
  CAD: ['C$'],
  SGD: ['S$', 'SG$'],
  CHF: ['Fr', 'SFr'],
  EUR: ['euro', 'euros'],
  GBP: ['pound', 'pounds'],
  INR: ['Rs'],
  JPY: ['円', 'yen'],
  CNY: ['元', 'RMB'],
  KRW: ['원'],
  MYR: ['RM'],
  ZAR: ['R'],
};
const DOLLAR_WORD = /^dollars?$/i;
/** In a number format: `[$€-407]`, a quoted literal, or a bare sign outside a locale tag. */
const FORMAT_SIGN = /\[\$([^\]-]+)|"([^"]+)"|(?<!\[)(\p{Sc})/u;

const CURRENCIES_BY_SIGN = createCurrenciesBySign();

/** Returns the currencies that `sign` can mean, the likeliest first. Empty for an unknown sign. */
export function findCurrencies(sign: string): string[] {
  // A code settles the sign beside it: `$ CAD`, `USD$`.
  const code = /^\p{Sc}?\s*([a-z]{3})\s*\p{Sc}?$/iu.exec(sign)?.[1]?.toUpperCase();
  if (code && isCurrencyCode(code)) return [code];
  return CURRENCIES_BY_SIGN.get(toSignKey(sign.replace(DOLLAR_WORD, '$'))) ?? [];
}

/** Returns the sign that a workbook's number format displays, or an empty string. */
export function getFormatSign(numberFormat = ''): string {
  const [, bracketed, quoted, bare] = FORMAT_SIGN.exec(numberFormat) ?? [];
  const sign = (bracketed ?? quoted ?? bare ?? '').trim();
  return findCurrencies(sign).length > 0 ? sign : '';
}

/** Returns the sign in a header such as `Price (EUR)` or `Fee €`, or an empty string. */
export function getHeaderSign(header: string): string {
  const candidates = header.match(/[A-Z]{0,3}\p{Sc}|(?<![A-Za-z])[A-Z]{3}(?![A-Za-z])/gu) ?? [];
  const lastWord = /[(_ ]([a-z]{3,4})\)?$/i.exec(header)?.[1] ?? '';
  return [...candidates, lastWord].find((sign) => findCurrencies(sign).length > 0) ?? '';
}

function toSignKey(sign: string): string {
  return sign.normalize('NFKC').replace(/\.$/, '').toLowerCase();
}

function createCurrenciesBySign(): Map<string, string[]> {
  const currenciesBySign = new Map<string, string[]>();
  const addSign = (sign: string, currency: string) => {
    const currencies = currenciesBySign.get(toSignKey(sign)) ?? [];
    if (!currencies.includes(currency)) {
      currenciesBySign.set(toSignKey(sign), [...currencies, currency]);
    }
  };
  for (const [currency, signs] of Object.entries(ALIASES)) {
    signs.forEach((sign) => addSign(sign, currency));
  }
  // `symbol` gives a shared sign to its best-known currency alone, which therefore comes first.
  for (const currencyDisplay of ['symbol', 'narrowSymbol'] as const) {
    for (const { code } of CURRENCIES) {
      const parts = new Intl.NumberFormat('en', {
        style: 'currency',
        currency: code,
        currencyDisplay,
      }).formatToParts(0);
      const sign = parts.find(({ type }) => type === 'currency')?.value ?? code;
      // A single letter is more often an abbreviation, as in `12k`.
      if (!/^[A-Z]$/.test(sign)) addSign(sign, code);
    }
  }
  return currenciesBySign;
}
