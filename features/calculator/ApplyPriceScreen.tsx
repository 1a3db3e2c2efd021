import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getTextError } from '../../components/form/fieldErrors';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useSettings } from '../../hooks/useSettings';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { createId } from '../../lib/database/id';
import { TEXT_LIMITS } from '../../lib/database/validation';
import { formatMoney } from '../../lib/money/format';
import { applyPrice } from '../../lib/pricing/applyPrice';
import { buildProductInput, RETAIL_LEVEL, type PriceLevel } from '../../lib/products/product';
import { findDuplicateProduct, getProduct } from '../../lib/products/productQueries';
import { deleteProduct, saveProduct } from '../../lib/products/productWrites';
import { ProductPickerSheet } from '../products/ProductPickerSheet';
import { describePriceLevel } from '../products/productText';
import type { Calculation } from './calculatorValues';
import { LevelOptions } from './LevelOptions';

type ApplyPriceScreenProps = StaticScreenProps<{ calculation: Calculation; productId?: string }>;

export function ApplyPriceScreen({ route: { params } }: ApplyPriceScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const { saleCurrency } = useSettings();
  const [target, setTarget] = useState<'existing' | 'create'>(
    params.productId ? 'existing' : 'create',
  );
  const [productId, setProductId] = useState(params.productId);
  // One id per screen, so that a repeated Save creates one product.
  const [newProductId] = useState(createId);
  const [name, setName] = useState('');
  const [level, setLevel] = useState<PriceLevel>(RETAIL_LEVEL);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { allowLeaving } = useDiscardGuard(target === 'create' && name.trim() !== '');
  const existingId = target === 'existing' ? productId : undefined;
  const product =
    useLedgerQuery(['calculatorProduct', existingId], async (database) =>
      existingId ? getProduct(database, existingId) : null,
    ).data ?? null;
  const duplicate = useLedgerQuery(
    ['calculatorDuplicate', name],
    (database) => findDuplicateProduct(database, name),
    { keepsPrevious: true },
  ).data;
  const { purchasePrice, purchaseCurrency, suggestedPrice } = params.calculation;
  const priceText = formatMoney(suggestedPrice, saleCurrency);
  const productError = product ? undefined : t('calculator.apply.choose');
  const error = target === 'create' ? getTextError(t, name, TEXT_LIMITS.name, true) : productError;

  async function savePrice(): Promise<void> {
    setIsSubmitted(true);
    if (error) return;
    const input = applyPrice(product ?? buildProductInput(newProductId, name, purchaseCurrency), {
      purchasePrice,
      purchaseCurrency,
      level,
      price: suggestedPrice,
    });
    const result = await writeLedger((database) => saveProduct(database, input), {
      message: (saved) =>
        t('calculator.apply.saved', {
          name: saved.name,
          level: describePriceLevel(level, t),
          price: priceText,
        }),
      undo: (database) =>
        product ? saveProduct(database, product) : deleteProduct(database, input.id),
    });
    if (!result.ok) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      title={t('calculator.apply.title')}
      subtitle={`${t('calculator.suggestedPrice')} ${priceText}`}
      footer={<Button grow label={t('calculator.apply.save')} onPress={savePrice} />}
    >
      <Card>
        <SegmentedControl
          options={(['create', 'existing'] as const).map((value) => ({
            value,
            label: t(`calculator.apply.${value}`),
          }))}
          value={target}
          onChange={(value) => {
            setTarget(value);
            setIsSubmitted(false);
            setIsPickerOpen(value === 'existing' && productId === undefined);
          }}
        />
        {target === 'create' ? (
          <TextField
            label={t('calculator.apply.name')}
            value={name}
            onChangeText={setName}
            error={isSubmitted ? error : undefined}
            warning={duplicate ? t('calculator.apply.duplicateName') : undefined}
          />
        ) : (
          <SelectField
            label={t('calculator.apply.product')}
            value={product?.name ?? t('common.none')}
            error={isSubmitted ? error : undefined}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Card>
      <Card
        title={t('calculator.apply.level')}
        trailing={product && t('calculator.apply.current')}
        gap={4}
      >
        <LevelOptions product={product} currency={saleCurrency} value={level} onChange={setLevel} />
      </Card>
      <Notice
        message={t('calculator.apply.purchaseNote', {
          price: formatMoney(purchasePrice, purchaseCurrency),
        })}
      />
      {isPickerOpen && (
        <ProductPickerSheet
          title={t('calculator.apply.choose')}
          onSelect={({ id }) => setProductId(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
