import type { ProductId } from '@/domain/entitlement';
import type { Product } from '@/services/PurchaseService';

export function getPreselectedProductId(paywallVariant: string): ProductId {
  return paywallVariant === 'b' ? 'lifetime' : 'yearly';
}

/** Compares the yearly price with 12 monthly payments, rounded down. Null without a saving. */
export function computeYearlySavingPercent(products: readonly Product[]): number | null {
  const getPrice = (productId: ProductId) => products.find(({ id }) => id === productId)?.price;
  const monthlyPrice = getPrice('monthly');
  const yearlyPrice = getPrice('yearly');
  if (!monthlyPrice || !yearlyPrice) return null;
  const savingPercent = Math.floor(100 * (1 - yearlyPrice / (12 * monthlyPrice)));
  return savingPercent > 0 ? savingPercent : null;
}
