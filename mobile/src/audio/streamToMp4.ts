import {
  BlobSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  WEBM,
} from 'mediabunny';
import type { JoinedAudio } from '../db/recordingDrafts';

/** Less than this is little more than a header, which a closing tab may have cut short. */
const SMALLEST_STREAM_BYTES = 1024;
const PACKETS_PER_TURN = 2000;

/**
 * A browser records a stream with no length and no index, in which phones cannot seek. This copies its
 * packets, unchanged, into a plain MP4.
 */
export async function streamToMp4(stream: Blob): Promise<JoinedAudio | null> {
  if (stream.size < SMALLEST_STREAM_BYTES) return null;
  const input = new Input({ source: new BlobSource(stream), formats: [MP4, WEBM] });
  try {
    const track = await input.getPrimaryAudioTrack();
    const codec = await track?.getCodec();
    const decoderConfig = await track?.getDecoderConfig();
    if (!track || !codec || !decoderConfig) return null;

    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: false }),
      target: new BufferTarget(),
    });
    const packets = new EncodedAudioPacketSource(codec);
    output.addAudioTrack(packets);
    await output.start();
    let endSeconds = 0;
    let copied = 0;
    for await (const packet of new EncodedPacketSink(track).packets()) {
      await packets.add(packet, copied === 0 ? { decoderConfig } : undefined);
      endSeconds = packet.timestamp + packet.duration;
      // Lets typing and drawing go on while hours of audio are copied.
      if (++copied % PACKETS_PER_TURN === 0) await new Promise((resolve) => setTimeout(resolve));
    }
    if (copied === 0) return null;
    await output.finalize();
    return { source: new Blob([output.target.buffer!]), durationMs: Math.round(endSeconds * 1000) };
  } finally {
    input.dispose();
  }
}
