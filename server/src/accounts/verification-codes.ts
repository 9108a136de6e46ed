import { randomInt, timingSafeEqual } from 'node:crypto';
import { VERIFICATION_CODE_LENGTH } from '@pos/contract/credentials';
import { removeSeparators } from '@pos/contract/text';
import { sql } from 'kysely';
import { getDeployment } from '../catalog/catalog';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { getDatabaseTime } from '../database/time';
import type { Tables } from '../database/tables';
import { ProblemError } from '../http/problem';
import { getMessages } from '../messages/messages';
import { lockStore, type Store } from './stores';

export type CodePurpose = Tables['verification_codes']['purpose'];

const CODE_LIFETIME_SECONDS = 600;
const MAX_ATTEMPTS_PER_CODE = 5;
const RESEND_INTERVAL_SECONDS = 60;
/** Anyone who knows a terminal ID can request codes, so this bounds guessing at 30 tries a day. */
const MAX_CODES_PER_DAY = 6;
const DAY_SECONDS = 86_400;

/**
 * Returns if the store has no e-mail or `code` is valid, which uses it up. Without a `code`, it
 * mails one and throws `code_required`.
 */
export async function requireCodeIfEmailOnFile(
  context: Context,
  store: Store,
  purpose: CodePurpose,
  code: string | null | undefined,
): Promise<void> {
  const { email } = store;
  if (!email) return;
  if (!code) {
    throw new ProblemError('code_required', {
      email_hint: email.replace(/^(.).*@/u, '$1***@'),
      retry_after_seconds: await mailCode(context, { ...store, email }, purpose),
    });
  }
  const isValid = await consumeCode(context, store.id, purpose, removeSeparators(code));
  if (!isValid) throw new ProblemError('wrong_code');
}

export async function deleteExpiredCodes(db: Database): Promise<void> {
  await db
    .deleteFrom('verification_codes')
    .where('created_at', '<', getDatabaseTime(-DAY_SECONDS * 1000))
    .execute();
}

/** Mails a new code unless one was just sent. Returns the seconds until another can be sent. */
async function mailCode(
  { db, credentials, mailer }: Context,
  store: Store & { email: string },
  purpose: CodePurpose,
): Promise<number> {
  if (!mailer) throw new ProblemError('mail_unavailable', { detail: 'SMTP_URL is not set' });
  const { mail } = getMessages((await getDeployment(db)).locale);
  const code = Array.from({ length: VERIFICATION_CODE_LENGTH }, () => randomInt(10)).join('');

  const codeMac = credentials.computeCodeMac(store.id, code);
  const { codeId, resendInSeconds } = await insertCode(db, store.id, purpose, codeMac);
  if (!codeId) return resendInSeconds;
  try {
    await mailer.sendMail({
      to: store.email,
      subject: mail.codeSubject,
      text: mail.formatCodeBody(code, mail.codePurposes[purpose]),
    });
    return resendInSeconds;
  } catch (cause) {
    // A code that was neither delivered nor tried does not count toward the limits.
    await db
      .deleteFrom('verification_codes')
      .where('id', '=', codeId)
      .where('attempt_count', '=', 0)
      .execute();
    throw new ProblemError('mail_unavailable', {}, { cause });
  }
}

function insertCode(
  db: Database,
  storeId: string,
  purpose: CodePurpose,
  codeMac: Buffer,
): Promise<{ codeId: string | null; resendInSeconds: number }> {
  return db.transaction().execute(async (transaction) => {
    const codes = await lockCodes(transaction, storeId, purpose);
    const [latestCode] = codes;
    if (latestCode && latestCode.ageSeconds < RESEND_INTERVAL_SECONDS) {
      return { codeId: null, resendInSeconds: RESEND_INTERVAL_SECONDS - latestCode.ageSeconds };
    }
    const limitingCode = codes[MAX_CODES_PER_DAY - 1];
    if (limitingCode && limitingCode.ageSeconds < DAY_SECONDS) {
      throw new ProblemError('code_limit_reached', {
        retry_after_seconds: DAY_SECONDS - limitingCode.ageSeconds,
      });
    }
    const { id } = await transaction
      .insertInto('verification_codes')
      .values({ store_id: storeId, purpose, code_mac: codeMac })
      .returning('id')
      .executeTakeFirstOrThrow();
    return { codeId: id, resendInSeconds: RESEND_INTERVAL_SECONDS };
  });
}

function consumeCode(
  { db, credentials }: Context,
  storeId: string,
  purpose: CodePurpose,
  code: string,
): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const [latestCode] = await lockCodes(transaction, storeId, purpose);
    if (!latestCode || latestCode.ageSeconds >= CODE_LIFETIME_SECONDS) return false;
    if (latestCode.attempt_count >= MAX_ATTEMPTS_PER_CODE) return false;

    if (!timingSafeEqual(latestCode.code_mac, credentials.computeCodeMac(storeId, code))) {
      await transaction
        .updateTable('verification_codes')
        .set({ attempt_count: latestCode.attempt_count + 1 })
        .where('id', '=', latestCode.id)
        .execute();
      return false;
    }
    await transaction
      .deleteFrom('verification_codes')
      .where('store_id', '=', storeId)
      .where('purpose', '=', purpose)
      .execute();
    return true;
  });
}

/** Returns the store's codes for `purpose`, newest first, under the store's lock. */
async function lockCodes(transaction: Database, storeId: string, purpose: CodePurpose) {
  await lockStore(transaction, storeId);
  return transaction
    .selectFrom('verification_codes')
    .select(['id', 'code_mac', 'attempt_count'])
    .select(sql<number>`floor(extract(epoch from now() - created_at))::int`.as('ageSeconds'))
    .where('store_id', '=', storeId)
    .where('purpose', '=', purpose)
    .orderBy('id', 'desc')
    .execute();
}
