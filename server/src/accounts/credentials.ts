import { createHmac, createSecretKey, hash, randomBytes, type KeyObject } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import pLimit from 'p-limit';
import { ProblemError } from '../http/problem';

/** Half of libuv's threads, so that a flood of sign-ins leaves CPU for sales. */
const MAX_CONCURRENT_HASHES = 2;
const MAX_QUEUED_HASHES = 1000;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Every use of the server secret. Without it, a copy of the database reveals no PIN or code. */
export class Credentials {
  readonly #secret: Buffer;
  readonly #macKey: KeyObject;
  readonly #hashQueue = pLimit(MAX_CONCURRENT_HASHES);

  constructor(secret: string) {
    this.#secret = Buffer.from(secret);
    this.#macKey = createSecretKey(this.#secret);
  }

  /** Hashes with argon2id, the library's default algorithm. */
  hashPin(pin: string): Promise<string> {
    return this.#enqueueHash(() => argon2.hash(pin, { secret: this.#secret }));
  }

  verifyPin(pinHash: string, pin: string): Promise<boolean> {
    return this.#enqueueHash(() => argon2.verify(pinHash, pin, { secret: this.#secret }));
  }

  /** Binds `pin` to one session. The database holds only the token's hash, so it cannot be tried. */
  computePinMac(sessionToken: string, pin: string): Buffer {
    return this.#computeMac(`session-pin:${sessionToken}:${pin}`);
  }

  computeCodeMac(storeId: string, code: string): Buffer {
    return this.#computeMac(`verification-code:${storeId}:${code}`);
  }

  #computeMac(message: string): Buffer {
    return createHmac('sha256', this.#macKey).update(message).digest();
  }

  #enqueueHash<Result>(computeHash: () => Promise<Result>): Promise<Result> {
    if (this.#hashQueue.pendingCount >= MAX_QUEUED_HASHES) {
      throw new ProblemError('service_unavailable', { retry_after_seconds: 5 });
    }
    return this.#hashQueue(computeHash);
  }
}
