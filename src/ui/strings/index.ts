import { camera } from './camera';
import { captures } from './captures';
import { common } from './common';
import { effects } from './effects';
import { errors } from './errors';
import { exporting } from './exporting';
import { gallery } from './gallery';
import { paywall } from './paywall';
import { permissions } from './permissions';
import { review } from './review';
import { settings } from './settings';

/** Every text that users see or hear, by feature. */
export const strings = {
  camera,
  captures,
  common,
  effects,
  errors,
  exporting,
  gallery,
  paywall,
  permissions,
  review,
  settings,
};
