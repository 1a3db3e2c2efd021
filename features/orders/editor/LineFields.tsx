import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Field } from '../../../components/form/Field';
import { getQuantityError, getTextError } from '../../../components/form/fieldErrors';
import { FormAmountField } from '../../../components/form/FormAmountField';
import { Stepper } from '../../../components/form/Stepper';
import { Icon } from '../../../components/Icon';
import { FieldPair } from '../../../components/layout/FieldPair';
import { Column, Row } from '../../../components/layout/Stack';
import { ProductPhoto } from '../../../components/ProductPhoto';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TEXT_LIMITS } from '../../../lib/database/validation';
import { MAX_QUANTITY, parseQuantity } from '../../../lib/money/quantity';
import { isLineTotalTooLarge } from '../../../lib/orders/draftLimits';
import type { OrderDraft } from '../../../lib/orders/orderDraft';
import { describePriceLevel } from '../../products/productText';
import { formatLineName } from '../orderText';
import type { OrderForm } from './orderForm';

interface LineFieldsProps {
  form: OrderForm;
  index: number;
  onOpenOptions: (index: number) => void;
  onRemove: (index: number) => void;
}

/** The stepper moves under the product when less than this width would be left for it. */
const MIN_PRODUCT_WIDTH = 170;

/** Returns the quantity text `delta` steps away from `text`. Unreadable text restarts at 1. */
export function stepQuantity(text: string, delta: number): string {
  const result = parseQuantity(text);
  return String(result.ok ? Math.min(result.value + delta, MAX_QUANTITY) : 1);
}

/** One line. It subscribes to its own values only, so typing in it re-renders no other line. */
export const LineFields = memo(function LineFields({
  form,
  index,
  onOpenOptions,
  onRemove,
}: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { control } = form;
  const { name, photoKey } = form.getValues(`lines.${index}`);
  const [priceLevel, retailFallback, purchaseCurrency] = useWatch({
    control,
    exact: true,
    name: [
      `lines.${index}.priceLevel`,
      `lines.${index}.retailFallback`,
      `lines.${index}.purchaseCurrency`,
    ],
  });
  const variant = useController({
    control,
    name: `lines.${index}.variant`,
    rules: { validate: (text) => getTextError(t, text, TEXT_LIMITS.variant) },
  });
  const {
    field: { ref: quantityRef, value: quantity, onChange: changeQuantity },
    fieldState: { error: quantityError },
  } = useController({
    control,
    name: `lines.${index}.quantity`,
    rules: { validate: (text) => getQuantityError(t, text) },
  });
  // The decimals that the cost may have depend on its currency.
  const validatedCurrency = useRef(purchaseCurrency);
  useEffect(() => {
    if (validatedCurrency.current === purchaseCurrency) return;
    validatedCurrency.current = purchaseCurrency;
    void form.trigger(`lines.${index}.unitCost`);
  }, [form, index, purchaseCurrency]);

  const lineName = formatLineName({ name, variant: variant.field.value });
  const isSingleItem = stepQuantity(quantity, -1) === '0';
  const levelColor = retailFallback ? 'warning' : 'muted';

  function getTotalError(draft: OrderDraft, field: 'unitSale' | 'unitCost'): string | undefined {
    return isLineTotalTooLarge(draft, index, field) ? t('errors.ledger.totalTooLarge') : undefined;
  }

  return (
    <Column gap={8}>
      <Field error={quantityError?.message ?? variant.fieldState.error?.message}>
        <Row gap={6} wrap justify="flex-end">
          <Touchable
            aria-label={t('orders.editor.lineOptions', { name: lineName })}
            onPress={() => onOpenOptions(index)}
            style={[styles.product, { flexBasis: MIN_PRODUCT_WIDTH * fontScale }]}
          >
            <ProductPhoto name={name} photoKey={photoKey} size={40} />
            <Column grow>
              <Text variant="label" numberOfLines={2}>
                {lineName}
              </Text>
              <Text variant="caption" color={levelColor}>
                {retailFallback
                  ? t('orders.editor.shortRetailFallback', { level: priceLevel })
                  : describePriceLevel(priceLevel, t)}{' '}
                <Icon name="caret-down" size={10} color={levelColor} />
              </Text>
            </Column>
          </Touchable>
          <Stepper
            ref={quantityRef}
            label={t('orders.editor.quantityOf', { name: lineName })}
            value={quantity}
            isInvalid={quantityError !== undefined}
            removeLabel={
              isSingleItem ? t('orders.editor.removeItem', { name: lineName }) : undefined
            }
            onChangeText={changeQuantity}
            onStep={(delta) =>
              isSingleItem && delta < 0
                ? onRemove(index)
                : changeQuantity(stepQuantity(quantity, delta))
            }
          />
        </Row>
      </Field>
      <FieldPair>
        <FormAmountField
          control={control}
          name={`lines.${index}.unitCost`}
          layout="inline"
          label={t('orders.editor.cost')}
          aria-label={t('orders.editor.costOf', { name: lineName })}
          currency={purchaseCurrency}
          validateAmount={(_, draft) => getTotalError(draft, 'unitCost')}
        />
        <FormAmountField
          control={control}
          name={`lines.${index}.unitSale`}
          isRequired
          isEmphasized
          layout="inline"
          label={t('common.price')}
          aria-label={t('orders.editor.priceOf', { name: lineName })}
          currency={form.getValues('saleCurrency')}
          validateAmount={(_, draft) => getTotalError(draft, 'unitSale')}
        />
      </FieldPair>
    </Column>
  );
});

const styles = StyleSheet.create({
  product: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
