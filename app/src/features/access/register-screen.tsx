import { parseStoreName, parseTerminalId } from '@pos/contract/credentials';
import { parsePhone } from '@pos/contract/phone';
import { SessionGrantSchema } from '@pos/contract/schemas/accounts';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { parseResponse } from '../../api/client';
import { FormField } from '../../forms/form-field';
import { parseWith, useSchemaForm } from '../../forms/use-schema-form';
import { useServices } from '../../services';
import { AccessForm } from './access-form';
import { createNewPinEntries, EMPTY_NEW_PIN, NewPinFields } from './new-pin-fields';
import { useAccessRequest } from './use-access-request';

/** The deployment's region is unknown before registration. The server parses the number again. */
const LOCALE_WITHOUT_REGION = 'en';

export function RegisterScreen() {
  const { t } = useTranslation();
  const { slowApi } = useServices();
  const { terminalId = '' } = useLocalSearchParams<{ terminalId?: string }>();

  const initialValues = { terminalId, name: '', contactPhone: '', ...EMPTY_NEW_PIN };
  const form = useSchemaForm(initialValues, (values) =>
    v.object({
      terminalId: parseWith(parseTerminalId),
      name: parseWith(parseStoreName),
      contactPhone: parseWith((text) => parsePhone(text, LOCALE_WITHOUT_REGION)),
      ...createNewPinEntries(values),
    }),
  );

  const request = useAccessRequest((values: typeof initialValues, code) => {
    const body = {
      terminal_id: values.terminalId,
      name: values.name,
      contact_phone: values.contactPhone,
      pin: values.newPin,
      code,
    };
    return parseResponse(SessionGrantSchema, slowApi.POST('/v1/registrations', { body }));
  });

  return (
    <AccessForm
      title={t('access.register')}
      introduction={t('access.registerIntroduction')}
      submitLabel={t('access.register')}
      form={form}
      request={request}
      secondField="name"
    >
      <FormField
        form={form}
        name="name"
        nextName="contactPhone"
        label={t('access.storeName')}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="contactPhone"
        nextName="newPin"
        label={t('access.contactPhone')}
        keyboardType="phone-pad"
      />
      <NewPinFields form={form} />
    </AccessForm>
  );
}
