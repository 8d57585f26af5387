import { common } from './common';
import { errors } from './errors';
import { paywall } from './paywall';
import { settings } from './settings';

/** Every text that users see or hear, by feature. */
export const strings = {
  common,
  errors,
  paywall,
  settings,
};
