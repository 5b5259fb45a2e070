import { describe, expect, it } from 'vitest';
import { readColumn, readContent } from '../../../../test/spreadsheets.ts';

describe('a Paid checkbox column', () => {
  it.each([
    ['Invoiced,Paid', 'Yes,Yes', 'paid'],
    ['Invoiced,Paid', 'Yes,No', 'invoiced'],
    ['Invoiced,Paid', 'No,No', 'none'],
    ['Paid?,Invoice sent', 'No,Yes', 'invoiced'],
    ['Paid?,Invoice sent', '✓,Yes', 'paid'],
    ['Invoice status,Paid', 'Sent,Yes', 'paid'],
    ['Paid', 'Yes', 'paid'],
    ['Paid', 'No', 'none'],
  ])('reads %s holding %s as %s', async (headers, texts, expected) => {
    const { rows } = await readContent(`Link,${headers}\ntours.example/a,${texts}`);

    expect(rows[0].values.invoiceStatus).toBe(expected);
  });

  it('rejects a cell that is neither a checkbox value nor a status', async () => {
    const { rows } = await readColumn('Paid', ['Yes', 'half']);

    expect(rows[1].errors).toEqual(['“half” must be Yes or No, for paid.']);
  });
});

describe('a price with a billing period', () => {
  const readRow = async (price, term) =>
    (await readContent(`Link,Price,Term\ntours.example/a,${price},${term}`)).rows[0];

  it.each([
    ['$10/mo', '12 months'],
    ['$10 per month', 'Annual'],
    ['$120/yr', '2 years'],
    ['$120 p.a.', '6'],
  ])('rejects %s for a term of %s', async (price, term) => {
    expect((await readRow(price, term)).errors).toEqual([
      `“${price}” is for another period than the term. Use the price of one whole term.`,
    ]);
  });

  it.each([
    ['$10/mo', 'Monthly'],
    ['$120 a year', '12'],
    ['$60/term', '6'],
    ['$120/yr', ''],
  ])('accepts %s for a term of "%s"', async (price, term) => {
    expect((await readRow(price, term)).errors).toEqual([]);
  });
});

describe('the host column', () => {
  it.each([
    ['iGUIDE', 'iguide'],
    ['Cloud Pano', 'cloudpano'],
    ['Other', 'other'],
  ])('reads %s as %s', async (text, expected) => {
    expect((await readColumn('Host', [text])).rows[0].values.host).toBe(expected);
  });

  it.each(['Matterport Pro3', 'Kuula'])('leaves the host to the link for %s', async (text) => {
    const { rows } = await readColumn('Platform', [text]);

    expect([rows[0].values.host, rows[0].errors]).toEqual([undefined, []]);
  });
});
