import { parseAmount } from '@pos/contract/money';
import { parseBillBarcode } from '@pos/contract/barcode';
import { acceptValue, rejectValue } from '@pos/contract/parse-result';
import { parsePhone } from '@pos/contract/phone';
import { isWithinLimits, type SaleType } from '@pos/contract/sale-rules';
import type { Operator } from '@pos/contract/schemas/catalog';
import * as v from 'valibot';
import { checkField, parseWith } from '../../forms/use-schema-form';
import type { Order } from '../sales/sale-description';

export const EMPTY_SALE_FORM = {
  operatorId: '',
  packageId: '',
  target: '',
  repeatedTarget: '',
  amount: '',
};

/** The fields of the three sale forms, as typed. Each form shows only those that it needs. */
export type SaleFormValues = typeof EMPTY_SALE_FORM;

/** The schema that turns `values` into an order of `type`, with the contract's parsers. */
export function createOrderSchema(
  type: SaleType,
  values: SaleFormValues,
  operators: Operator[],
  locale: string,
): v.GenericSchema<SaleFormValues, Order> {
  const operator = operators.find(({ id }) => id === values.operatorId);
  const chosenPackage = operator?.packages.find(({ id }) => id === values.packageId);
  const phone = parsePhone(values.target, locale);
  const isPayment = type === 'payment';
  const isPackage = type === 'package';

  const PhoneSchema = parseWith((text) => parsePhone(text, locale));
  const RepeatedPhoneSchema = v.pipe(
    PhoneSchema,
    checkField((digits) => !phone.ok || digits === phone.value, 'phone_mismatch'),
  );
  const ReferenceSchema = v.pipe(
    parseWith(parseBillBarcode),
    v.transform((barcode) => barcode.reference),
  );
  const AmountSchema = v.pipe(
    parseWith((text) => parseAmount(text, locale)),
    checkField((amount) => !operator || isWithinLimits(amount, operator), 'amount_out_of_range'),
  );
  const missingOperatorError = isPayment ? 'biller_required' : 'operator_required';

  return v.pipe(
    v.object({
      operatorId: parseWith(() =>
        operator ? acceptValue(operator) : rejectValue(missingOperatorError),
      ),
      packageId: v.pipe(
        v.string(),
        checkField(() => !isPackage || !!chosenPackage, 'package_required'),
      ),
      target: isPayment ? ReferenceSchema : PhoneSchema,
      repeatedTarget: isPayment ? v.string() : RepeatedPhoneSchema,
      amount: isPackage ? v.string() : AmountSchema,
    }),
    v.transform(({ operatorId: { id, name }, target, amount }): Order => ({
      type,
      operator_id: id,
      operator_name: name,
      package_id: chosenPackage?.id ?? null,
      package_name: chosenPackage?.name ?? null,
      target,
      amount: chosenPackage?.price ?? amount,
    })),
  );
}
