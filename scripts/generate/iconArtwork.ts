import { BRAND_SYMBOL_PATH, BRAND_SYMBOL_SIZE } from '@/domain/brandSymbol';
import { colors, IRIDESCENT_STOPS } from '@/ui/tokens';

export interface ArtworkOptions {
  /** The symbol's diameter as a fraction of the image's side. */
  symbolScale: number;
  style: 'icon' | 'tile' | 'symbol' | 'monochrome';
}

const CENTER = BRAND_SYMBOL_SIZE / 2;

/** Deeper hues of `IRIDESCENT_STOPS`: a dimmed pastel looks grey, and a dimmed yellow olive. */
const GLOW_STOPS = ['#14A8FF', '#6A4DFF', '#F23CD0', '#FF6F52'];

function createGradient(id: string, stopColors: readonly string[]): string {
  const stops = stopColors.map(
    (color, index) => `<stop offset="${index / (stopColors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x1="0.14" y1="0.14" x2="0.86" y2="0.86">${stops.join('')}</linearGradient>`;
}

function createGlowFilter(id: string, blurRadius: number): string {
  return `<filter id="${id}" x="-1" y="-1" width="3" height="3" color-interpolation-filters="sRGB">
    <feGaussianBlur stdDeviation="${blurRadius}"/>
  </filter>`;
}

/** Keeps the sliver of a shape that its copy, moved by `offset`, does not cover. */
function createBevelFilter(id: string, offset: number, blurRadius: number): string {
  return `<filter id="${id}" color-interpolation-filters="sRGB">
    <feOffset dx="${offset * 0.6}" dy="${offset}"/><feGaussianBlur stdDeviation="${blurRadius}" result="moved"/>
    <feComposite in="SourceGraphic" in2="moved" operator="out"/>
  </filter>`;
}

const DEFINITIONS = `<defs>
  ${createGradient('iridescent', IRIDESCENT_STOPS)}
  ${createGradient('glow', GLOW_STOPS)}
  <radialGradient id="lens">
    <stop offset="0.55" stop-color="${colors.background}" stop-opacity="0.55"/>
    <stop offset="1" stop-color="${colors.background}" stop-opacity="0.95"/>
  </radialGradient>
  <radialGradient id="core" r="0.27">
    <stop stop-color="white"/><stop offset="0.3" stop-color="white" stop-opacity="0.8"/>
    <stop offset="1" stop-color="white" stop-opacity="0"/>
  </radialGradient>
  ${createGlowFilter('halo', 3.8)}
  ${createGlowFilter('bloom', 0.8)}
  ${createBevelFilter('highlight', 0.2, 0.08)}
  ${createBevelFilter('shade', -0.4, 0.3)}
</defs>`;

const drawSymbol = (attributes: string) => `<path d="${BRAND_SYMBOL_PATH}" ${attributes}/>`;

const FLAT_SYMBOL = drawSymbol('fill="url(#iridescent)"') + drawSymbol('fill="url(#core)"');

const LIT_SYMBOL = [
  drawSymbol('fill="url(#glow)" stroke="url(#glow)" stroke-width="2" filter="url(#halo)"'),
  `<circle cx="${CENTER}" cy="${CENTER}" r="${CENTER - 1}" fill="url(#lens)"/>`,
  drawSymbol('fill="url(#glow)" filter="url(#bloom)" opacity="0.7"'),
  drawSymbol('fill="url(#iridescent)"'),
  drawSymbol('fill="#5B2BD6" filter="url(#shade)" opacity="0.4"'),
  drawSymbol('fill="url(#core)"'),
  drawSymbol('fill="white" filter="url(#highlight)" opacity="0.85"'),
].join('');

/** Returns a square SVG document, in the units of the brand symbol. */
export function createArtworkSvg({ symbolScale, style }: ArtworkOptions, sizePx: number): string {
  const side = BRAND_SYMBOL_SIZE / symbolScale;
  const origin = CENTER - side / 2;
  const drawBackground = (cornerRadius: number) =>
    `<rect x="${origin}" y="${origin}" width="${side}" height="${side}" rx="${cornerRadius}" fill="${colors.background}"/>`;
  const content = {
    icon: drawBackground(0) + LIT_SYMBOL,
    tile: drawBackground(side * 0.22) + FLAT_SYMBOL,
    symbol: FLAT_SYMBOL,
    monochrome: drawSymbol('fill="white"'),
  }[style];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${origin} ${origin} ${side} ${side}">${DEFINITIONS}${content}</svg>`;
}
