import type { OrderLineInput } from '../../lib/orders/order';

/** "Lip balm · Rose" */
export function formatLineName({
  name,
  variant,
}: Pick<OrderLineInput, 'name' | 'variant'>): string {
  return variant.trim() === '' ? name : `${name} · ${variant.trim()}`;
}
