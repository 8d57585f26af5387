import type { Page } from '@playwright/test';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';

import { decodeImage, type RgbImage } from './images';

/** Decodes every frame of a small clip in one pass. Node has no H.264 decoder, so the page does it. */
export async function decodeClipFrames(page: Page, bytes: Uint8Array): Promise<RgbImage[]> {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  const config = await track?.getDecoderConfig();
  if (!track || !config) throw new Error(`The clip of ${bytes.length} bytes has no video track`);
  const chunks = await Array.fromAsync(new EncodedPacketSink(track).packets(), (packet) => ({
    type: packet.type,
    timestamp: packet.microsecondTimestamp,
    data: new Uint8Array(packet.data),
  }));
  const description = new Uint8Array(config.description as Uint8Array);

  const dataUrls = await page.evaluate(
    async (clip) => {
      const canvas = document.createElement('canvas');
      const frameUrls: string[] = [];
      const decoder = new VideoDecoder({
        error: reportError,
        output(frame) {
          Object.assign(canvas, { width: frame.displayWidth, height: frame.displayHeight });
          canvas.getContext('2d', { willReadFrequently: true })!.drawImage(frame, 0, 0);
          frame.close();
          frameUrls.push(canvas.toDataURL());
        },
      });
      decoder.configure(clip.config);
      for (const chunk of clip.chunks) decoder.decode(new EncodedVideoChunk(chunk));
      await decoder.flush();
      decoder.close();
      return frameUrls;
    },
    { config: { ...config, description }, chunks },
  );
  return Promise.all(dataUrls.map((url) => decodeImage(Buffer.from(url.split(',')[1], 'base64'))));
}
