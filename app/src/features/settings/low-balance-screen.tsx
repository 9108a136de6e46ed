import { parseAmount, type Money } from '@pos/contract/money';
import { acceptValue } from '@pos/contract/parse-result';
import { AccountSchema } from '@pos/contract/schemas/accounts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { parseResponse } from '../../api/client';
import { FormField } from '../../forms/form-field';
import { parseWith, useSchemaForm } from '../../forms/use-schema-form';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { navigateBack, Screen } from '../../ui/screen';
import { ErrorBanner } from '../../ui/states';
import { Text } from '../../ui/text';
import { useAccount } from '../access/account';

export function LowBalanceScreen() {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const { store, deployment } = useAccount();

  const parseThreshold = (text: string) =>
    text.trim() === '' ? acceptValue(null) : parseAmount(text, deployment.locale);
  const form = useSchemaForm({ threshold: store.low_balance_threshold ?? '' }, () =>
    v.object({ threshold: parseWith<Money | null>(parseThreshold) }),
  );

  const { mutate, isPending, error } = useMutation({
    mutationFn: (threshold: Money | null) =>
      parseResponse(
        AccountSchema,
        api.PATCH('/v1/account', { body: { low_balance_threshold: threshold } }),
      ),
    onSuccess: (account) => session.setAccount(account),
  });
  const submitForm = form.handleSubmit(({ threshold }) =>
    mutate(threshold, { onSuccess: navigateBack }),
  );

  return (
    <Screen
      title={t('settings.lowBalance')}
      footer={<Button label={t('settings.save')} isBusy={isPending} onPress={submitForm} />}
    >
      <ErrorBanner error={error} />
      <Text color="textMuted">{t('settings.lowBalanceExplanation')}</Text>
      <FormField
        form={form}
        name="threshold"
        label={t('settings.warnBelow')}
        hint={t('settings.lowBalanceHint')}
        keyboardType="decimal-pad"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
