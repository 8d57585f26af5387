import type { UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from './types';

type ListenerPredicate = (
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
) => boolean;

/** Returns a listener predicate that matches when the result of any of `selectors` changes. */
export function hasChanged(...selectors: ((state: RootState) => unknown)[]): ListenerPredicate {
  return (_action, state, previousState) =>
    selectors.some((selectValue) => selectValue(previousState) !== selectValue(state));
}
