import { FIELD_ERRORS, PROBLEMS } from '@pos/contract/problems';
import { expect, it } from 'vitest';
import en from './en.json';
import es from './es.json';

/** Replaces each string with its sorted placeholders, or with null if it is empty. */
function extractPlaceholders(node) {
  if (typeof node === 'string') return node ? (node.match(/{{\w+}}/g) ?? []).sort() : null;
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

it('has every English string in Spanish, with the same placeholders', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});

it('has a message for every problem code', () => {
  const missingCodes = Object.keys(PROBLEMS).filter(
    (code) => !en.problems[code] && !en.problems[`${code}_other`],
  );
  expect(missingCodes).toEqual([]);
});

it('has a message for every field error', () => {
  expect(FIELD_ERRORS.filter((code) => !en.fieldErrors[code])).toEqual([]);
});
