import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatPhone, parsePhone } from './phone';

describe('parsePhone', () => {
  it.each([
    '222 123 4567',
    '(222) 123-4567',
    '+52 222 123 4567',
    '+521 222 123 4567',
    '52 222 123 4567',
    '5212221234567',
    '0052 222 123 4567',
    '\u202a+52\u00a0222\u2011123\u20114567\u202c',
  ])('parses %j in Mexico as 2221234567', (text) => {
    expect(parsePhone(text, 'es-MX')).toEqual({ ok: true, value: '2221234567' });
  });

  it.each(['12345678', '123456789012345', '5212345678'])('keeps every digit of %s', (text) => {
    expect(parsePhone(text, 'es-MX')).toEqual({ ok: true, value: text });
  });

  it.each(['011 15 2345-6789', '+54 9 11 2345-6789'])('parses %j in Argentina', (text) => {
    expect(parsePhone(text, 'es-AR')).toEqual({ ok: true, value: '1123456789' });
  });

  it('keeps the calling code of a foreign number', () => {
    expect(parsePhone('+1 212 555 0123', 'es-MX')).toEqual({ ok: true, value: '12125550123' });
  });

  it.each([
    ['', 'phone_required'],
    ['1234567', 'phone_length'],
    ['1234567890123456', 'phone_length'],
    ['222 123 456O', 'phone_not_digits'],
  ])('rejects %j with %s', (text, error) => {
    expect(parsePhone(text, 'es-MX')).toEqual({ ok: false, error });
  });

  // The server parses what the app has already parsed and shown to the clerk.
  it.each(['es-MX', 'es-CO', 'es-AR', 'es-EC', 'en-US', 'en-ZA'])(
    'is idempotent in %s',
    (locale) => {
      const numbers = fc.stringMatching(/^\+?(00|0|1|52|521|57|549|593|27){0,3}\d{8,11}$/);
      fc.assert(
        fc.property(numbers, (text) => {
          const phone = parsePhone(text, locale);
          fc.pre(phone.ok);
          expect(parsePhone(phone.value, locale)).toEqual(phone);
        }),
        { seed: 1, numRuns: 2000 },
      );
    },
  );
});

it('splits the long group of a Colombian number', () => {
  expect(formatPhone('3001234567', 'es-CO')).toBe('300 123 4567');
});

it.each([
  ['2221234567', '222 123 4567'],
  ['5512345678', '55 1234 5678'],
  ['12345678', '123 456 78'],
])('formats %s as %s', (digits, expected) => {
  expect(formatPhone(digits, 'es-MX')).toBe(expected);
});
