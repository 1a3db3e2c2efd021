import { RETAIL_LEVEL, type PriceLevel, type ProductInput } from '../products/product';

export interface CalculatedPrice extends Pick<ProductInput, 'purchasePrice' | 'purchaseCurrency'> {
  level: PriceLevel;
  price: number;
}

/** Returns `product` with the purchase price and the price of one level replaced. */
export function applyPrice(
  product: ProductInput,
  { purchasePrice, purchaseCurrency, level, price }: CalculatedPrice,
): ProductInput {
  return {
    ...product,
    purchasePrice,
    purchaseCurrency,
    retailPrice: level === RETAIL_LEVEL ? price : product.retailPrice,
    agentPrices: product.agentPrices.map((agentPrice, index) =>
      index + 1 === level ? price : agentPrice,
    ),
  };
}
