import { SESSION_IDLE_TIMEOUT_MS, SESSION_LIFETIME_MS } from '@pos/contract/limits';
import type { Deployment, StoreStatus } from '@pos/contract/schemas/accounts';
import { sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { defineBatch } from '../database/batching';
import { ProblemError } from '../http/problem';
import { hashToken } from './credentials';

export interface Session {
  token: string;
  pinMac: Buffer;
  pinVersion: number;
  deviceId: string;
  store: { id: string; terminal_id: string; name: string; status: StoreStatus };
  /** The catalog and the deployment's settings as of this request. */
  catalog: Catalog;
}

type SessionRow = Session['store'] & {
  device_id: string;
  pin_mac: Buffer;
  pin_version: number;
  catalog_version: number;
  is_activity_stale: boolean;
};

/** Activity is recorded at most this often, so that most requests do not write to their session. */
const ACTIVITY_RESOLUTION_MS = 15_000;

const IS_SESSION_LIVE = `
  sessions.pin_version = stores.pin_version
  and sessions.created_at > now() - interval '${SESSION_LIFETIME_MS} ms'
  and sessions.last_active_at > now() - interval '${SESSION_IDLE_TIMEOUT_MS} ms'`;

const FIND_SESSION = {
  name: 'find_session',
  text: `
    with ${defineBatch('hex_hash text')}
    select batch_index, session.* from batch, lateral (
      select stores.id, terminal_id, name, status, device_id, pin_mac, stores.pin_version,
        (select version from catalog_version where is_singleton) as catalog_version,
        last_active_at < now() - interval '${ACTIVITY_RESOLUTION_MS} ms' as is_activity_stale
      from sessions join stores on stores.id = store_id
      where token_hash = decode(hex_hash, 'hex') and ${IS_SESSION_LIVE}
      limit 1
    ) as session`,
};

const RECORD_ACTIVITY = {
  name: 'record_activity',
  text: 'update sessions set last_active_at = now() where token_hash = $1',
};

/** Resolves `token` to its live session. The store's status is read on every call. */
export async function authenticateToken(
  { statements, catalogCache }: Context,
  token: string,
  { isActivity }: { isActivity: boolean },
): Promise<Session> {
  const tokenHash = hashToken(token);
  const row = await statements.executeBatched<SessionRow>(FIND_SESSION, {
    hex_hash: tokenHash.toString('hex'),
  });
  if (!row) throw new ProblemError('session_expired');

  const catalog = await catalogCache.getCatalog(row.catalog_version);
  if (row.status === 'disabled') throw createStoreDisabledError(catalog.deployment);
  if (isActivity && row.is_activity_stale) await statements.execute(RECORD_ACTIVITY, [tokenHash]);

  return {
    token,
    pinMac: row.pin_mac,
    pinVersion: row.pin_version,
    deviceId: row.device_id,
    store: { id: row.id, terminal_id: row.terminal_id, name: row.name, status: row.status },
    catalog,
  };
}

export function requireActiveStore(session: Session): void {
  if (session.store.status !== 'active') throw new ProblemError('store_pending');
}

export function createStoreDisabledError(deployment: Deployment): ProblemError {
  return new ProblemError('store_disabled', { support_url: deployment.support_url ?? undefined });
}

/** Returns those of the hex-encoded `tokenHashes` whose session is live and whose store is active. */
export async function filterActiveSessions(db: Database, tokenHashes: string[]): Promise<string[]> {
  const binaryHashes = tokenHashes.map((tokenHash) => Buffer.from(tokenHash, 'hex'));
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('stores', 'stores.id', 'store_id')
    .select('token_hash')
    .where(sql<boolean>`token_hash = any(${binaryHashes}) and ${sql.raw(IS_SESSION_LIVE)}`)
    .where('status', '=', 'active')
    .execute();
  return sessions.map((session) => session.token_hash.toString('hex'));
}

export async function deleteSession(db: Database, session: Session): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', hashToken(session.token)).execute();
}

export async function deleteExpiredSessions(db: Database): Promise<void> {
  await db
    .deleteFrom('sessions')
    .using('stores')
    .whereRef('stores.id', '=', 'store_id')
    .where(sql<boolean>`not (${sql.raw(IS_SESSION_LIVE)})`)
    .execute();
}
