import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectEntitlementStatus } from '@/features/entitlement/entitlementSlice';
import { selectPurchaseStatus } from '@/features/entitlement/purchaseSlice';
import { purchaseProduct } from '@/features/entitlement/purchaseThunks';
import { selectPaywallVariant } from '@/features/gates/gatesSlice';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { LoadingIndicator } from '@/ui/LoadingIndicator';
import { Notice } from '@/ui/Notice';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { ProductCard } from './ProductCard';
import { computeYearlySavingPercent, getPreselectedProductId } from './productSelection';
import { PurchaseNotice } from './PurchaseNotice';
import { useProducts } from './useProducts';

export function PurchaseForm() {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { products, reloadProducts } = useProducts();
  const paywallVariant = useAppSelector(selectPaywallVariant);
  const isPurchasing = useAppSelector(selectPurchaseStatus) === 'purchasing';
  const isUnconfirmed = useAppSelector(selectEntitlementStatus) === 'unconfirmed';
  const [selectedId, setSelectedId] = useState(getPreselectedProductId(paywallVariant));

  if (!products) {
    return (
      <View style={styles.placeholder}>
        <LoadingIndicator label={strings.paywall.loadingPrices} />
      </View>
    );
  }

  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products.at(0);
  if (!selectedProduct) {
    return (
      <View style={styles.form}>
        {isUnconfirmed && <Notice icon={WifiOff} {...strings.paywall.unconfirmed} />}
        <Notice icon={WifiOff} isError {...strings.errors['store-unavailable']} />
        <Button variant="primary" label={strings.common.retry} onPress={reloadProducts} />
      </View>
    );
  }

  const productStrings = strings.paywall.products[selectedProduct.id];
  return (
    <View style={styles.form}>
      <View role="radiogroup" aria-label={strings.paywall.plans} style={styles.products}>
        {products.map((product) => (
          <ProductCard
            key={product.id}
            product={product}
            savingPercent={product.id === 'yearly' ? computeYearlySavingPercent(products) : null}
            isSelected={product === selectedProduct}
            onSelect={() => {
              haptics.playHaptic('selection');
              setSelectedId(product.id);
            }}
          />
        ))}
      </View>
      <PurchaseNotice />
      <Button
        variant="accent"
        label={productStrings.action}
        isBusy={isPurchasing}
        onPress={() => dispatch(purchaseProduct(selectedProduct.id))}
      />
      <Text variant="caption" color="textSecondary" style={styles.terms}>
        {productStrings.formatTerms(selectedProduct.displayPrice)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the loaded form, so that the screen does not shift when the prices arrive.
  placeholder: { height: 202 },
  form: { gap: spacing.md },
  products: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  terms: { minHeight: 28, textAlign: 'center' },
});
