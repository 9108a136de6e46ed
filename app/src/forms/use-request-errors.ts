import type { ProblemCode } from '@pos/contract/problems';
import { useTranslation } from 'react-i18next';
import { getProblem } from '../api/errors';
import { describeError } from '../i18n/describe-error';

/** Assigns a failed request's error to the field that it concerns, or else to the whole form. */
export function useRequestErrors<Field extends string>(
  error: unknown,
  fieldsByProblem: Partial<Record<ProblemCode, Field>>,
): { fieldErrors: Partial<Record<Field, string>>; formError: unknown } {
  const { t } = useTranslation();
  const code = getProblem(error)?.code;
  const field = code && fieldsByProblem[code];
  const fieldErrors: Partial<Record<Field, string>> = {};
  if (field) fieldErrors[field] = describeError(t, error);
  return { fieldErrors, formError: field ? null : error };
}
