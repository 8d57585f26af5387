import type { EffectSettings } from '@/domain/effects';
import { limitSize, type Size } from '@/domain/geometry';
import { createSessionOptions } from '@/export/captureRendering';
import { readRenderRequest, withRenderSession, withSourceReader } from '@/export/captureSource';
import type { ImagePlan } from '@/export/createExportPlan';
import type { ExportServices } from '@/export/exportServices';
import { createCanvasContext } from '@/platform/web/createCanvasContext';
import { GLOWS } from '@/rendering/glows';
import { LOOKS } from '@/rendering/looks';

import type { RenderJob } from '../renderJob';

const GAP_PX = 8;
const LABEL_HEIGHT_PX = 28;

interface Sheet {
  tiles: { label: string; effect: Partial<EffectSettings> }[];
  maxColumnCount: number;
  tileBounds: Size;
}

type SheetKind = NonNullable<RenderJob['contactSheet']>;

const SHEETS: Record<SheetKind, Sheet> = {
  looks: {
    tiles: LOOKS.map(({ id }) => ({ label: id, effect: { lookId: id } })),
    maxColumnCount: 6,
    tileBounds: { width: 400, height: 480 },
  },
  glows: {
    tiles: GLOWS.map(({ id }) => ({ label: id, effect: { glowId: id } })),
    maxColumnCount: 4,
    tileBounds: { width: 600, height: 800 },
  },
};

/** Draws the first frame of `plan` once per look or glow, each from a new tracking state. */
export async function renderContactSheet(
  services: ExportServices,
  plan: ImagePlan,
  kind: SheetKind,
): Promise<Uint8Array> {
  const { tiles, maxColumnCount, tileBounds } = SHEETS[kind];
  const tileSize = limitSize(plan.outputSize, tileBounds);
  const columnCount = Math.min(maxColumnCount, tiles.length);
  const cellWidth = tileSize.width + GAP_PX;
  const cellHeight = tileSize.height + LABEL_HEIGHT_PX;
  const context = createCanvasContext({
    width: GAP_PX + columnCount * cellWidth,
    height: GAP_PX + Math.ceil(tiles.length / columnCount) * cellHeight,
  });
  Object.assign(context, { fillStyle: 'white', font: '16px sans-serif', textBaseline: 'middle' });

  await withSourceReader(services, plan.capture, tileSize, async (reader) => {
    const request = await readRenderRequest(reader, plan, plan.capture.trimStartMs);
    for (const [tileIndex, { label, effect }] of tiles.entries()) {
      const tileRequest = { ...request, effect: { ...request.effect, ...effect } };
      const bytes = await withRenderSession(
        services,
        createSessionOptions(plan.capture),
        (session) => session.encodeImage(tileRequest, tileSize, 'png'),
      );
      const x = GAP_PX + (tileIndex % columnCount) * cellWidth;
      const y = GAP_PX + Math.floor(tileIndex / columnCount) * cellHeight;
      context.drawImage(await createImageBitmap(new Blob([bytes])), x, y);
      context.fillText(label, x, y + tileSize.height + LABEL_HEIGHT_PX / 2);
    }
  });
  return (await context.canvas.convertToBlob({ type: `image/${plan.format}` })).bytes();
}
