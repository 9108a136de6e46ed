import { parsePhone } from '@pos/contract/phone';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../forms/form-field';
import { Icon } from '../../ui/icon';
import { CircleCheckIcon } from '../../ui/icons';
import { SPACE } from '../../ui/theme';
import { useAccount } from '../access/account';
import { useLastSaleQuery } from './queries';
import type { SaleForm } from './use-sale-form';

/** The phone number, twice. A number that was sold to before suggests its operator. */
export function PhoneFields({ saleForm: { form, operator } }: { saleForm: SaleForm }) {
  const { t } = useTranslation();
  const { locale } = useAccount().deployment;
  const [phone, repeatedPhone] = useWatch({
    control: form.control,
    name: ['target', 'repeatedTarget'],
  })
    .map((text) => parsePhone(text, locale))
    .map((result) => (result.ok ? result.value : undefined));

  const lastSale = useLastSaleQuery(phone).data;
  const suggestedOperatorId = useRef('');
  useEffect(() => {
    const isPickedByClerk = !['', suggestedOperatorId.current].includes(
      form.getValues('operatorId'),
    );
    if (isPickedByClerk) return;
    suggestedOperatorId.current = lastSale?.operator_id ?? '';
    form.setValue('operatorId', suggestedOperatorId.current, { shouldValidate: !!lastSale });
  }, [form, lastSale]);
  const hadOtherOperator = lastSale && operator && lastSale.operator_id !== operator.id;

  return (
    <>
      <FormField
        form={form}
        name="target"
        nextName="repeatedTarget"
        label={t('sell.phone')}
        hint={
          hadOtherOperator
            ? t('sell.lastOperator', { operator: lastSale.operator_name })
            : undefined
        }
        keyboardType="phone-pad"
        onChangeText={() => form.clearErrors('repeatedTarget')}
      />
      <FormField
        form={form}
        name="repeatedTarget"
        label={t('sell.repeatPhone')}
        keyboardType="phone-pad"
        trailing={
          !!phone &&
          phone === repeatedPhone && (
            <View style={styles.matchMark}>
              <Icon icon={CircleCheckIcon} color="success" />
            </View>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ matchMark: { paddingRight: SPACE.md } });
