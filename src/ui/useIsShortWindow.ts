import { useWindowDimensions } from 'react-native';

import { sizes } from './tokens';

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < sizes.shortWindowHeight;
}
