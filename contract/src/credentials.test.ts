import { expect, it } from 'vitest';
import { parseNewPin, parseStoreName, parseTerminalId } from './credentials';

it('ignores the case and surrounding spaces of a terminal ID', () => {
  expect(parseTerminalId(' abc123 ')).toEqual({ ok: true, value: 'ABC123' });
});

it.each(['ABC12', 'A'.repeat(21), 'ABC_123'])('rejects the terminal ID %s', (text) => {
  expect(parseTerminalId(text).error).toBe('terminal_id_format');
});

it.each(['0000', '1234', '456789', '4321'])('rejects the new PIN %s as too simple', (pin) => {
  expect(parseNewPin(pin).error).toBe('pin_too_simple');
});

it.each(['258', '2580147', '25a0'])('rejects the malformed PIN %s', (pin) => {
  expect(parseNewPin(pin).error).toBe('pin_format');
});

it('keeps accents and markup in a store name', () => {
  expect(parseStoreName(' Doña Inés <b>& Hijos\n').value).toBe('Doña Inés <b>& Hijos');
});
