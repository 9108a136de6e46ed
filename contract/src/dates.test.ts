import { expect, it } from 'vitest';
import { addDays, createLocalDateConverter, isLocalDate } from './dates';

it('converts 02:30 UTC on 8 January to 7 January in Mexico City', () => {
  const toLocalDate = createLocalDateConverter('America/Mexico_City');
  expect(toLocalDate(new Date('2027-01-08T02:30:00Z'))).toBe('2027-01-07');
});

it('subtracts days across a year boundary', () => {
  expect(addDays('2027-01-02', -6)).toBe('2026-12-27');
});

it.each(['2027-02-29', '2027-13-01', '0000-01-01', '8/1/2027'])('rejects the date %s', (text) => {
  expect(isLocalDate(text)).toBe(false);
});
