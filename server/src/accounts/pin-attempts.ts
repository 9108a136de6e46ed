import { timingSafeEqual } from 'node:crypto';
import type { ProblemCode } from '@pos/contract/problems';
import type { Context } from '../context';
import { ProblemError } from '../http/problem';
import type { Session } from './sessions';

/** The result of the SQL function `record_pin_attempt`, which holds the lockout rules. */
export interface PinAttempt {
  outcome: 'accepted' | ProblemCode;
  attempts_left: number | null;
  retry_after_seconds: number | null;
}

const RECORD_PIN_ATTEMPT = {
  name: 'record_pin_attempt',
  text: 'select outcome, attempts_left, retry_after_seconds from record_pin_attempt($1, $2, $3)',
};

/** Counts the attempt, and throws unless the PIN was correct and the store is not locked. */
export async function recordPinAttempt(
  { statements }: Context,
  attempt: { storeId: string; deviceId: string | null; isCorrect: boolean },
): Promise<void> {
  const values = [attempt.storeId, attempt.deviceId, attempt.isCorrect];
  requireAcceptedPin(await statements.executeOne<PinAttempt>(RECORD_PIN_ATTEMPT, values));
}

export function requireAcceptedPin(attempt: PinAttempt): void {
  if (attempt.outcome === 'accepted') return;
  throw new ProblemError(attempt.outcome, {
    attempts_left: attempt.attempts_left ?? undefined,
    retry_after_seconds: attempt.retry_after_seconds ?? undefined,
  });
}

/** Compares `pin` without counting the attempt. The caller must record it. */
export function isSessionPin({ credentials }: Context, session: Session, pin: string): boolean {
  return timingSafeEqual(credentials.computePinMac(session.token, pin), session.pinMac);
}

export function requireSessionPin(context: Context, session: Session, pin: string): Promise<void> {
  return recordPinAttempt(context, {
    storeId: session.store.id,
    deviceId: session.deviceId,
    isCorrect: isSessionPin(context, session, pin),
  });
}
