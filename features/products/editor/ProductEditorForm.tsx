import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { getTextError } from '../../../components/form/fieldErrors';
import { FormTextField } from '../../../components/form/FormTextField';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { TEXT_LIMITS } from '../../../lib/database/validation';
import type { ProductInput } from '../../../lib/products/product';
import { saveProduct } from '../../../lib/products/productWrites';
import { AgentPricesCard } from './AgentPricesCard';
import { CostAndPriceCard } from './CostAndPriceCard';
import { NameCard } from './NameCard';
import { buildProductFormValues, readProductInput, type ProductFormValues } from './productForm';
import { useUnsavedPhotoKeys } from './useUnsavedPhotoKeys';

interface ProductEditorFormProps {
  title: string;
  product: ProductInput;
  isNew: boolean;
  saleCurrency: string;
}

export function ProductEditorForm({
  title,
  product,
  isNew,
  saleCurrency,
}: ProductEditorFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const unsavedPhotoKeys = useUnsavedPhotoKeys();
  const form = useForm<ProductFormValues>({
    mode: 'onTouched',
    defaultValues: buildProductFormValues(product, saleCurrency),
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  async function saveValues(values: ProductFormValues): Promise<void> {
    // Released before the write, so that closing the editor during it cannot delete a saved photo.
    if (values.photoKey !== null) unsavedPhotoKeys.delete(values.photoKey);
    const result = await writeLedger(
      (database) => saveProduct(database, readProductInput(product.id, values, saleCurrency)),
      { message: t('products.editor.saved') },
    );
    if (!result.ok) return;
    allowLeaving();
    if (isNew) navigation.replace('ProductDetail', { productId: product.id });
    else navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        leading="close"
        title={title}
        footer={
          <Button grow label={t('products.editor.save')} onPress={form.handleSubmit(saveValues)} />
        }
      >
        <NameCard
          productId={product.id}
          autoFocus={isNew}
          onPickPhoto={(photoKey) => unsavedPhotoKeys.add(photoKey)}
        />
        <CostAndPriceCard saleCurrency={saleCurrency} />
        <AgentPricesCard saleCurrency={saleCurrency} />
        <Card>
          <FormTextField
            multiline
            control={form.control}
            name="stockNote"
            label={t('products.editor.stockNote')}
            placeholder={t('products.editor.stockNotePlaceholder')}
            validate={(text) => getTextError(t, text, TEXT_LIMITS.note)}
          />
        </Card>
      </ScrollScreen>
    </FormProvider>
  );
}
