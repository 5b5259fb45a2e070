import { describe, expect, it } from 'vitest';
import { readColumn, readContent } from '../../../../test/spreadsheets.ts';

const formatPrices = (rows) =>
  rows.map(({ values }) => `${values.renewalPrice} ${values.currency}`);

describe('price column', () => {
  it.each([
    ['120', '120.00 USD'],
    ['86,40', '86.40 USD'],
    ['86.4000', '86.40 USD'],
    ['86.39999999999999', '86.40 USD'],
    ['.50', '0.50 USD'],
    ['$1,200.00', '1200.00 USD'],
    ['1.250,50 €', '1250.50 EUR'],
    ['1\u202f250,50\u00a0€', '1250.50 EUR'],
    ['€ 120,-', '120.00 EUR'],
    ['120 Euro', '120.00 EUR'],
    ["CHF 1'250.50", '1250.50 CHF'],
    ['Fr. 120.–', '120.00 CHF'],
    ['£75/yr', '75.00 GBP'],
    ['$99 per year', '99.00 USD'],
    ['$75 CAD', '75.00 CAD'],
    ['A$75', '75.00 AUD'],
    ['R$ 75,90', '75.90 BRL'],
    ['₹1,25,000', '125000.00 INR'],
    ['12000円', '12000 JPY'],
    ['KWD 1.250', '1.250 KWD'],
    ['1.250.000 IDR', '1250000.00 IDR'],
    ['$ -', '0.00 USD'],
  ])('reads %s as %s without a question', async (text, expected) => {
    const { rows, layout } = await readColumn('Price', [text]);

    expect([formatPrices(rows)[0], layout.decimalQuestion]).toEqual([expected, null]);
  });

  it.each([
    '-120',
    '(120.00)',
    '100-200',
    '1.2.3',
    '12k',
    '10%',
    '1E+3',
    'ask',
    '12.3456',
    '9999999999',
  ])('rejects the row with %s', async (text) => {
    const { rows } = await readColumn('Price', [text]);

    expect(rows[0].errors).toEqual([expect.stringContaining(`“${text}”`)]);
  });

  it('asks when the column does not settle the separator', async () => {
    const { layout } = await readColumn('Price', ['1.250', '90']);

    expect(layout.decimalQuestion).toEqual({
      example: '1.250',
      choices: [
        { format: 'point', value: '1.250' },
        { format: 'comma', value: '1250' },
      ],
      answer: null,
    });
  });

  it.each([
    ['point', '1.25 USD'],
    ['comma', '1250.00 USD'],
  ])('applies the answer %s', async (decimalSeparator, expected) => {
    const { rows } = await readColumn('Price', ['1.250'], { decimalSeparator });

    expect(formatPrices(rows)).toEqual([expected]);
  });

  it('infers the separator from another row', async () => {
    const { rows } = await readColumn('Price', ['1.250', '86,40']);

    expect(formatPrices(rows)).toEqual(['1250.00 USD', '86.40 USD']);
  });

  it('offers a currency for each shared sign only', async () => {
    const { layout } = await readColumn('Price', ['$75', '£60', '€50']);

    expect(layout.currencies).toEqual([
      { sign: '$', currency: 'USD' },
      { sign: '£', currency: 'GBP' },
    ]);
  });

  it('gives a shared sign the chosen currency', async () => {
    const currencies = [{ sign: '$', currency: 'NZD' }];

    const { rows } = await readColumn('Price', ['$75', '€50'], { currencies });

    expect(formatPrices(rows)).toEqual(['75.00 NZD', '50.00 EUR']);
  });

  it('suggests the currency of the other rows for a bare number', async () => {
    const { layout } = await readColumn('Price', ['75', '€50']);

    expect(layout.currencies).toEqual([{ sign: '', currency: 'EUR' }]);
  });

  it.each(['Price (EUR)', 'Fee €', 'price_eur'])(
    'takes the currency from the header %s',
    async (header) => {
      expect(formatPrices((await readColumn(header, ['75'])).rows)).toEqual(['75.00 EUR']);
    },
  );

  it('settles a shared sign by the currency column', async () => {
    const { rows } = await readContent('Link,Price,Currency\ntours.example/a,$75,cad');

    expect(formatPrices(rows)).toEqual(['75.00 CAD']);
  });

  it('rejects a sign that contradicts the currency column', async () => {
    const { rows } = await readContent('Link,Price,Currency\ntours.example/a,€75,USD');

    expect(rows[0].errors).toEqual(['The price “€75” isn’t in USD.']);
  });
});
