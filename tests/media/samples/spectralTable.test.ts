import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import {
  createSpectralTable,
  FILM_REFRACTIVE_INDEX,
  MAX_FILM_THICKNESS_NM,
  SPECTRAL_TABLE_SIZE,
} from '@/rendering/spectralTable';

import { getSamplePath } from '../support/renderFiles';

const XYZ_TO_SRGB = [
  [3.2404542, -1.5371385, -0.4985314],
  [-0.969266, 1.8760108, 0.041556],
  [0.0556434, -0.2040259, 1.0572252],
];

function readTable(fileName: string): Map<number, number[]> {
  const lines = readFileSync(getSamplePath(`spectral/${fileName}`), 'utf8')
    .trim()
    .split('\n');
  const rows = lines.slice(1).map((line) => line.split(',').map(Number));
  return new Map(rows.map(([wavelengthNm, ...values]) => [wavelengthNm, values]));
}

/** From the transmittance of the film's characteristic matrix, not from the Airy summation. */
function computeReflectance(thicknessNm: number, wavelengthNm: number): number {
  const index = FILM_REFRACTIVE_INDEX;
  const phase = (2 * Math.PI * index * thicknessNm) / wavelengthNm;
  return 1 - 4 / ((2 * Math.cos(phase)) ** 2 + ((index + 1 / index) * Math.sin(phase)) ** 2);
}

test('thin-film colours match a calculation from the CIE tables within 3% of the peak', () => {
  const observer = readTable('cie-1931-2-degree-cmf-5nm.csv');
  const daylight = readTable('cie-d65-5nm.csv');
  const { width } = SPECTRAL_TABLE_SIZE;
  const expectedColors = Array.from({ length: width }, (_, column) => {
    const thicknessNm = (column / (width - 1)) * MAX_FILM_THICKNESS_NM;
    return XYZ_TO_SRGB.map((row) =>
      [...observer].reduce((sum, [wavelengthNm, [x, y, z]]) => {
        const power =
          (daylight.get(wavelengthNm)?.[0] ?? 0) * computeReflectance(thicknessNm, wavelengthNm);
        return sum + power * (row[0] * x + row[1] * y + row[2] * z);
      }, 0),
    );
  });

  const peak = Math.max(...expectedColors.flat());
  const table = createSpectralTable();
  const errors = expectedColors.flatMap((color, column) =>
    color.map((expected, channel) => {
      const encoded = table[4 * column + channel] / 255;
      const linear = encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
      return Math.abs(linear - Math.max(0, expected / peak));
    }),
  );
  expect(Math.max(...errors)).toBeLessThan(0.03);
});
