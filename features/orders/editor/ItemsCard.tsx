import { Fragment, useCallback, useState, type ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Chip, ChipBar } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { Field } from '../../../components/form/Field';
import { useInputStyles } from '../../../components/form/useInputStyles';
import { Icon } from '../../../components/Icon';
import { showToast } from '../../../components/overlays/toastStore';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { createId } from '../../../lib/database/id';
import { isLineSumTooLarge } from '../../../lib/orders/draftLimits';
import { prefillLine, type PrefillContext } from '../../../lib/orders/linePrefill';
import { MAX_LINE_COUNT } from '../../../lib/orders/order';
import { buildDraftLine } from '../../../lib/orders/orderDraft';
import {
  buildProductInput,
  RETAIL_LEVEL,
  type PriceLevel,
  type ProductInput,
} from '../../../lib/products/product';
import { listRecentProducts } from '../../../lib/products/productQueries';
import { foldSearchText } from '../../../lib/search/searchText';
import { ProductPickerSheet } from '../../products/ProductPickerSheet';
import { LineFields, stepQuantity } from './LineFields';
import { LineOptionsSheet } from './LineOptionsSheet';
import { prefillRate } from './linePricing';
import { USER_CHANGE, type OrderForm } from './orderForm';

export function ItemsCard({
  form,
  prefillContext,
}: {
  form: OrderForm;
  prefillContext: PrefillContext;
}): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { haptics } = useServices();
  const { purchaseCurrency } = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [optionsIndex, setOptionsIndex] = useState<number | null>(null);
  const { data: recentProducts = [] } = useLedgerQuery(['recentProducts'], listRecentProducts);
  const { fields, append, insert, remove } = useFieldArray({
    control: form.control,
    name: 'lines',
    rules: {
      required: t('errors.ledger.linesRequired'),
      maxLength: { value: MAX_LINE_COUNT, message: t('errors.ledger.tooManyLines') },
      validate: (_, draft) => !isLineSumTooLarge(draft) || t('errors.ledger.totalTooLarge'),
    },
  });
  const error = useFormState({ control: form.control, name: 'lines', exact: true }).errors.lines
    ?.root?.message;

  function getPriceLevel(): PriceLevel {
    return form.getValues('contact')?.agentLevel ?? RETAIL_LEVEL;
  }

  /** A product that is already on a line without a variant raises that line's quantity. */
  function addProduct(product: ProductInput): void {
    haptics.tap();
    const index = form
      .getValues('lines')
      .findIndex((line) => line.productId === product.id && line.variant === '');
    if (index >= 0) {
      form.setValue(
        `lines.${index}.quantity`,
        stepQuantity(form.getValues(`lines.${index}.quantity`), 1),
        USER_CHANGE,
      );
      return;
    }
    const line = prefillLine(product, getPriceLevel(), prefillContext);
    prefillRate(form, line.purchaseCurrency, prefillContext);
    append(buildDraftLine(line, prefillContext.saleCurrency, product.photoKey), {
      shouldFocus: false,
    });
  }

  /** A product that this order creates is in no picker yet, so its name finds its line. */
  function addNewProduct(name: string): void {
    const sameNameLines = form
      .getValues('lines')
      .filter((line) => foldSearchText(line.name) === foldSearchText(name));
    const [line] = sameNameLines;
    if (line && sameNameLines.every(({ variant }) => variant !== ''))
      append({ ...line, variant: '', quantity: '1' }, { shouldFocus: false });
    else addProduct(buildProductInput(line?.productId ?? createId(), name, purchaseCurrency));
  }

  const removeLine = useCallback(
    (index: number) => {
      const line = { ...form.getValues(`lines.${index}`) };
      setOptionsIndex(null);
      remove(index);
      showToast({
        message: t('orders.editor.itemRemoved', { name: line.name }),
        action: {
          label: t('common.undo'),
          onPress: () => insert(index, line, { shouldFocus: false }),
        },
      });
    },
    [form, insert, remove, t],
  );

  return (
    <Card title={t('orders.items')} gap={10}>
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          <LineFields
            form={form}
            index={index}
            onOpenOptions={setOptionsIndex}
            onRemove={removeLine}
          />
          <Divider />
        </Fragment>
      ))}
      <Field error={error}>
        <Touchable
          aria-label={t('orders.editor.addItem')}
          onPress={() => setIsPickerOpen(true)}
          style={[inputStyles.box, error ? inputStyles.invalid : inputStyles.focused]}
        >
          <Icon name="search-outline" size={19} />
          <Text color="muted">{t('orders.editor.addItem')}</Text>
        </Touchable>
      </Field>
      {recentProducts.length > 0 && (
        <ChipBar isInCard>
          {recentProducts.map((product) => (
            <Chip
              key={product.id}
              icon="add"
              label={product.name}
              accessibilityLabel={t('orders.editor.addNamedItem', { name: product.name })}
              onPress={() => addProduct(product)}
            />
          ))}
        </ChipBar>
      )}
      {isPickerOpen && (
        <ProductPickerSheet
          title={t('orders.editor.addItemTitle')}
          priceLevel={getPriceLevel()}
          onSelect={addProduct}
          onCreate={addNewProduct}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {optionsIndex !== null && (
        <LineOptionsSheet
          form={form}
          index={optionsIndex}
          prefillContext={prefillContext}
          onRemove={() => removeLine(optionsIndex)}
          onClose={() => setOptionsIndex(null)}
        />
      )}
    </Card>
  );
}
