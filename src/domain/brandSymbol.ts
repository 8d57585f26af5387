/** Side length of the square that `BRAND_SYMBOL_PATH` is drawn in. */
export const BRAND_SYMBOL_SIZE = 24;

const OUTER_CIRCLE = 'M12 0A12 12 0 0 1 12 24A12 12 0 0 1 12 0Z';
const INNER_CIRCLE = 'M12 2.3A9.7 9.7 0 0 0 12 21.7A9.7 9.7 0 0 0 12 2.3Z';
export const BRAND_STAR_PATH =
  'M12 4.6C12.6 9.6 14.4 11.4 19.4 12C14.4 12.6 12.6 14.4 12 19.4' +
  'C11.4 14.4 9.6 12.6 4.6 12C9.6 11.4 11.4 9.6 12 4.6Z';

/** SVG path data, filled with the non-zero rule: a lens ring around a four-point star. */
export const BRAND_SYMBOL_PATH = OUTER_CIRCLE + INNER_CIRCLE + BRAND_STAR_PATH;
