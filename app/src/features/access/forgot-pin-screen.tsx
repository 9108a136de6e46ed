import { parseTerminalId } from '@pos/contract/credentials';
import { SessionGrantSchema } from '@pos/contract/schemas/accounts';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { parseResponse } from '../../api/client';
import { parseWith, useSchemaForm } from '../../forms/use-schema-form';
import { useServices } from '../../services';
import { AccessForm } from './access-form';
import { createNewPinEntries, EMPTY_NEW_PIN, NewPinFields } from './new-pin-fields';
import { useAccessRequest } from './use-access-request';

export function ForgotPinScreen() {
  const { t } = useTranslation();
  const { slowApi } = useServices();
  const { terminalId = '' } = useLocalSearchParams<{ terminalId?: string }>();

  const initialValues = { terminalId, ...EMPTY_NEW_PIN };
  const form = useSchemaForm(initialValues, (values) =>
    v.object({ terminalId: parseWith(parseTerminalId), ...createNewPinEntries(values) }),
  );

  const request = useAccessRequest((values: typeof initialValues, code) => {
    const body = { terminal_id: values.terminalId, new_pin: values.newPin, code };
    return parseResponse(SessionGrantSchema, slowApi.POST('/v1/pin-resets', { body }));
  });

  return (
    <AccessForm
      title={t('access.forgotPin')}
      introduction={t('access.forgotPinIntroduction')}
      submitLabel={t(request.codeFieldProps ? 'access.setNewPin' : 'access.sendCode')}
      form={form}
      request={request}
      secondField="newPin"
    >
      <NewPinFields form={form} />
    </AccessForm>
  );
}
