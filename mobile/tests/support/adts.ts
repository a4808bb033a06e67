export const ADTS_FRAME_MS = (1024 * 1000) / 44_100;

/** One ADTS frame of mono AAC-LC at 44.1 kHz around these bytes. */
export function adtsFrame(audio: Uint8Array) {
  const length = 7 + audio.length;
  const header = [0xff, 0xf1, 0x50, 0x40 | (length >> 11), (length >> 3) & 0xff, (length << 5) | 0x1f, 0xfc];
  return Buffer.concat([Uint8Array.from(header), audio]);
}

/** A frame with one channel and no frequency bands, which decoders play as silence. */
const SILENT_FRAME = adtsFrame(Uint8Array.of(0x00, 0xc8, 0x00, 0x07));

export const silentAdts = (durationMs: number) =>
  Buffer.alloc(Math.round(durationMs / ADTS_FRAME_MS) * SILENT_FRAME.length, SILENT_FRAME);
