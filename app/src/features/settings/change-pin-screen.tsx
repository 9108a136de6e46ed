import { parsePin } from '@pos/contract/credentials';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import * as v from 'valibot';
import { NoContentSchema, parseResponse } from '../../api/client';
import { FormField, PIN_INPUT } from '../../forms/form-field';
import { useRequestErrors } from '../../forms/use-request-errors';
import { parseWith, useSchemaForm } from '../../forms/use-schema-form';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { navigateBack, Screen } from '../../ui/screen';
import { ErrorBanner } from '../../ui/states';
import { Text } from '../../ui/text';
import { createNewPinEntries, EMPTY_NEW_PIN, NewPinFields } from '../access/new-pin-fields';

const INITIAL_VALUES = { currentPin: '', ...EMPTY_NEW_PIN };

export function ChangePinScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useSchemaForm(INITIAL_VALUES, (values) =>
    v.object({ currentPin: parseWith(parsePin), ...createNewPinEntries(values) }),
  );

  const { mutate, isPending, error } = useMutation({
    mutationFn({ currentPin, newPin }: typeof INITIAL_VALUES) {
      const body = { current_pin: currentPin, new_pin: newPin };
      return parseResponse(NoContentSchema, api.POST('/v1/pin-changes', { body }));
    },
    onSuccess: () => toast.success(t('settings.pinChanged')),
  });
  const { fieldErrors, formError } = useRequestErrors(error, { wrong_pin: 'pin', locked: 'pin' });
  const submitForm = form.handleSubmit((values) => mutate(values, { onSuccess: navigateBack }));

  return (
    <Screen
      title={t('settings.changePin')}
      footer={<Button label={t('settings.changePin')} isBusy={isPending} onPress={submitForm} />}
    >
      <ErrorBanner error={formError} />
      <Text color="textMuted">{t('settings.changePinHint')}</Text>
      <FormField
        form={form}
        name="currentPin"
        nextName="newPin"
        label={t('settings.currentPin')}
        autoFocus
        error={fieldErrors.pin}
        {...PIN_INPUT}
      />
      <NewPinFields form={form} />
    </Screen>
  );
}
