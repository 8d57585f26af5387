import type { UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from './types';

/** Returns a listener predicate that matches when the result of any of `selectors` changes. */
export function hasChanged(...selectors: ((state: RootState) => unknown)[]) {
  return (_action: UnknownAction, state: RootState, previousState: RootState): boolean =>
    selectors.some((selectValue) => selectValue(previousState) !== selectValue(state));
}
