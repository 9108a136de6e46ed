import { PIN_MAX_LENGTH } from '@pos/contract/credentials';
import { useController, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../ui/text-field';
import type { FieldErrorCode } from './use-schema-form';

export const PIN_INPUT = {
  keyboardType: 'number-pad',
  secureTextEntry: true,
  selectTextOnFocus: true,
  maxLength: PIN_MAX_LENGTH,
} as const;

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  form: UseFormReturn<Values, unknown, Output>;
  name: Path<Values>;
  /** The field that the keyboard's action key moves to. */
  nextName?: Path<Values>;
  /** Values for the placeholders of the error message. */
  errorValues?: Record<string, string>;
}

/** A field's value and handlers, with its validation error in the clerk's words. */
export function useFormField<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  name: Path<Values>,
  errorValues?: Record<string, string>,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const errorCode = fieldState.error?.message as FieldErrorCode | undefined;
  return {
    ...field,
    validationError: errorCode && t(`fieldErrors.${errorCode}`, { replace: errorValues }),
  };
}

export function FormField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  errorValues,
  error,
  onChangeText,
  ...props
}: Props<Values, Output>) {
  const { ref, value, onChange, validationError } = useFormField(form, name, errorValues);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={validationError ?? error}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...props}
    />
  );
}
