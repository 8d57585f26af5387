import { expect, test } from 'vitest';

import { isTargetComplete, renderPass } from './graphicsContext';
import { readImagePixels } from './imagePixels';
import { loadCpuSkia } from '../../../tests/support/loadCpuSkia';
import { createCpuHost } from '../../../tests/support/rendering/createCpuHost';

const skia = await loadCpuSkia();

test('renderPass draws the next maxRowCount rows on each call, and each row once', () => {
  const host = createCpuHost(skia);
  const target = { name: 'rows', size: { width: 1, height: 5 }, contentKey: 'content' };

  function drawRows(level: number, maxRowCount?: number) {
    const image = renderPass(host, { ...target, maxRowCount }, (canvas) => {
      canvas.drawColor(skia.Color(`rgb(${level}, 0, 0)`));
    });
    const levels = [...readImagePixels(image)].filter((_, index) => index % 4 === 0);
    return { levels, isComplete: isTargetComplete(host, target.name) };
  }

  expect([drawRows(10, 0), drawRows(20, 2), drawRows(30, 1), drawRows(40), drawRows(50)]).toEqual([
    { levels: [0, 0, 0, 0, 0], isComplete: false },
    { levels: [20, 20, 0, 0, 0], isComplete: false },
    { levels: [20, 20, 30, 0, 0], isComplete: false },
    { levels: [20, 20, 30, 40, 40], isComplete: true },
    { levels: [20, 20, 30, 40, 40], isComplete: true },
  ]);
});
