import { parseAmount } from '../../../lib/money/amount';
import { formatOptionalAmount } from '../../../lib/money/format';
import type { AgentLevel, ProductInput } from '../../../lib/products/product';
import { buildInitials } from '../../../lib/search/initials';

/** Amounts are held as typed; a blank one is an empty price. */
export interface ProductFormValues {
  name: string;
  initials: string;
  /** False while `initials` follows `name`. */
  hasCustomInitials: boolean;
  photoKey: string | null;
  purchasePrice: string;
  purchaseCurrency: string;
  retailPrice: string;
  /** Index 0 is level 1. */
  agentPrices: string[];
  stockNote: string;
}

export function getAgentPriceName(level: AgentLevel): `agentPrices.${number}` {
  return `agentPrices.${level - 1}`;
}

/** Returns null for blank or invalid text; the field's own rule reports the latter. */
export function readPrice(text: string, currency: string): number | null {
  const result = parseAmount(text, currency);
  return result.ok ? result.value : null;
}

export function buildProductFormValues(
  product: ProductInput,
  saleCurrency: string,
): ProductFormValues {
  return {
    name: product.name,
    initials: product.customInitials ?? buildInitials(product.name),
    hasCustomInitials: product.customInitials !== null,
    photoKey: product.photoKey,
    purchasePrice: formatOptionalAmount(product.purchasePrice, product.purchaseCurrency),
    purchaseCurrency: product.purchaseCurrency,
    retailPrice: formatOptionalAmount(product.retailPrice, saleCurrency),
    agentPrices: product.agentPrices.map((price) => formatOptionalAmount(price, saleCurrency)),
    stockNote: product.stockNote ?? '',
  };
}

/** `values` must have passed validation. */
export function readProductInput(
  id: string,
  values: ProductFormValues,
  saleCurrency: string,
): ProductInput {
  return {
    id,
    name: values.name,
    customInitials: values.hasCustomInitials ? values.initials : null,
    photoKey: values.photoKey,
    purchasePrice: readPrice(values.purchasePrice, values.purchaseCurrency),
    purchaseCurrency: values.purchaseCurrency,
    retailPrice: readPrice(values.retailPrice, saleCurrency),
    agentPrices: values.agentPrices.map((text) => readPrice(text, saleCurrency)),
    stockNote: values.stockNote,
  };
}
