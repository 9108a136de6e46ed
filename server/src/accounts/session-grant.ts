import type { SessionGrant } from '@pos/contract/schemas/accounts';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { generateToken, hashToken } from './credentials';
import { getAccount, type Store } from './stores';

export interface Device {
  id: string;
  token: string;
}

/** Starts a session, once the caller has proven `pin`. A phone that is not known becomes known. */
export async function grantSession(
  { db, credentials }: Pick<Context, 'db' | 'credentials'>,
  store: Store,
  pin: string,
  knownDevice?: Device,
): Promise<SessionGrant> {
  const device = knownDevice ?? (await createDevice(db, store));
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      store_id: store.id,
      device_id: device.id,
      pin_version: store.pin_version,
      pin_mac: credentials.computePinMac(token, pin),
    })
    .execute();
  return { token, device_token: device.token, account: await getAccount(db, store.id) };
}

async function createDevice(db: Database, store: Store): Promise<Device> {
  const token = generateToken();
  const { id } = await db
    .insertInto('devices')
    .values({ store_id: store.id, token_hash: hashToken(token), pin_version: store.pin_version })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, token };
}
