import type { TFunction } from 'i18next';
import { getProblem, NoResponseError } from '../api/errors';

/** Says, in the clerk's words, what went wrong and what to do. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof NoResponseError) return t('problems.service_unavailable');
  const problem = getProblem(error);
  if (!problem) return t('common.deviceError');
  if (problem.field_error) return t(`fieldErrors.${problem.field_error}`);

  if (problem.code === 'locked' || problem.attempts_left === 0) {
    return t('problems.locked', { count: Math.ceil((problem.retry_after_seconds ?? 1) / 60) });
  }
  return t(`problems.${problem.code}`, { count: problem.attempts_left });
}
