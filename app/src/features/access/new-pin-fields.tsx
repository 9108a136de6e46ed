import { parseNewPin } from '@pos/contract/credentials';
import type { Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FormField, PIN_INPUT } from '../../forms/form-field';
import { checkField, parseWith } from '../../forms/use-schema-form';

export const EMPTY_NEW_PIN = { newPin: '', repeatedPin: '' };

export function createNewPinEntries({ newPin }: typeof EMPTY_NEW_PIN) {
  return {
    newPin: parseWith(parseNewPin),
    repeatedPin: v.pipe(
      v.string(),
      checkField((pin) => pin === newPin, 'pin_mismatch'),
    ),
  };
}

export function NewPinFields<Values extends typeof EMPTY_NEW_PIN>({
  form,
}: {
  form: UseFormReturn<Values>;
}) {
  const { t } = useTranslation();
  const repeatedPinName = 'repeatedPin' as Path<Values>;
  return (
    <>
      <FormField
        form={form}
        name={'newPin' as Path<Values>}
        nextName={repeatedPinName}
        label={t('access.newPin')}
        hint={t('access.pinRule')}
        {...PIN_INPUT}
      />
      <FormField form={form} name={repeatedPinName} label={t('access.repeatPin')} {...PIN_INPUT} />
    </>
  );
}
