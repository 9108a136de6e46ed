import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { describeError } from '../i18n/describe-error';

/** Failures share one toast, so that a later one replaces an earlier one. */
export const REQUEST_ERROR_TOAST_ID = 'request-error';

/** A mutation for an action that has no form, so that its failure is reported as a toast. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: action,
    onError: (error) => toast.error(describeError(t, error), { id: REQUEST_ERROR_TOAST_ID }),
  });
}
