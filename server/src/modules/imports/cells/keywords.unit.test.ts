import { describe, expect, it } from 'vitest';
import { parseInvoiceStatus, parseTermMonths } from './keywords.ts';

describe('parseTermMonths', () => {
  it.each([
    ['12', 12],
    ['12.0', 12],
    ['6 months', 6],
    ['6-month', 6],
    ['3 mo.', 3],
    ['1 Year', 12],
    ['1,5 Jahre', 18],
    ['1 yr 6 mo', 18],
    ['Annual', 12],
    ['quarterly', 3],
  ])('reads %s as %i months', (text, expected) => {
    expect(parseTermMonths(text, 'Term')).toBe(expected);
  });

  it.each(['90 days', '1.5', '6-12', '3/15/27', '-12', 'forever'])('rejects %s', (text) => {
    expect(parseTermMonths(text, 'Term')).toBeUndefined();
  });

  it('reads a bare number in the unit of the header', () => {
    expect(parseTermMonths('2', 'Term (years)')).toBe(24);
  });

  it('rejects a bare number under a header in days', () => {
    expect(parseTermMonths('90', 'Term (days)')).toBeUndefined();
  });
});

describe('parseInvoiceStatus', () => {
  it.each([
    ['PAID.', 'paid'],
    ['Bezahlt', 'paid'],
    ['Unpaid', 'invoiced'],
    ['to_invoice', 'to_invoice'],
    ['Not invoiced', 'none'],
    ['Yes', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(parseInvoiceStatus(text, 'Status')).toBe(expected);
  });

  it.each([
    ['Paid?', '✓', 'paid'],
    ['Invoiced', 'TRUE', 'invoiced'],
    ['Paid', 'no', 'none'],
  ])('reads the checkbox column %s with %s as %s', (header, text, expected) => {
    expect(parseInvoiceStatus(text, header)).toBe(expected);
  });
});
