import { AppError } from '@/domain/errors';
import type { BrightnessService } from '@/services/DeviceServices';
import type { PurchaseService } from '@/services/PurchaseService';

function rejectStoreCall(): Promise<never> {
  return Promise.reject(new AppError('store-unavailable', 'A browser has no in-app purchases'));
}

export const UNAVAILABLE_PURCHASE_SERVICE: PurchaseService = {
  fetchProducts: rejectStoreCall,
  requestPurchase: rejectStoreCall,
  subscribeToUpdates: () => () => {},
  finishTransaction: rejectStoreCall,
  queryPurchases: rejectStoreCall,
  restorePurchases: rejectStoreCall,
  openSubscriptionManagement: rejectStoreCall,
};

/** A page cannot read or change the screen's brightness. */
export const UNAVAILABLE_BRIGHTNESS_SERVICE: BrightnessService = {
  getBrightness: async () => 1,
  setBrightness: async () => {},
  restoreBrightness: async () => {},
};
