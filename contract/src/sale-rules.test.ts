import { expect, it } from 'vitest';
import { getSearchTerms, maskTarget } from './sale-rules';

it.each([
  ['2221234567', '******4567'],
  ['1234', '**34'],
])('masks %s as %s', (target, expected) => {
  expect(maskTarget(target)).toBe(expected);
});

it.each([
  ['(222) 123', ['222123']],
  ['+52 222', ['222']],
  ['+521 222 123 4567', ['2221234567']],
  ['52 222 123 4567', ['522221234567', '2221234567']],
  ['ab-12', ['AB12']],
  [' - ', []],
])('derives from the search text %j the terms %j', (text, expected) => {
  expect(getSearchTerms(text, 'es-MX')).toEqual(expected);
});
