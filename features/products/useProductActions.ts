import { useTranslation } from 'react-i18next';

import type { MenuItem } from '../../components/overlays/menuStore';
import { showToast } from '../../components/overlays/toastStore';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Product } from '../../lib/products/product';
import { LedgerError } from '../../lib/database/ledgerError';
import {
  deleteProduct,
  revertProductDeletion,
  setProductArchived,
} from '../../lib/products/productWrites';

interface ProductActions {
  setArchived: (product: Product, archived: boolean) => Promise<unknown>;
  /** Duplicate, archive or restore, and delete. */
  buildMenuItems: (product: Product, onDeleted?: () => void) => MenuItem[];
}

export function useProductActions(): ProductActions {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();

  function setArchived({ id }: Product, archived: boolean): Promise<unknown> {
    return writeLedger((database) => setProductArchived(database, id, archived), {
      message: t(archived ? 'products.actions.archived' : 'products.actions.restored'),
      undo: (database) => setProductArchived(database, id, !archived),
    });
  }

  function offerArchiving(product: Product): void {
    showToast({
      tone: 'danger',
      message: t('products.actions.inUse'),
      action: product.archived
        ? undefined
        : { label: t('products.actions.archive'), onPress: () => setArchived(product, true) },
    });
  }

  async function removeProduct(product: Product, onDeleted?: () => void): Promise<void> {
    const result = await writeLedger((database) => deleteProduct(database, product.id), {
      message: t('products.actions.deleted'),
      undo: revertProductDeletion,
    });
    if (result.ok) onDeleted?.();
    else if (result.error instanceof LedgerError && result.error.code === 'productInUse')
      offerArchiving(product);
  }

  function buildMenuItems(product: Product, onDeleted?: () => void): MenuItem[] {
    return [
      {
        label: t('products.actions.duplicate'),
        icon: 'duplicate-outline',
        tone: 'info',
        onPress: () => navigation.navigate('ProductEditor', { copyFromId: product.id }),
      },
      product.archived
        ? {
            label: t('common.restore'),
            icon: 'arrow-undo-outline',
            tone: 'success',
            onPress: () => setArchived(product, false),
          }
        : {
            label: t('products.actions.archive'),
            description: t('products.actions.archiveDescription'),
            icon: 'archive-outline',
            tone: 'warning',
            onPress: () => setArchived(product, true),
          },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        tone: 'danger',
        onPress: () => removeProduct(product, onDeleted),
      },
    ];
  }

  return { setArchived, buildMenuItems };
}
