import type { KeyValueStore } from '../../services/storage/keyValueStore';
import type { ShareValues } from './calculatorValues';

// A seller's fee and margin rarely change, so the calculator opens with the last ones.
const STORAGE_KEY = 'calculator.shares';
const DEFAULT_SHARES: ShareValues = { feePercent: '', marginPercent: '30' };

export async function loadShares(storage: KeyValueStore): Promise<ShareValues> {
  const storedText = await storage.getItem(STORAGE_KEY);
  return storedText === null ? DEFAULT_SHARES : (JSON.parse(storedText) as ShareValues);
}

export function saveShares(
  storage: KeyValueStore,
  { feePercent, marginPercent }: ShareValues,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ feePercent, marginPercent }));
}
