import { expect, test } from 'vitest';

import type { Product } from '@/services/PurchaseService';

import { computeYearlySavingPercent, getPreselectedProductId } from './productSelection';

test('getPreselectedProductId treats an unknown variant as variant a', () => {
  expect(['a', 'b', 'unknown'].map(getPreselectedProductId)).toEqual([
    'yearly',
    'lifetime',
    'yearly',
  ]);
});

test.each([
  [3.99, 19.99, 58],
  [1, 12, null],
  [null, 12, null],
])(
  'computeYearlySavingPercent for monthly %s and yearly %s is %s',
  (monthlyPrice, yearlyPrice, expected) => {
    const products: Product[] = [
      { id: 'monthly', displayPrice: '', price: monthlyPrice },
      { id: 'yearly', displayPrice: '', price: yearlyPrice },
    ];
    expect(computeYearlySavingPercent(products)).toBe(expected);
  },
);
