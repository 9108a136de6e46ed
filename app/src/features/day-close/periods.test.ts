import { expect, it } from 'vitest';
import { getPeriod } from './periods';

it.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['month', '2026-12-31', '2026-12-01', '2026-12-31'],
])('the %s of %s runs from %s to %s', (unit, date, from, to) => {
  expect(getPeriod(unit, date)).toEqual({ from, to });
});
