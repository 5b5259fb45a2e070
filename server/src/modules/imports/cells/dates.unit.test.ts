import { describe, expect, it } from 'vitest';
import { readColumn } from '../../../../test/spreadsheets.ts';

async function readDates(texts, options?) {
  const { rows, layout } = await readColumn('Term end', texts, options);
  return {
    dates: rows.map(({ values }) => values.termEndDate),
    rows,
    question: layout.dateQuestion,
  };
}

describe('term end column', () => {
  it.each([
    '2027-03-15',
    '2027/3/15',
    '2027.03.15',
    '20270315',
    '2027-03-15 00:00:00',
    '2027-03-15T23:30:00-08:00',
    '3/15/27',
    '3/15/2027 12:00 AM',
    '15.03.2027',
    '15. 3. 2027',
    '15-03-27',
    '15-Mar-27',
    'Mar 15, 2027',
    'March 15th, 2027',
    'Monday, March 15, 2027',
    '15 MARCH 2027',
    '2027-Mar-15',
    '15. März 2027',
    '15 mars 2027',
    '15 de marzo de 2027',
    '2027年3月15日',
    '２０２７/０３/１５',
    '46461',
  ])('reads %s as 2027-03-15 without a question', async (text) => {
    expect(await readDates([text])).toMatchObject({ dates: ['2027-03-15'], question: null });
  });

  it.each([
    '2/30/27',
    '2027-13-01',
    'Mar-27',
    'March 2027',
    '15/3',
    '3/15/202',
    '1/1/1970',
    'soon',
  ])('rejects the row with %s', async (text) => {
    const { rows } = await readDates([text]);

    expect(rows[0].errors).toEqual([expect.stringContaining(`“${text}” isn’t a valid date`)]);
  });

  it.each(['', '-', 'N/A', '#N/A', 'TBD'])('reads "%s" as no date', async (text) => {
    const { rows, dates } = await readDates([text]);

    expect([dates[0], rows[0].errors]).toEqual([undefined, []]);
  });

  it('infers day first from a later row', async () => {
    expect(await readDates(['06/03/2027', '25/03/2027'])).toMatchObject({
      dates: ['2027-03-06', '2027-03-25'],
      question: null,
    });
  });

  it('infers month first from a later row', async () => {
    expect((await readDates(['06/03/2027', '03/25/2027'])).dates[0]).toBe('2027-06-03');
  });

  it('takes no evidence from an impossible date', async () => {
    expect((await readDates(['06/03/2027', '2/30/27'])).question?.example).toBe('06/03/2027');
  });

  it('asks when the rows disagree on the order', async () => {
    const { question } = await readDates(['25/03/2027', '03/25/2027', '06/03/2027']);

    expect(question?.example).toBe('06/03/2027');
  });

  it('applies the answer only to the ambiguous dates', async () => {
    const texts = ['25/03/2027', '03/26/2027', '06/03/2027'];

    const { dates } = await readDates(texts, { dateOrder: 'month_first' });

    expect(dates).toEqual(['2027-03-25', '2027-03-26', '2027-06-03']);
  });

  it('does not ask when both orders give the same date', async () => {
    expect((await readDates(['03/03/2027'])).question).toBeNull();
  });
});
