import { expect, it } from 'vitest';
import { parseSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/pos',
  SERVER_SECRET: 's'.repeat(32),
  GATEWAY_URL: 'https://gateway.example/api',
};

it('names every missing setting', () => {
  expect(() => parseSettings({})).toThrow(
    'DATABASE_URL is required\nSERVER_SECRET is required\nGATEWAY_URL is required',
  );
});

it('treats an empty optional setting as unset', () => {
  expect(parseSettings({ ...REQUIRED, PORT: '', SMTP_URL: '' })).toMatchObject({ PORT: 3000 });
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/pos'],
  ['SERVER_SECRET', 'short'],
  ['GATEWAY_URL', 'gateway.example'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'yes'],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/33'],
  ['SMTP_URL', 'smtp://user:pa#ss@mail.example'],
  ['GATEWAY_CALLBACK_SECRET', 'secret'],
  ['SMTP_URL', 'mail.example'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => parseSettings({ ...REQUIRED, [name]: value })).toThrow(`${name} must`);
});

it('requires MAIL_FROM with SMTP_URL', () => {
  expect(() => parseSettings({ ...REQUIRED, SMTP_URL: 'smtp://mail.example' })).toThrow(
    'MAIL_FROM is required',
  );
});
