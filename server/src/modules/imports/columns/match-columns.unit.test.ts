import { describe, expect, it } from 'vitest';
import { readColumn, readContent } from '../../../../test/spreadsheets.ts';

async function readFields(content) {
  return (await readContent(content)).layout.columns.map(({ field }) => field);
}

describe('column matching', () => {
  it.each([
    ['PROPERTY ADDRESS', '12 Alder St', 'title'],
    ['Tour', 'Smith loft', 'title'],
    ['Listing agent', 'Dana Reyes', 'clientName'],
    ['Agent e-mail', 'dana@oakline.example', 'clientEmail'],
    ['termEndDate', '2027-03-15', 'termEndDate'],
    ['Hosting expires on', '2027-03-15', 'termEndDate'],
    ['Renewal', '2027-03-15', 'termEndDate'],
    ['Term', '12 months', 'termMonths'],
    ['Annual fee', '$120', 'renewalPrice'],
    ['Status', 'Paid', 'invoiceStatus'],
    ['Status', 'Live', null],
    ['Invoice date', '2027-03-15', null],
    ['Invoice number', '1', null],
    ['Last renewal', '2026-03-15', null],
    ['Listing price', '$450,000', null],
  ])('matches %s holding %s to %s', async (header, text, expected) => {
    expect((await readColumn(header, [text])).layout.columns[1].field).toBe(expected);
  });

  it('gives a field to the more specific of two headers', async () => {
    const fields = await readFields('Link,Price,Renewal price\ntours.example/a,400,90');

    expect(fields).toEqual(['url', null, 'renewalPrice']);
  });

  it('finds the link column by its content under an unknown header', async () => {
    const { rows } = await readContent('物件,リンク\nLoft,https://tours.example/a');

    expect(rows).toMatchObject([{ rowNumber: 2, link: { url: 'https://tours.example/a' } }]);
  });

  it('keeps the first row of a file without a header', async () => {
    const { rows } = await readContent(
      'Loft,https://tours.example/a\nCafe,https://tours.example/b',
    );

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 2]);
  });

  it('skips export details above the header, even with a link in them', async () => {
    const { rows } = await readContent(
      'Exported from,https://crm.example/reports\nClient,All\n\nTitle,Link\nLoft,tours.example/a',
    );

    expect(rows).toMatchObject([{ rowNumber: 5, values: { title: 'Loft' } }]);
  });

  it('reports a row without a link directly under a lone header', async () => {
    const { rows } = await readContent('Link\npending\ntours.example/a');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([2, 3]);
  });

  it('uses the fields that the user chose', async () => {
    const { rows } = await readContent('Name,Link\nOakline,tours.example/a', {
      fields: ['clientName', 'url'],
    });

    expect([rows[0].values.clientName, rows[0].values.title]).toEqual(['Oakline', undefined]);
  });

  it('reports a file without a link column', async () => {
    const { layout } = await readContent('Title,Client\nLoft,Oakline');

    expect(layout.hasLinkColumn).toBe(false);
  });
});
