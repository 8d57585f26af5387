import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
} from 'mediabunny';

import { readTracks, withInput } from './clipInput';

interface TrackCopy {
  track: InputTrack;
  addPacket(packet: EncodedPacket): Promise<void>;
}

async function addVideoCopy(output: Output, track: InputVideoTrack): Promise<TrackCopy> {
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  if (!codec || !decoderConfig) throw new Error('the video track has an unknown codec');
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, { rotation: await track.getRotation() });
  return { track, addPacket: (packet) => source.add(packet, { decoderConfig }) };
}

async function addAudioCopy(output: Output, track: InputAudioTrack): Promise<TrackCopy> {
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  if (!codec || !decoderConfig) throw new Error('the audio track has an unknown codec');
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  return { track, addPacket: (packet) => source.add(packet, { decoderConfig }) };
}

/** Shortens the last packet. mediabunny's `Conversion` keeps it whole, which adds up to 60 ms. */
async function copyPackets(copy: TrackCopy, originSeconds: number, durationSeconds: number) {
  for await (const packet of new EncodedPacketSink(copy.track).packets()) {
    const timestamp = packet.timestamp - originSeconds;
    if (timestamp >= durationSeconds) break;
    const duration = Math.min(packet.duration, durationSeconds - timestamp);
    await copy.addPacket(packet.clone({ timestamp, duration }));
  }
}

/** Copies the first `durationMs` of a MediaRecorder file, which has no index, to a seekable MP4. */
export function cutRecording(blob: Blob, durationMs: number): Promise<Uint8Array<ArrayBuffer>> {
  return withInput(blob, async (input) => {
    const { videoTrack, audioTrack, originSeconds } = await readTracks(input);
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    const copies = [await addVideoCopy(output, videoTrack)];
    if (audioTrack) copies.push(await addAudioCopy(output, audioTrack));
    await output.start();
    for (const copy of copies) await copyPackets(copy, originSeconds, durationMs / 1000);
    await output.finalize();
    return new Uint8Array(output.target.buffer!);
  });
}
