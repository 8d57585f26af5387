import { common } from './common';
import { errors } from './errors';
import { paywall } from './paywall';

/** Every text that users see or hear, by feature. */
export const strings = {
  common,
  errors,
  paywall,
};
