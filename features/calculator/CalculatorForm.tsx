import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FooterTotal } from '../../components/layout/FooterTotal';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatMoney } from '../../lib/money/format';
import type { Product } from '../../lib/products/product';
import type { DefaultRate } from '../../lib/rates/rates';
import { ProductPickerSheet } from '../products/ProductPickerSheet';
import {
  calculateFromValues,
  formatPurchasePrice,
  getDefaultRateEntry,
  type CalculatorValues,
  type ShareValues,
} from './calculatorValues';
import { CostCard } from './CostCard';
import { ResultCard } from './ResultCard';
import { SharesCard } from './SharesCard';
import { saveShares } from './storedShares';

interface CalculatorFormProps {
  initialProduct: Product | null;
  initialShares: ShareValues;
  rates: DefaultRate[];
}

export function CalculatorForm({
  initialProduct,
  initialShares,
  rates,
}: CalculatorFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { preferences } = useServices();
  const { saleCurrency, purchaseCurrency } = useSettings();
  const [product, setProduct] = useState(initialProduct);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const initialCurrency = initialProduct?.purchaseCurrency ?? purchaseCurrency;
  // The result follows each keystroke, so the message that explains a missing result does too.
  const { control, setValue, trigger } = useForm<CalculatorValues>({
    mode: 'onChange',
    defaultValues: {
      purchasePrice: initialProduct ? formatPurchasePrice(initialProduct) : '',
      purchaseCurrency: initialCurrency,
      rate: getDefaultRateEntry(rates, initialCurrency, saleCurrency),
      ...initialShares,
      shippingShare: '',
    },
  });
  const values = useWatch({ control }) as CalculatorValues;
  const result = calculateFromValues(values, saleCurrency);
  const calculation = typeof result === 'string' ? null : result;
  const { feePercent, marginPercent } = values;
  const isCalculated = calculation !== null;

  useEffect(() => {
    if (isCalculated) void saveShares(preferences, { feePercent, marginPercent });
  }, [preferences, isCalculated, feePercent, marginPercent]);

  // What is valid depends on the currency: 14.99 is an amount in USD but not in JPY.
  useEffect(() => void trigger(), [trigger, values.purchaseCurrency, product]);

  function changeCurrency(currency: string): void {
    if (currency === values.purchaseCurrency) return;
    setValue('purchaseCurrency', currency);
    setValue('rate', getDefaultRateEntry(rates, currency, saleCurrency));
  }

  function selectProduct(selectedProduct: Product): void {
    setProduct(selectedProduct);
    changeCurrency(selectedProduct.purchaseCurrency);
    setValue('purchasePrice', formatPurchasePrice(selectedProduct));
  }

  return (
    <ScrollScreen
      title={t('calculator.title')}
      subtitle={product?.name ?? t('calculator.subtitle')}
      overlapsHeader
      footer={
        <>
          {calculation && (
            <FooterTotal
              aria-hidden
              total={formatMoney(calculation.suggestedPrice, saleCurrency)}
              caption={`${t('common.profit')} ${formatMoney(calculation.profit, saleCurrency)}`}
              captionColor="success"
            />
          )}
          <Button
            grow
            label={t('calculator.apply.title')}
            disabled={!calculation}
            onPress={() =>
              calculation &&
              navigation.navigate('ApplyPrice', { calculation, productId: product?.id })
            }
          />
        </>
      }
    >
      <ResultCard result={result} currency={saleCurrency} />
      <CostCard
        control={control}
        saleCurrency={saleCurrency}
        onChangeCurrency={changeCurrency}
        onChooseProduct={() => setIsPickerOpen(true)}
      />
      <SharesCard control={control} />
      {isPickerOpen && (
        <ProductPickerSheet
          title={t('calculator.chooseProduct')}
          onSelect={selectProduct}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
