import type { ReactNode } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../forms/form-field';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ErrorBanner } from '../../ui/states';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { CodeField } from './code-field';
import type { useAccessRequest } from './use-access-request';

interface Props<Values extends { terminalId: string }> {
  title: string;
  introduction: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  request: ReturnType<typeof useAccessRequest<Values>>;
  /** The field after the terminal ID. */
  secondField: Path<Values>;
  children: ReactNode;
  /** Makes this the first screen: it has this headline and no Back button. */
  headline?: string;
  links?: ReactNode;
}

/** The frame of Sign in, Register and Forgot PIN: a terminal ID, more fields, and a mailed code. */
export function AccessForm<Values extends { terminalId: string }>({
  title,
  introduction,
  submitLabel,
  form,
  request,
  secondField,
  children,
  headline,
  links,
}: Props<Values>) {
  const { t } = useTranslation();
  const submitForm = form.handleSubmit(request.submitRequest);

  return (
    <Screen
      title={title}
      hasBackButton={!headline}
      hero={
        <View style={headline ? styles.welcome : undefined}>
          {!!headline && (
            <Text variant="headline" color="onHeader">
              {headline}
            </Text>
          )}
          <Text color="onHeaderMuted">{introduction}</Text>
        </View>
      }
      footer={
        <>
          <ErrorBanner error={request.formError} />
          <Button label={submitLabel} isBusy={request.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormField
        form={form}
        name={'terminalId' as Path<Values>}
        nextName={secondField}
        label={t('access.terminalId')}
        autoCapitalize="characters"
        error={request.fieldErrors.terminalId}
      />
      {children}
      {request.codeFieldProps && (
        <CodeField
          {...request.codeFieldProps}
          onSubmitEditing={submitForm}
          onResend={form.handleSubmit(request.resendCode)}
        />
      )}
      {links}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: SPACE.sm, paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
});
