import { MP4_MEDIA_START, mp4Head, mp4Index, type AacFormat, type Mp4Chunk } from './mp4Boxes';

const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;
const SAMPLES_PER_FRAME = 1024;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

interface Frame {
  format: AacFormat;
  audioStart: number;
  end: number;
}

/** Reads the ADTS header at this position (ISO/IEC 14496-3, 1.A.2), if there is one. */
function frameAt(bytes: DataView, start: number): Frame | null {
  const first = bytes.getUint32(start);
  const rateIndex = (first >> 10) & 0xf;
  const sampleRate = SAMPLE_RATES[rateIndex];
  const audioStart = start + HEADER_BYTES + (first & 0x1_0000 ? 0 : CHECKSUM_BYTES);
  const end = start + ((bytes.getUint32(start + 3) >> 13) & 0x1fff);
  if (((first >>> 16) & 0xfff6) !== 0xfff0 || !sampleRate || end <= audioStart) return null;
  const format = { objectType: ((first >> 14) & 3) + 1, rateIndex, sampleRate, channels: (first >> 6) & 7 };
  return { format, audioStart, end };
}

/** Gives the whole frames of each block. A frame that the end of the file cuts short is left out. */
function* framesOf(blocks: Iterable<Uint8Array>): Generator<{ bytes: Uint8Array; frames: Frame[] }> {
  let rest = new Uint8Array();
  for (const block of blocks) {
    const bytes = new Uint8Array(rest.length + block.length);
    bytes.set(rest);
    bytes.set(block, rest.length);
    const view = new DataView(bytes.buffer);
    const frames: Frame[] = [];
    let position = 0;
    while (position + HEADER_BYTES <= bytes.length) {
      const frame = frameAt(view, position);
      if (frame && frame.end > bytes.length) break;
      if (frame) frames.push(frame);
      position = frame?.end ?? position + 1;
    }
    rest = bytes.slice(position);
    if (frames.length > 0) yield { bytes, frames };
  }
}

/**
 * Copies the AAC frames of ADTS files into one MP4, since Android's player cannot seek in ADTS.
 * Holds one block in memory at a time. Gives the duration in milliseconds, or 0 if there is no audio.
 */
export async function adtsToMp4(
  files: Iterable<Uint8Array>[],
  write: (bytes: Uint8Array, position: number) => void,
): Promise<number> {
  const frameSizes: number[] = [];
  const chunks: Mp4Chunk[] = [];
  let format: AacFormat | undefined;
  let position = MP4_MEDIA_START;

  for (const blocks of files) {
    for (const { bytes, frames } of framesOf(blocks)) {
      let length = 0;
      for (const frame of frames) {
        format ??= frame.format;
        bytes.copyWithin(length, frame.audioStart, frame.end);
        length += frame.end - frame.audioStart;
        frameSizes.push(frame.end - frame.audioStart);
      }
      write(bytes.slice(0, length), position);
      chunks.push({ position, frameCount: frames.length });
      position += length;
      // Lets typing and drawing go on while hours of audio are copied.
      await new Promise((resolve) => setTimeout(resolve));
    }
  }
  if (!format) return 0;

  write(mp4Index({ format, samplesPerFrame: SAMPLES_PER_FRAME, frameSizes, chunks }), position);
  write(mp4Head(position - MP4_MEDIA_START), 0);
  return Math.round((frameSizes.length * SAMPLES_PER_FRAME * 1000) / format.sampleRate);
}
