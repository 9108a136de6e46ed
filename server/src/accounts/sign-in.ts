import { parseTerminalId } from '@pos/contract/credentials';
import type { SessionGrant, SignInRequest } from '@pos/contract/schemas/accounts';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { ProblemError, requireValid } from '../http/problem';
import { hashToken } from './credentials';
import { recordPinAttempt } from './pin-attempts';
import { grantSession, type Device } from './session-grant';
import { getAuthorizedStore } from './stores';
import { requireCodeIfEmailOnFile } from './verification-codes';

export async function signIn(
  context: Context,
  request: SignInRequest,
  address: string,
): Promise<SessionGrant> {
  const knownDevice = await findKnownDevice(context.db, request);
  // A known device is exempt from the address limit, so that strangers cannot stop the store.
  if (knownDevice) return verifyAndGrant(context, request, knownDevice);
  return context.rateLimits.limitFailures(address, () => verifyAndGrant(context, request));
}

async function verifyAndGrant(
  context: Context,
  request: SignInRequest,
  knownDevice?: Device,
): Promise<SessionGrant> {
  const store = await getAuthorizedStore(context.db, request.terminal_id);
  if (!store.pin_hash) throw new ProblemError('not_registered');

  await recordPinAttempt(context, {
    storeId: store.id,
    deviceId: knownDevice?.id ?? null,
    isCorrect: await context.credentials.verifyPin(store.pin_hash, request.pin),
  });
  if (!knownDevice) await requireCodeIfEmailOnFile(context, store, 'new_device', request.code);
  return grantSession(context, store, request.pin, knownDevice);
}

async function findKnownDevice(db: Database, request: SignInRequest): Promise<Device | undefined> {
  const token = request.device_token;
  if (!token) return undefined;
  const device = await db
    .selectFrom('devices')
    .innerJoin('stores', 'stores.id', 'store_id')
    .select('devices.id')
    .where('token_hash', '=', hashToken(token))
    .where('terminal_id', '=', requireValid('terminal_id', parseTerminalId(request.terminal_id)))
    .whereRef('devices.pin_version', '=', 'stores.pin_version')
    .executeTakeFirst();
  return device && { id: device.id, token };
}
