import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import type { CodePrompt } from './use-access-request';

interface Props extends Omit<TextFieldProps, 'label'> {
  prompt: CodePrompt;
  onResend: () => unknown;
}

export function CodeField({ prompt, onResend, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.ceil((prompt.resendAtMs - nowMs) / 1000);

  return (
    <>
      <TextField
        label={t('access.code')}
        hint={t('access.codeSent', { email: prompt.emailHint })}
        keyboardType="number-pad"
        autoFocus
        {...fieldProps}
      />
      <Button
        variant="link"
        label={seconds > 0 ? t('access.resendIn', { seconds }) : t('access.resend')}
        isDisabled={seconds > 0}
        onPress={onResend}
      />
    </>
  );
}
