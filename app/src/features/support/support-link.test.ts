import { expect, it } from 'vitest';
import { buildSupportLink } from './support-link';

it.each([
  ['https://chat.example/5255', 'https://chat.example/5255?text=A%20%26%20B'],
  [
    'https://chat.example/?phone=52&text=Hi#open',
    'https://chat.example/?phone=52&text=A%20%26%20B#open',
  ],
  ['mailto:help@distributor.example', 'mailto:help@distributor.example?body=A%20%26%20B'],
  ['tel:+525500000000', 'tel:+525500000000'],
])('adds the message to %s', (supportUrl, expected) => {
  expect(buildSupportLink(supportUrl, 'A & B')).toBe(expected);
});
