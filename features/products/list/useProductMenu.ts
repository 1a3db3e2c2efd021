import { useTranslation } from 'react-i18next';

import { showMenu, type MenuItem } from '../../../components/overlays/menuStore';
import { useCopyText } from '../../../hooks/useCopyText';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatMoney } from '../../../lib/money/format';
import { getPriceForLevel } from '../../../lib/products/pricing';
import type { PriceLevel, Product } from '../../../lib/products/product';
import { useProductActions } from '../useProductActions';

/** Returns the function that opens a row's menu, which quotes the price at `level`. */
export function useProductMenu(
  level: PriceLevel,
  saleCurrency: string,
): (product: Product) => void {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const copyText = useCopyText();
  const { buildMenuItems } = useProductActions();

  return function openProductMenu(product: Product): void {
    const items: MenuItem[] = [
      {
        label: t('common.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('ProductEditor', { productId: product.id }),
      },
    ];
    const { price } = getPriceForLevel(product, level);
    if (price !== null) {
      const quote = `${product.name} ${formatMoney(price, saleCurrency)}`;
      items.push({
        label: t('products.actions.copyQuote'),
        description: quote,
        icon: 'chatbubble-outline',
        tone: 'success',
        onPress: () => copyText(quote),
      });
    }
    showMenu({ title: product.name, items: [...items, ...buildMenuItems(product)] });
  };
}
