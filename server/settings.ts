import { isIP } from 'node:net';
import * as v from 'valibot';

export class SettingsError extends Error {
  override name = 'SettingsError';
}

const HttpUrlSchema = v.pipe(
  v.string(),
  v.url('must be an http:// or https:// URL'),
  v.regex(/^https?:\/\/[^@?#]+$/, 'must be an http:// or https:// URL without a login or a query'),
);

const TokenSchema = v.pipe(v.string(), v.regex(/^[!-~]+$/, 'must be ASCII without spaces'));

const PORT_MESSAGE = 'must be an integer from 0 to 65535';

const SettingsSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
    SERVER_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
    GATEWAY_URL: HttpUrlSchema,
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.digits(PORT_MESSAGE),
      v.transform(Number),
      v.maxValue(65_535, PORT_MESSAGE),
    ),
    HOST: v.optional(v.string(), '127.0.0.1'),
    TRUST_PROXY: v.pipe(
      v.optional(v.string(), 'false'),
      v.toLowerCase(),
      v.check(
        (text) => /^(true|false)$/.test(text) || text.split(',').every(isProxyAddress),
        'must be true, false, or the comma-separated addresses of the proxies',
      ),
      v.transform(parseTrustProxy),
    ),
    GATEWAY_TOKEN: v.optional(TokenSchema),
    GATEWAY_CALLBACK_SECRET: v.optional(
      v.pipe(
        v.string(),
        v.regex(
          /^whsec_([A-Za-z\d+/]{4}){5,}([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/,
          'must be whsec_ followed by at least 16 bytes in base64',
        ),
      ),
    ),
    SMTP_URL: v.optional(
      v.pipe(
        v.string(),
        v.url('must be a URL, with any symbol in its password percent-encoded'),
        v.regex(/^smtps?:\/\/\S+$/, 'must be an smtp:// or smtps:// URL'),
      ),
    ),
    MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@', 'must be an e-mail address'))),
    ASSISTANT_URL: v.optional(HttpUrlSchema),
    ASSISTANT_MODEL: v.optional(v.string()),
    ASSISTANT_KEY: v.optional(TokenSchema),
    METRICS_TOKEN: v.optional(
      v.pipe(TokenSchema, v.minLength(16, 'must have at least 16 characters')),
    ),
    LOG_LEVEL: v.optional(
      v.picklist(['info', 'warn', 'error'], 'must be info, warn or error'),
      'info',
    ),
  },
  'is required',
);

export type Settings = v.InferOutput<typeof SettingsSchema>;

const REQUIRED_TOGETHER = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['ASSISTANT_URL', 'ASSISTANT_MODEL'],
] as const;

/** Parses the settings of `npm start`. The error names every bad setting and quotes no value. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(SettingsSchema, values, { abortPipeEarly: true });
  const messages =
    result.issues?.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}`) ?? [];
  for (const [setting, companion] of REQUIRED_TOGETHER) {
    if (values[setting] && !values[companion]) {
      messages.push(`${companion} is required when ${setting} is set`);
    }
  }
  if (!result.success || messages.length > 0) throw new SettingsError(messages.join('\n'));
  return result.output;
}

function isProxyAddress(text: string): boolean {
  const [address = '', prefixLength = '1'] = text.trim().split('/');
  const maxPrefixLength = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  const isRange = Number(prefixLength) >= 1 && Number(prefixLength) <= maxPrefixLength;
  return isRange || text.trim() === 'loopback';
}

/** `true` trusts private addresses. Trusting every hop would let a client choose its address. */
function parseTrustProxy(text: string): string | undefined {
  if (text === 'false') return undefined;
  return text === 'true' ? 'loopback,uniquelocal' : text;
}
