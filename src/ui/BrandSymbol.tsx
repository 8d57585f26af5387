import { useId } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAND_SYMBOL_PATH, BRAND_SYMBOL_SIZE } from '@/domain/brandSymbol';

import { IridescentGradient } from './IridescentGradient';

export function BrandSymbol({ size }: { size: number }) {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${BRAND_SYMBOL_SIZE} ${BRAND_SYMBOL_SIZE}`}
    >
      <IridescentGradient id={gradientId} />
      <Path d={BRAND_SYMBOL_PATH} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
