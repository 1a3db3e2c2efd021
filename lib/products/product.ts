export const AGENT_LEVELS = [1, 2, 3, 4, 5, 6] as const;
export const RETAIL_LEVEL = 0;
export const PRICE_LEVELS = [RETAIL_LEVEL, ...AGENT_LEVELS] as const;

export type AgentLevel = (typeof AGENT_LEVELS)[number];
/** 0 is retail. */
export type PriceLevel = (typeof PRICE_LEVELS)[number];

/** A null price is empty, which is not the same as 0. */
export interface ProductPrices {
  /** In the ledger's current sale currency, like `agentPrices`. */
  retailPrice: number | null;
  /** Six prices; index 0 is level 1. */
  agentPrices: (number | null)[];
}

export interface ProductInput extends ProductPrices {
  id: string;
  name: string;
  /** Initials that the seller typed. Null or blank generates them from `name` on every save. */
  customInitials: string | null;
  photoKey: string | null;
  purchasePrice: number | null;
  purchaseCurrency: string;
  stockNote: string | null;
}

export interface Product extends ProductInput {
  initials: string;
  archived: boolean;
  createdAt: number;
  updatedAt: number;
}

/** Returns the input of a product that has only a name. */
export function buildProductInput(
  id: string,
  name: string,
  purchaseCurrency: string,
): ProductInput {
  return {
    id,
    name,
    customInitials: null,
    photoKey: null,
    purchasePrice: null,
    purchaseCurrency,
    retailPrice: null,
    agentPrices: AGENT_LEVELS.map(() => null),
    stockNote: null,
  };
}
