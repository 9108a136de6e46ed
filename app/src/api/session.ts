import { BACKGROUND_REQUEST_HEADER } from '@pos/contract/headers';
import { SESSION_IDLE_TIMEOUT_MS, SESSION_LIFETIME_MS } from '@pos/contract/limits';
import type { Account, SessionGrant } from '@pos/contract/schemas/accounts';
import type { KeyValueStorage } from '../device/device';
import { loadPersistedStore, type PersistedStore } from '../device/persisted-store';
import { getProblem } from './errors';

/** A request this soon after a touch counts as the clerk's own. */
const ACTION_WINDOW_MS = 5000;
const ACTIVITY_RESOLUTION_MS = 15_000;
const ACTIVITY_REPORT_INTERVAL_MS = 60_000;

interface Session {
  token: string;
  account: Account;
  startedAtMs: number;
  lastActiveAtMs: number;
}

interface SessionEnd {
  reason: 'expired' | 'disabled';
  supportUrl?: string;
}

export interface SessionState {
  session: Session | null;
  /** Why the sign-in or explanation screen is showing, unless the clerk signed out. */
  sessionEnd: SessionEnd | null;
  lastTerminalId: string;
  /** By terminal ID. They outlive sessions, so that this phone stays known. */
  deviceTokens: Record<string, string>;
}

/** Owns the session: its start, its timeouts and its end. */
export class SessionManager {
  readonly store: PersistedStore<SessionState>;
  readonly #clearCache: () => Promise<void>;
  #lastTouchAtMs = 0;
  #lastReportedAtMs = 0;

  constructor(store: PersistedStore<SessionState>, clearCache: () => Promise<void>) {
    this.store = store;
    this.#clearCache = clearCache;
  }

  async startSession({ token, device_token: deviceToken, account }: SessionGrant): Promise<void> {
    const { lastTerminalId, deviceTokens } = this.store.getState();
    const terminalId = account.store.terminal_id;
    if (terminalId !== lastTerminalId) await this.#clearCache();

    this.#lastReportedAtMs = Date.now();
    await this.store.saveState({
      session: { token, account, startedAtMs: Date.now(), lastActiveAtMs: Date.now() },
      sessionEnd: null,
      lastTerminalId: terminalId,
      deviceTokens: { ...deviceTokens, [terminalId]: deviceToken },
    });
  }

  async clearSession(sessionEnd: SessionEnd | null = null): Promise<void> {
    await this.store.saveState({ session: null, sessionEnd });
    if (sessionEnd?.reason !== 'expired') await this.#clearCache();
  }

  setAccount(account: Account): void {
    const { session } = this.store.getState();
    if (session?.account.store.id !== account.store.id) return;
    this.store.setState({ session: { ...session, account } });
  }

  /** Timers do not run in the background, so this compares timestamps. */
  expireIfDue(): void {
    const { session } = this.store.getState();
    if (!session) return;
    const expiresAtMs = Math.min(
      session.startedAtMs + SESSION_LIFETIME_MS,
      session.lastActiveAtMs + SESSION_IDLE_TIMEOUT_MS,
    );
    if (Date.now() >= expiresAtMs) void this.clearSession({ reason: 'expired' });
  }

  recordTouch(): void {
    this.expireIfDue();
    this.#lastTouchAtMs = Date.now();
    const { session } = this.store.getState();
    if (session && Date.now() - session.lastActiveAtMs > ACTIVITY_RESOLUTION_MS) {
      this.store.setState({ session: { ...session, lastActiveAtMs: Date.now() } });
    }
  }

  /** Whether the clerk has been using screens that needed no request, which the server cannot see. */
  hasUnreportedActivity(): boolean {
    const hasSession = this.store.getState().session !== null;
    return hasSession && this.#lastTouchAtMs - this.#lastReportedAtMs > ACTIVITY_REPORT_INTERVAL_MS;
  }

  getRequestHeaders(): Record<string, string> {
    const { session } = this.store.getState();
    if (!session) return {};
    const authorization = `Bearer ${session.token}`;
    if (Date.now() - this.#lastTouchAtMs > ACTION_WINDOW_MS) {
      return { authorization, [BACKGROUND_REQUEST_HEADER]: '1' };
    }
    this.#lastReportedAtMs = Date.now();
    return { authorization };
  }

  /** Follows the server when any request reveals that the store's access has changed. */
  handleError(error: unknown): void {
    const problem = getProblem(error);
    const account = this.store.getState().session?.account;
    if (problem?.code === 'store_disabled') {
      void this.clearSession({ reason: 'disabled', supportUrl: problem.support_url });
    } else if (problem?.code === 'session_expired' && account) {
      void this.clearSession({ reason: 'expired' });
    } else if (problem?.code === 'store_pending' && account) {
      this.setAccount({ ...account, store: { ...account.store, status: 'pending' } });
    }
  }
}

export async function loadSessionManager(
  secureStorage: KeyValueStorage,
  clearCache: () => Promise<void>,
): Promise<SessionManager> {
  const store = await loadPersistedStore<SessionState>(secureStorage, 'session', {
    session: null,
    sessionEnd: null,
    lastTerminalId: '',
    deviceTokens: {},
  });
  const sessionManager = new SessionManager(store, clearCache);
  sessionManager.expireIfDue();
  return sessionManager;
}
