import { useFormContext, useWatch } from 'react-hook-form';

import { convertPurchasePrice } from '../../../lib/products/pricing';
import { useDefaultRates } from '../../rates/useDefaultRates';
import { readPrice, type ProductFormValues } from './productForm';

interface FormCost {
  purchaseCurrency: string;
  /** The typed purchase price in the sale currency; null when it or its rate is missing. */
  cost: number | null;
  isRateMissing: boolean;
}

export function useFormCost(saleCurrency: string): FormCost {
  const { control } = useFormContext<ProductFormValues>();
  const [text, purchaseCurrency] = useWatch({
    control,
    name: ['purchasePrice', 'purchaseCurrency'],
  });
  const { data: rates } = useDefaultRates();
  const purchasePrice = readPrice(text, purchaseCurrency);
  const cost = convertPurchasePrice({ purchasePrice, purchaseCurrency }, rates ?? [], saleCurrency);
  return {
    purchaseCurrency,
    cost,
    isRateMissing: rates !== undefined && purchasePrice !== null && cost === null,
  };
}
