import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormField } from '../../forms/form-field';
import { RadioRow, SplitLine } from '../../ui/rows';
import { Text } from '../../ui/text';
import { FieldMessage } from '../../ui/text-field';
import { useFormatters } from '../access/account';
import { PhoneFields } from './phone-fields';
import { RecentNumbers } from './recent-numbers';
import { SaleFormScreen } from './sale-form-screen';
import { useSaleForm, type SaleForm } from './use-sale-form';

export function PackageScreen() {
  const saleForm = useSaleForm('package');
  return (
    <SaleFormScreen saleForm={saleForm} header={<RecentNumbers saleForm={saleForm} />}>
      <PackagePicker saleForm={saleForm} />
      <PhoneFields saleForm={saleForm} />
    </SaleFormScreen>
  );
}

function PackagePicker({ saleForm: { form, operator } }: { saleForm: SaleForm }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const field = useFormField(form, 'packageId');
  if (!operator) return <FieldMessage hint={t('sell.pickOperatorFirst')} />;

  function selectPackage(packageId: string) {
    field.onChange(packageId);
    // A long list hides the next field below it.
    if (!form.getValues('target')) form.setFocus('target');
  }

  return (
    <View>
      <FieldMessage error={field.validationError} />
      <View role="radiogroup" aria-label={t('sale.types.package')}>
        {operator.packages.map(({ id, name, description, validity_days: dayCount, price }) => (
          <RadioRow key={id} isSelected={id === field.value} onPress={() => selectPackage(id)}>
            <SplitLine>
              <Text variant="strong">{name}</Text>
              <Text variant="strong">{formatMoney(price)}</Text>
            </SplitLine>
            <SplitLine>
              <Text variant="small" color="textMuted">
                {description}
              </Text>
              <Text variant="small" color="textMuted">
                {t('sell.validity', { count: dayCount })}
              </Text>
            </SplitLine>
          </RadioRow>
        ))}
      </View>
    </View>
  );
}
