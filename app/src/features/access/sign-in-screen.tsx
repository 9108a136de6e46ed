import { parsePin, parseTerminalId } from '@pos/contract/credentials';
import { SessionGrantSchema } from '@pos/contract/schemas/accounts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { parseResponse } from '../../api/client';
import { FormField, PIN_INPUT } from '../../forms/form-field';
import { parseWith, useSchemaForm } from '../../forms/use-schema-form';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { StoreIcon } from '../../ui/icons';
import { AccessForm } from './access-form';
import { useSessionState } from './account';
import { useAccessRequest } from './use-access-request';

const SignInSchema = v.object({ terminalId: parseWith(parseTerminalId), pin: parseWith(parsePin) });

export function SignInScreen() {
  const { t } = useTranslation();
  const { slowApi } = useServices();
  const { lastTerminalId, deviceTokens, sessionEnd } = useSessionState((state) => state);
  const form = useSchemaForm({ terminalId: lastTerminalId, pin: '' }, () => SignInSchema);

  const request = useAccessRequest(
    ({ terminalId, pin }: v.InferOutput<typeof SignInSchema>, code) => {
      const body = { terminal_id: terminalId, pin, code, device_token: deviceTokens[terminalId] };
      return parseResponse(SessionGrantSchema, slowApi.POST('/v1/sessions', { body }));
    },
  );

  function openForm(pathname: string) {
    router.push({ pathname, params: { terminalId: form.getValues('terminalId') } });
  }

  return (
    <AccessForm
      title={t('common.appName')}
      headline={t(lastTerminalId ? 'access.welcomeBack' : 'access.welcome')}
      introduction={t(sessionEnd ? 'access.sessionEnded' : 'access.signInIntroduction')}
      submitLabel={t('access.signIn')}
      form={form}
      request={request}
      secondField="pin"
      links={
        <>
          <Button
            variant="link"
            label={t('access.forgotPin')}
            onPress={() => openForm('/forgot-pin')}
          />
          <Button
            variant="secondary"
            icon={StoreIcon}
            label={t('access.registerLink')}
            onPress={() => openForm('/register')}
          />
        </>
      }
    >
      <FormField
        form={form}
        name="pin"
        label={t('access.pin')}
        autoFocus={lastTerminalId !== ''}
        error={request.fieldErrors.pin}
        onSubmitEditing={form.handleSubmit(request.submitRequest)}
        {...PIN_INPUT}
      />
    </AccessForm>
  );
}
