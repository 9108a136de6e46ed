import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateCommission, createMoneyFormatter, parseAmount, sumMoney, toMoney } from './money';

describe('parseAmount', () => {
  it.each([
    ['20,50', 'es-MX', '20.50'],
    ['20.50', 'es-CO', '20.50'],
    ['10.000', 'es-CO', '10000.00'],
    ['10.000', 'en-CO', '10000.00'],
    ['10,000', 'es-MX', '10000.00'],
    ['1.234,50', 'es-MX', '1234.50'],
    ['1,234.50', 'es-CO', '1234.50'],
    ['1 234,5', 'es-MX', '1234.50'],
    ['1.000.000', 'es-MX', '1000000.00'],
    ['$20', 'es-MX', '20.00'],
    [' 20 ', 'es-MX', '20.00'],
    ['20.', 'es-MX', '20.00'],
    ['.5', 'es-MX', '0.50'],
    ['20 €', 'es-ES', '20.00'],
  ])('parses %j in %s as %s', (text, locale, expected) => {
    expect(parseAmount(text, locale)).toEqual({ ok: true, value: expected });
  });

  it.each([
    ['10.000', 'es-MX', 'amount_ambiguous'],
    ['10,000', 'es-CO', 'amount_ambiguous'],
    ['1e2', 'es-MX', 'amount_not_a_number'],
    ['NaN', 'es-MX', 'amount_not_a_number'],
    ['20 50', 'es-MX', 'amount_not_a_number'],
    ['1,23,4', 'es-MX', 'amount_not_a_number'],
    ['.', 'es-MX', 'amount_not_a_number'],
    ['-5', 'es-MX', 'amount_not_positive'],
    ['0', 'es-MX', 'amount_not_positive'],
    ['0.500', 'es-CO', 'amount_too_precise'],
    ['1,234.567', 'es-MX', 'amount_too_precise'],
    ['10000000000', 'es-MX', 'amount_too_large'],
    [' ', 'es-MX', 'amount_required'],
  ])('rejects %j in %s with %s', (text, locale, error) => {
    expect(parseAmount(text, locale)).toEqual({ ok: false, error });
  });

  it.each([
    ['es-MX', 'MXN'],
    ['es-CO', 'COP'],
    ['es-ES', 'EUR'],
  ])('parses every amount that is formatted for %s', (locale, currency) => {
    const formatMoney = createMoneyFormatter(locale, currency);
    const amounts = fc.bigInt(1n, 999_999_999_999n).map((cents) => toMoney(`${cents}e-2`));
    fc.assert(
      fc.property(amounts, (amount) => {
        expect(parseAmount(formatMoney(amount), locale)).toEqual({ ok: true, value: amount });
      }),
      { seed: 1 },
    );
  });
});

it('rounds a commission half up', () => {
  expect(calculateCommission('20.10', '0.05')).toBe('1.01');
});

it('adds amounts without floating-point error', () => {
  expect(sumMoney(['0.10', '0.20', '9999999999.01'])).toBe('9999999999.31');
});
