import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readCaseFile, readContent } from '../../../../test/spreadsheets.ts';
import { createWorkbook, createWorkbookFromXml } from '../../../../test/workbooks.ts';

const readSample = (options?) => readContent(readCaseFile('import-workbook.xlsx'), options);

describe('XLSX files', () => {
  it('opens the first visible sheet that has links', async () => {
    expect((await readSample()).layout).toMatchObject({
      sheetNames: ['Read me', 'Tours'],
      sheetName: 'Tours',
    });
  });

  it('opens the sheet that the user chose', async () => {
    expect((await readSample({ sheetName: 'Read me' })).layout.sheetName).toBe('Read me');
  });

  it('numbers rows as the sheet does', async () => {
    expect((await readSample()).rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 5, 7]);
  });

  it('reads date cells without asking for their order', async () => {
    const { rows } = await readSample();

    expect(rows.map(({ values }) => values.termEndDate)).toEqual([
      '2027-03-06',
      '2027-04-02',
      '2027-05-31',
    ]);
  });

  it('reads a hyperlink with its fragment', async () => {
    expect((await readSample()).rows[0].link?.url).toBe('https://tours.example/#/tour/1');
  });

  it('reads a HYPERLINK formula', async () => {
    expect((await readSample()).rows[1].link?.url).toBe('https://tours.example/harbour?a=1&b=2');
  });

  it('prefers a written URL to the hyperlink left behind it', async () => {
    expect((await readSample()).rows[2].link?.url).toBe('https://tours.example/birch');
  });

  it('takes both the title and the link from a hyperlinked title', async () => {
    const { rows } = await readSample({ fields: [null, null, 'title'] });

    expect(rows[0]).toMatchObject({
      link: { url: 'https://tours.example/#/tour/1' },
      values: { title: 'View tour' },
    });
  });

  it("takes a number's currency from its format", async () => {
    expect((await readSample()).rows[0].values).toMatchObject({
      renewalPrice: '1.25',
      currency: 'EUR',
    });
  });

  it("rounds a formula's result to the currency's digits", async () => {
    expect((await readSample()).rows[1].values.renewalPrice).toBe('33.33');
  });

  it('repeats a merged cell in each of its rows', async () => {
    expect((await readSample()).rows[1].values.clientName).toBe('Oakline Realty');
  });

  it('refuses more than 10,000 rows', async () => {
    const workbook = createWorkbook(Array(10_100).fill(['tours.example/a']));

    await expect(readContent(workbook)).rejects.toMatchObject({ code: 'too_many_rows' });
  });

  it('refuses a small file that expands past the limit', async () => {
    const workbook = createWorkbookFromXml(' '.repeat(33 * 1024 * 1024));

    await expect(readContent(workbook)).rejects.toMatchObject({ code: 'workbook_too_large' });
  });

  it('refuses an entry that is larger than it declares', async () => {
    const workbook = createWorkbookFromXml(' '.repeat(100_000));
    const lastDirectoryEntryOffset = workbook.lastIndexOf('PK\x01\x02');
    workbook.writeUInt32LE(1000, lastDirectoryEntryOffset + 24);

    await expect(readContent(workbook)).rejects.toMatchObject({ code: 'unreadable_workbook' });
  });

  it('refuses a long text that is repeated past the limit', async () => {
    const firstRow = `<row r="1"><c r="A1" t="str"><v>${'a'.repeat(30_000)}</v></c></row>`;
    const otherRows = Array.from(
      { length: 400 },
      (_, index) => `<row r="${index + 2}"><c r="B${index + 2}"><v>1</v></c></row>`,
    );
    const workbook = createWorkbookFromXml(
      firstRow + otherRows.join(''),
      '<mergeCells><mergeCell ref="A1:A401"/></mergeCells>',
    );

    await expect(readContent(workbook)).rejects.toMatchObject({ code: 'workbook_too_large' });
  });

  it('refuses a value in the last cell of the grid', async () => {
    const workbook = createWorkbookFromXml('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');

    await expect(readContent(workbook)).rejects.toMatchObject({ code: 'workbook_too_large' });
  });

  it.each([
    ['a truncated workbook', readCaseFile('import-workbook.xlsx').subarray(0, 2000)],
    ['another kind of archive', Buffer.from(zipSync({ 'content.xml': strToU8('<office/>') }))],
  ])('refuses %s', async (_, content) => {
    await expect(readContent(content)).rejects.toMatchObject({ code: 'unreadable_workbook' });
  });

  it('refuses an .xls file and says how to save it', async () => {
    const content = Buffer.from('d0cf11e0a1b11ae1', 'hex');

    await expect(readContent(content)).rejects.toThrow('Save it as “Excel Workbook (.xlsx)”');
  });
});
