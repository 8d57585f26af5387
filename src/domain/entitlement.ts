export type Tier = 'free' | 'pro';

export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** A paid, unrefunded purchase that the store reports. */
export interface OwnedPurchase {
  productId: ProductId;
  /** ISO 8601. Null for `lifetime`, and where the store gives no expiry date. */
  expiresAt: string | null;
  willRenew: boolean;
}
