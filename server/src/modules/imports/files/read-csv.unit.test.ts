import { describe, expect, it } from 'vitest';
import { readCaseFile, readContent } from '../../../../test/spreadsheets.ts';

const LINK = 'https://tours.example/a';

describe('CSV files', () => {
  it('reads the European sample', async () => {
    const { rows } = await readContent(readCaseFile('import-european.csv'));

    expect(rows).toMatchObject([
      {
        rowNumber: 4,
        values: {
          title: 'Café Müller',
          termEndDate: '2027-03-31',
          renewalPrice: '1250.50',
          currency: 'EUR',
          invoiceStatus: 'paid',
        },
      },
      {
        rowNumber: 6,
        link: { url: 'https://tours.example/loft' },
        values: { title: 'Dachloft', termEndDate: '2027-04-05', renewalPrice: '86.40' },
      },
    ]);
  });

  it.each([
    ['semicolons', `Title;Client;Link\nLoft, 2nd floor;;${LINK}`],
    ['tabs', `Title\tClient\tLink\nLoft, 2nd floor\t\t${LINK}`],
    ['vertical bars', `Title|Link\nLoft, 2nd floor|${LINK}`],
    ['spaces around commas', `Title , Link\n "Loft, 2nd floor" , ${LINK}`],
    ['carriage returns', `Title,Link\r"Loft, 2nd floor",${LINK}\r`],
    ['mixed line ends', `Title,Link\r\n"Loft, 2nd floor",${LINK}\n`],
    ['a sep= line', `sep=;\nTitle;Link\nLoft, 2nd floor;${LINK}`],
    ['a line break in a cell', `Title,Link\n"Loft,\n2nd floor",${LINK}`],
    ['a NUL in a cell', `Title,Link\n"Loft, 2nd floor\0",${LINK}`],
    ['rows of bare delimiters', `Title,Link,\n,,\n"Loft, 2nd floor",${LINK},\n,,\n`],
  ])('reads a file with %s', async (_, content) => {
    expect((await readContent(content)).rows).toMatchObject([
      { link: { url: LINK }, values: { title: 'Loft, 2nd floor' }, errors: [] },
    ]);
  });

  it.each(['The "Big" loft', '"Big" loft', '12" shelf'])(
    'keeps the bare quotes in %s',
    async (title) => {
      const { rows } = await readContent(`Title,Link\n${title},${LINK}`);

      expect(rows[0].values.title).toBe(title);
    },
  );

  it('keeps a comma in a list of bare links', async () => {
    const { rows } = await readContent(`${LINK}?off=logo,sound\n${LINK}/2\n${LINK}/3`);

    expect(rows[0].link?.url).toBe(`${LINK}?off=logo,sound`);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows } = await readContent(`Notes,Link\n"two\nlines",${LINK}\n\nx,${LINK}/2`);

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([2, 4]);
  });

  it('rejects a row that an unquoted comma has shifted', async () => {
    const { rows } = await readContent(`Link,Price\n${LINK},$1,200.00`);

    expect(rows[0].errors).toEqual([expect.stringContaining('more cells than the header')]);
  });

  it('names the row of a quote that is never closed', async () => {
    const result = readContent(`Title,Link\nLoft,${LINK}\n"Cafe,${LINK}/2\nVilla,${LINK}/3`);

    await expect(result).rejects.toThrow('Row 3: A quotation mark');
  });

  it.each(['latin1', 'utf16le'])('refuses %s text and says how to save it', async (encoding) => {
    const content = Buffer.from(`Title,Link\nCafé,${LINK}`, encoding);

    await expect(readContent(content)).rejects.toThrow('“CSV UTF-8”');
  });

  it.each(['', '\n\n', 'Title,Link\n'])(
    'refuses the file %j, which has no rows',
    async (content) => {
      await expect(readContent(content)).rejects.toMatchObject({ code: 'no_rows' });
    },
  );

  it('ignores a million rows of bare delimiters below the data', async () => {
    const { rows } = await readContent(`Title,Link\nLoft,${LINK}\n${',\n'.repeat(1_000_000)}`);

    expect(rows).toHaveLength(1);
  });

  it('accepts 10,000 rows', async () => {
    const { rows } = await readContent(`Link\n${`${LINK}\n`.repeat(10_000)}`);

    expect(rows).toHaveLength(10_000);
  });

  it.each([
    ['too_many_rows', `Link\n${`${LINK}\n`.repeat(10_001)}`],
    ['too_many_columns', 'a,'.repeat(201)],
    ['file_too_large', 'a'.repeat(5 * 1024 * 1024 + 1)],
  ])('refuses a file with the code %s', async (code, content) => {
    await expect(readContent(content)).rejects.toMatchObject({ code });
  });
});
