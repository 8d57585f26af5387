import { useEffect, useState } from 'react';

import { PRODUCT_IDS } from '@/domain/entitlement';
import { queryStore } from '@/features/entitlement/queryStore';
import type { Product } from '@/services/PurchaseService';
import { useServices } from '@/services/ServicesContext';

/** `products` is null while loading, and empty when the store is unavailable. */
export function useProducts(): { products: Product[] | null; reloadProducts: () => void } {
  const { network, purchases } = useServices();
  const [products, setProducts] = useState<Product[] | null>(null);
  const isLoading = products === null;

  useEffect(() => {
    if (!isLoading) return;
    void queryStore(network, () => purchases.fetchProducts()).then((result) => {
      setProducts(PRODUCT_IDS.flatMap((id) => result?.find((product) => product.id === id) ?? []));
    });
  }, [isLoading, network, purchases]);

  return { products, reloadProducts: () => setProducts(null) };
}
