import { AccountSchema } from '@pos/contract/schemas/accounts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { parseResponse } from '../../api/client';
import { FormField, PIN_INPUT } from '../../forms/form-field';
import { useRequestErrors } from '../../forms/use-request-errors';
import { usePinForm } from '../../forms/use-schema-form';
import { useServices } from '../../services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CircleCheckIcon, ReceiptTextIcon, TrashIcon } from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorBanner } from '../../ui/states';
import { Text } from '../../ui/text';
import { useAccount } from '../access/account';

export function DeletionScreen() {
  const { t } = useTranslation();
  const { store, formatters } = useAccount();
  if (!store.deletion_requested_at) return <DeletionForm />;

  const date = formatters.formatDateTime(store.deletion_requested_at);
  return (
    <Screen title={t('deletion.title')}>
      <EmptyState
        icon={CircleCheckIcon}
        tone="success"
        title={t('deletion.requestedTitle')}
        message={t('deletion.requestedMessage', { date })}
      />
    </Screen>
  );
}

function DeletionForm() {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const form = usePinForm();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: { pin: string }) =>
      parseResponse(AccountSchema, api.POST('/v1/deletion-requests', { body })),
    onSuccess: (account) => session.setAccount(account),
  });
  const { fieldErrors, formError } = useRequestErrors(error, { wrong_pin: 'pin', locked: 'pin' });

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.submit')}
          isBusy={isPending}
          onPress={form.handleSubmit((values) => mutate(values))}
        />
      }
    >
      <Text>{t('deletion.explanation')}</Text>
      <Banner
        tone="warning"
        icon={TrashIcon}
        title={t('deletion.erasedTitle')}
        message={t('deletion.erasedMessage')}
      />
      <Banner
        tone="brand"
        icon={ReceiptTextIcon}
        title={t('deletion.keptTitle')}
        message={t('deletion.keptMessage')}
      />
      <ErrorBanner error={formError} />
      <FormField
        form={form}
        name="pin"
        label={t('access.pin')}
        error={fieldErrors.pin}
        {...PIN_INPUT}
      />
    </Screen>
  );
}
