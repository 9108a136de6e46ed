import { parseNewPin } from '@pos/contract/credentials';
import type {
  PinChangeRequest,
  PinResetRequest,
  SessionGrant,
} from '@pos/contract/schemas/accounts';
import { sql } from 'kysely';
import type { Context } from '../context';
import { ProblemError, requireValid } from '../http/problem';
import { hashToken } from './credentials';
import { requireSessionPin } from './pin-attempts';
import { grantSession } from './session-grant';
import type { Session } from './sessions';
import { getAuthorizedStore, lockStore, setPinHash } from './stores';
import { requireCodeIfEmailOnFile } from './verification-codes';

/** Changes the PIN. Only the caller's session and device stay valid. */
export async function changePin(
  context: Context,
  session: Session,
  request: PinChangeRequest,
): Promise<void> {
  const { db, credentials } = context;
  const newPin = requireValid('new_pin', parseNewPin(request.new_pin));
  await requireSessionPin(context, session, request.current_pin);
  const pinHash = await credentials.hashPin(newPin);

  await db.transaction().execute(async (transaction) => {
    const store = await lockStore(transaction, session.store.id);
    if (store.pin_version !== session.pinVersion) throw new ProblemError('session_expired');

    const { pin_version } = await setPinHash(transaction, store.id, pinHash);
    await transaction
      .updateTable('devices')
      .set({ pin_version })
      .where('id', '=', session.deviceId)
      .execute();
    await transaction
      .updateTable('sessions')
      .set({ pin_version, pin_mac: credentials.computePinMac(session.token, newPin) })
      .where('token_hash', '=', hashToken(session.token))
      .execute();
  });
}

/** Replaces a forgotten PIN on proof of the store's e-mail, and lifts every lockout. */
export async function resetPin(context: Context, request: PinResetRequest): Promise<SessionGrant> {
  const { db, credentials } = context;
  const store = await getAuthorizedStore(db, request.terminal_id);
  if (!store.pin_hash) throw new ProblemError('not_registered');
  if (!store.email) throw new ProblemError('no_email_on_file');

  const newPin = requireValid('new_pin', parseNewPin(request.new_pin));
  await requireCodeIfEmailOnFile(context, store, 'pin_reset', request.code);

  const updatedStore = await setPinHash(db, store.id, await credentials.hashPin(newPin));
  await sql`select clear_lockouts(${store.id})`.execute(db);
  return grantSession(context, updatedStore, newPin);
}
