export type Tier = 'free' | 'pro';

/** In ascending order of precedence. */
export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** A paid, unrefunded purchase that the store reports. */
export interface OwnedPurchase {
  productId: ProductId;
  /** ISO 8601. Null for `lifetime`, and where the store gives no expiry date. */
  expiresAt: string | null;
  willRenew: boolean;
}

/** The result of the last verification. `getEntitlementStatus` applies the time since then. */
export interface Entitlement {
  tier: Tier;
  source: ProductId | 'none';
  expiresAt: string | null;
  willRenew: boolean;
  lastVerifiedAt: string;
  /** The latest clock reading since `lastVerifiedAt`, so that setting the clock back gains nothing. */
  latestSeenAt: string;
}

/** `unconfirmed`: Pro was last verified more than `OFFLINE_GRACE_MS` ago. */
export type EntitlementStatus = Tier | 'unconfirmed';

const OFFLINE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

function hasExpired({ expiresAt, willRenew }: Omit<OwnedPurchase, 'productId'>, nowMs: number) {
  return expiresAt !== null && !willRenew && Date.parse(expiresAt) <= nowMs;
}

/** Creates the entitlement for purchases that the store confirmed at `nowMs`. */
export function resolveEntitlement(
  purchases: readonly OwnedPurchase[],
  nowMs: number,
): Entitlement {
  const purchase = PRODUCT_IDS.flatMap((id) =>
    purchases.filter(({ productId }) => productId === id),
  ).findLast((candidate) => !hasExpired(candidate, nowMs));
  const verifiedAt = new Date(nowMs).toISOString();
  return {
    tier: purchase ? 'pro' : 'free',
    source: purchase?.productId ?? 'none',
    expiresAt: purchase?.expiresAt ?? null,
    willRenew: purchase?.willRenew ?? false,
    lastVerifiedAt: verifiedAt,
    latestSeenAt: verifiedAt,
  };
}

export const FREE_ENTITLEMENT = resolveEntitlement([], 0);

export function recordClockReading(entitlement: Entitlement, nowMs: number): Entitlement {
  if (nowMs <= Date.parse(entitlement.latestSeenAt)) return entitlement;
  return { ...entitlement, latestSeenAt: new Date(nowMs).toISOString() };
}

export function getEntitlementStatus(entitlement: Entitlement): EntitlementStatus {
  const nowMs = Date.parse(entitlement.latestSeenAt);
  if (entitlement.tier === 'free' || hasExpired(entitlement, nowMs)) return 'free';
  return nowMs - Date.parse(entitlement.lastVerifiedAt) > OFFLINE_GRACE_MS ? 'unconfirmed' : 'pro';
}

const getRank = (source: Entitlement['source']) => PRODUCT_IDS.findIndex((id) => id === source);

/** Adds one transaction. An expired or lower-ranked one leaves an active entitlement unchanged. */
export function addPurchase(
  entitlement: Entitlement,
  purchase: OwnedPurchase,
  nowMs: number,
): Entitlement {
  const isActive = getEntitlementStatus(recordClockReading(entitlement, nowMs)) === 'pro';
  const isOutranked = isActive && getRank(entitlement.source) > getRank(purchase.productId);
  const ownsLifetime = isActive && entitlement.source === 'lifetime';
  if (isOutranked || ownsLifetime || hasExpired(purchase, nowMs)) return entitlement;
  return resolveEntitlement([purchase], nowMs);
}
