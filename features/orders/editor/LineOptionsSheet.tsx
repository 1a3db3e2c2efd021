import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CurrencyField } from '../../../components/form/CurrencyField';
import { Field } from '../../../components/form/Field';
import { getTextError } from '../../../components/form/fieldErrors';
import { TextField } from '../../../components/form/TextField';
import { FieldPair } from '../../../components/layout/FieldPair';
import { Column } from '../../../components/layout/Stack';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { TEXT_LIMITS } from '../../../lib/database/validation';
import { formatMoney } from '../../../lib/money/format';
import { prefillLine, type PrefillContext } from '../../../lib/orders/linePrefill';
import { PRICE_LEVELS, type PriceLevel } from '../../../lib/products/product';
import { getProduct } from '../../../lib/products/productQueries';
import { describePriceLevel } from '../../products/productText';
import { prefillRate, setLinePriceLevel } from './linePricing';
import { USER_CHANGE, type OrderForm } from './orderForm';

interface LineOptionsProps {
  form: OrderForm;
  index: number;
  prefillContext: PrefillContext;
}

function LineOptions({ form, index, prefillContext }: LineOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [productId, variant, priceLevel, purchaseCurrency] = useWatch({
    control: form.control,
    name: [
      `lines.${index}.productId`,
      `lines.${index}.variant`,
      `lines.${index}.priceLevel`,
      `lines.${index}.purchaseCurrency`,
    ],
  });
  const { data: product } = useLedgerQuery(['lineProduct', productId], (database) =>
    getProduct(database, productId),
  );

  function formatLevelPrice(level: PriceLevel): string | undefined {
    const line = product && prefillLine(product, level, prefillContext);
    if (!line || line.unitSale === null) return undefined;
    if (line.retailFallback) return t('products.retailFallback');
    return formatMoney(line.unitSale, prefillContext.saleCurrency);
  }

  function changePurchaseCurrency(currency: string): void {
    prefillRate(form, currency, prefillContext);
    form.setValue(`lines.${index}.ownRate`, null);
    form.setValue(`lines.${index}.purchaseCurrency`, currency, USER_CHANGE);
  }

  return (
    <>
      <FieldPair>
        <TextField
          label={t('orders.editor.variant')}
          placeholder={t('orders.editor.variantPlaceholder')}
          value={variant}
          error={getTextError(t, variant, TEXT_LIMITS.variant)}
          onChangeText={(text) => form.setValue(`lines.${index}.variant`, text, USER_CHANGE)}
        />
        <CurrencyField
          label={t('orders.editor.purchaseCurrency')}
          value={purchaseCurrency}
          onChange={changePurchaseCurrency}
        />
      </FieldPair>
      <Field label={t('orders.editor.priceLevel')}>
        <Column role="radiogroup">
          {PRICE_LEVELS.map((level) => (
            <ListRow
              key={level}
              title={describePriceLevel(level, t)}
              value={formatLevelPrice(level)}
              isChecked={level === priceLevel}
              onPress={() => setLinePriceLevel(form, index, level, product, prefillContext)}
            />
          ))}
        </Column>
      </Field>
    </>
  );
}

/** The less frequent fields of a line. */
export function LineOptionsSheet({
  onRemove,
  onClose,
  ...optionsProps
}: LineOptionsProps & { onRemove: () => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={optionsProps.form.getValues(`lines.${optionsProps.index}.name`)}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('common.remove')}
            onPress={onRemove}
          />
          <Button grow label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <LineOptions {...optionsProps} />
    </Sheet>
  );
}
