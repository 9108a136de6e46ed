import { valibotResolver } from '@hookform/resolvers/valibot';
import { parsePin } from '@pos/contract/credentials';
import type { ParseResult } from '@pos/contract/parse-result';
import { useForm, type DefaultValues } from 'react-hook-form';
import * as v from 'valibot';
import type en from '../i18n/en.json';

/** Schemas use these codes as their messages, and fields translate them. */
export type FieldErrorCode = keyof typeof en.fieldErrors;

/** `createSchema` gets the current values, so that one field's rule can depend on another field. */
export function useSchemaForm<Values extends Record<string, string>, Output>(
  defaultValues: Values,
  createSchema: (values: Values) => v.GenericSchema<Values, Output>,
) {
  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values, context, options) =>
      valibotResolver<Values, unknown, Output>(createSchema(values))(values, context, options),
  });
}

export function usePinForm() {
  return useSchemaForm({ pin: '' }, () => v.object({ pin: parseWith(parsePin) }));
}

/** A schema for a text field, from one of the contract's parsers. */
export function parseWith<Value>(parse: (text: string) => ParseResult<Value, FieldErrorCode>) {
  return v.pipe(
    v.string(),
    v.rawTransform<string, Value>(({ dataset, addIssue, NEVER }) => {
      const result = parse(dataset.value);
      if (result.ok) return result.value;
      addIssue({ message: result.error });
      // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- valibot's marker for a failed transform
      return NEVER;
    }),
  );
}

export function checkField(isValid: (value: string) => boolean, errorCode: FieldErrorCode) {
  return v.check(isValid, errorCode);
}
