import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { NotFoundState } from '../../../components/states/NotFoundState';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { useInitialLedgerQuery } from '../../../hooks/useLedgerQuery';
import type { Database } from '../../../lib/database/database';
import { createId } from '../../../lib/database/id';
import { buildProductInput, type ProductInput } from '../../../lib/products/product';
import { getProduct } from '../../../lib/products/productQueries';
import { getSettings } from '../../../lib/settings/settings';
import { ProductEditorForm } from './ProductEditorForm';

type ProductEditorParameters = { productId?: string; copyFromId?: string } | undefined;

export function ProductEditorScreen({
  route,
}: StaticScreenProps<ProductEditorParameters>): ReactElement {
  const { t } = useTranslation();
  const { productId, copyFromId } = route.params ?? {};
  const isNew = productId === undefined;
  const title = t(isNew ? 'products.editor.newTitle' : 'products.editor.editTitle');

  async function loadProduct(
    database: Database,
    purchaseCurrency: string,
  ): Promise<ProductInput | null> {
    if (productId !== undefined) return getProduct(database, productId);
    if (copyFromId === undefined) return buildProductInput(createId(), '', purchaseCurrency);
    const original = await getProduct(database, copyFromId);
    return (
      original && {
        ...original,
        id: createId(),
        name: t('products.editor.copyName', { name: original.name }),
        customInitials: null,
      }
    );
  }

  const query = useInitialLedgerQuery(async (database) => {
    const { saleCurrency, purchaseCurrency } = await getSettings(database);
    const product = await loadProduct(database, purchaseCurrency);
    return product && { product, saleCurrency };
  });

  if (query.data) return <ProductEditorForm title={title} isNew={isNew} {...query.data} />;
  return (
    <ScrollScreen leading="close" title={title}>
      {query.data === null ? (
        <NotFoundState record="product" />
      ) : (
        <QueryFallback query={query} rowCount={3} />
      )}
    </ScrollScreen>
  );
}
