'worklet';

import { clampValue } from '@/domain/math';
import type { RgbColor } from '@/domain/trackingSnapshot';

export const SPECTRAL_TABLE_SIZE = { width: 256, height: 2 };
export const MAX_FILM_THICKNESS_NM = 1000;
export const MAX_OXIDE_THICKNESS_NM = 200;
export const FILM_REFRACTIVE_INDEX = 1.33;
export const OXIDE_REFRACTIVE_INDEX = 2.3;

const MIN_WAVELENGTH_NM = 380;
const WAVELENGTH_STEP_NM = 10;
/** CIE standard illuminant D65, at each step from `MIN_WAVELENGTH_NM`. */
const DAYLIGHT_POWERS = [
  50, 55, 83, 91, 93, 87, 105, 117, 118, 115, 116, 109, 109, 108, 105, 108, 104, 104, 100, 96, 96,
  89, 90, 90, 88, 83, 84, 80, 80, 82, 78, 70, 72, 74, 62,
];
/** Titanium at 549 nm. Johnson and Christy, "Optical constants of transition metals" (1974). */
const TITANIUM_INDEX = { real: 2.54, imaginary: 3.43 };
const AIR_INDEX = { real: 1, imaginary: 0 };

interface SpectralSample {
  wavelengthNm: number;
  /** The sample's share of white, in linear sRGB. */
  weight: RgbColor;
}

function mapChannels(color: RgbColor, map: (value: number, index: number) => number): RgbColor {
  return [map(color[0], 0), map(color[1], 1), map(color[2], 2)];
}

/**
 * Returns linear sRGB, with negative channels outside the gamut. Wyman, Sloan and Shirley, "Simple
 * Analytic Approximations to the CIE XYZ Color Matching Functions" (2013).
 */
function computeWavelengthColor(wavelengthNm: number): RgbColor {
  const computeLobe = (peakNm: number, leftWidthNm: number, rightWidthNm: number) => {
    const widthNm = wavelengthNm < peakNm ? leftWidthNm : rightWidthNm;
    return Math.exp(-0.5 * ((wavelengthNm - peakNm) / widthNm) ** 2);
  };
  const x =
    1.056 * computeLobe(599.8, 37.9, 31) +
    0.362 * computeLobe(442, 16, 26.7) -
    0.065 * computeLobe(501.1, 20.4, 26.2);
  const y = 0.821 * computeLobe(568.8, 46.9, 40.5) + 0.286 * computeLobe(530.9, 16.3, 31.1);
  const z = 1.217 * computeLobe(437, 11.8, 36) + 0.681 * computeLobe(459, 26, 13.8);
  return [
    3.2406 * x - 1.5372 * y - 0.4986 * z,
    -0.9689 * x + 1.8758 * y + 0.0415 * z,
    0.0557 * x - 0.204 * y + 1.057 * z,
  ];
}

/** Balanced so that a perfect mirror is white. */
function createDaylightSamples(): SpectralSample[] {
  const samples = DAYLIGHT_POWERS.map((power, index) => {
    const wavelengthNm = MIN_WAVELENGTH_NM + index * WAVELENGTH_STEP_NM;
    const weight = mapChannels(computeWavelengthColor(wavelengthNm), (value) => value * power);
    return { wavelengthNm, weight };
  });
  const white = [0, 1, 2].map((channel) =>
    samples.reduce((sum, { weight }) => sum + weight[channel], 0),
  );
  return samples.map(({ wavelengthNm, weight }) => ({
    wavelengthNm,
    weight: mapChannels(weight, (value, channel) => value / white[channel]),
  }));
}

/**
 * Returns the linear sRGB reflectance of a film at normal incidence, by the Airy summation. Born
 * and Wolf, "Principles of Optics".
 */
function computeFilmColor(
  samples: SpectralSample[],
  thicknessNm: number,
  filmIndex: number,
  { real, imaginary }: typeof AIR_INDEX,
): RgbColor {
  const top = (1 - filmIndex) / (1 + filmIndex);
  const bottom = Math.hypot(filmIndex - real, imaginary) / Math.hypot(filmIndex + real, imaginary);
  const bottomPhase =
    Math.atan2(-imaginary, filmIndex - real) - Math.atan2(imaginary, filmIndex + real);
  const color: RgbColor = [0, 0, 0];
  for (const { wavelengthNm, weight } of samples) {
    const phase = (4 * Math.PI * filmIndex * thicknessNm) / wavelengthNm + bottomPhase;
    const interference = 2 * top * bottom * Math.cos(phase);
    const reflectance =
      (top ** 2 + bottom ** 2 + interference) / (1 + (top * bottom) ** 2 + interference);
    for (let channel = 0; channel < 3; channel++) color[channel] += reflectance * weight[channel];
  }
  return color;
}

function encodeSrgb(linearValue: number): number {
  const value = clampValue(linearValue, 0, 1);
  return value <= 0.0031308 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055;
}

/**
 * Returns sRGB RGBA pixels. The rows are a water film in air and oxide on titanium, both by
 * thickness. Each row is scaled so that its brightest channel is 1.
 */
export function createSpectralTable(): Uint8Array {
  const { width, height } = SPECTRAL_TABLE_SIZE;
  const samples = createDaylightSamples();
  const fractions = Array.from({ length: width }, (_, column) => column / (width - 1));
  const rows = [
    fractions.map((x) =>
      computeFilmColor(samples, x * MAX_FILM_THICKNESS_NM, FILM_REFRACTIVE_INDEX, AIR_INDEX),
    ),
    fractions.map((x) =>
      computeFilmColor(samples, x * MAX_OXIDE_THICKNESS_NM, OXIDE_REFRACTIVE_INDEX, TITANIUM_INDEX),
    ),
  ];
  const pixels = new Uint8Array(width * height * 4).fill(255);
  rows.forEach((colors, row) => {
    const peak = colors.flat().reduce((maximum, value) => Math.max(maximum, value));
    colors.forEach((color, column) => {
      const levels = mapChannels(color, (value) => Math.round(255 * encodeSrgb(value / peak)));
      pixels.set(levels, (row * width + column) * 4);
    });
  });
  return pixels;
}
