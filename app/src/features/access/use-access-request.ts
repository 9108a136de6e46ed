import type { SessionGrant } from '@pos/contract/schemas/accounts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getProblem } from '../../api/errors';
import { useRequestErrors } from '../../forms/use-request-errors';
import { useServices } from '../../services';

export interface CodePrompt {
  emailHint: string;
  resendAtMs: number;
}

/** Sends a request that starts a session, and tracks the mailed code that the server may ask for. */
export function useAccessRequest<Values>(
  sendRequest: (values: Values, code: string | undefined) => Promise<SessionGrant>,
) {
  const { session } = useServices();
  const [code, setCode] = useState('');
  const [prompt, setPrompt] = useState<CodePrompt>();

  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: { values: Values; code?: string }) => sendRequest(input.values, input.code),
    onSuccess: (grant) => session.startSession(grant),
    onError(requestError) {
      const problem = getProblem(requestError);
      if (problem?.code !== 'code_required') return;
      const resendAtMs = Date.now() + (problem.retry_after_seconds ?? 0) * 1000;
      setPrompt({ emailHint: problem.email_hint ?? '', resendAtMs });
      setCode('');
    },
  });

  const isCodeRequest = getProblem(error)?.code === 'code_required';
  const { fieldErrors, formError } = useRequestErrors(isCodeRequest ? null : error, {
    terminal_not_authorized: 'terminalId',
    not_registered: 'terminalId',
    already_registered: 'terminalId',
    wrong_pin: 'pin',
    locked: 'pin',
    wrong_code: 'code',
  });

  return {
    isPending,
    fieldErrors,
    formError,
    submitRequest: (values: Values) => mutate({ values, code }),
    resendCode: (values: Values) => mutate({ values }),
    codeFieldProps: prompt && {
      prompt,
      value: code,
      onChangeText: setCode,
      error: fieldErrors.code,
    },
  };
}
