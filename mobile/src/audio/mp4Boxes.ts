// The boxes of an MP4 with one AAC track (ISO/IEC 14496-12 and 14496-14). Media libraries keep several
// objects per frame, which a phone cannot afford for the 620,000 frames of a four-hour recording.

export interface AacFormat {
  objectType: number;
  rateIndex: number;
  sampleRate: number;
  channels: number;
}

/** A run of frames that lie side by side in the file. */
export interface Mp4Chunk {
  position: number;
  frameCount: number;
}

interface AacTrack {
  format: AacFormat;
  samplesPerFrame: number;
  frameSizes: number[];
  chunks: Mp4Chunk[];
}

const BOX_HEADER_BYTES = 8;
const NO_FLAGS = 0;
const TRACK_ID = 1;
/** 1 in 16.16 fixed point. */
const ONE = 0x1_0000;
const FULL_VOLUME = 0x0100_0000;
const IDENTITY_MATRIX = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x4000_0000];
const UNDETERMINED_LANGUAGE = 0x55c4_0000;

const ascii = (text: string): Uint8Array => new TextEncoder().encode(text);

function words(values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(4 * values.length));
  values.forEach((value, index) => view.setUint32(4 * index, value));
  return new Uint8Array(view.buffer);
}

function concat(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let position = 0;
  for (const part of parts) {
    bytes.set(part, position);
    position += part.length;
  }
  return bytes;
}

const boxHeader = (type: string, contentBytes: number): Uint8Array =>
  concat([words([BOX_HEADER_BYTES + contentBytes]), ascii(type)]);

function box(type: string, ...parts: Uint8Array[]): Uint8Array {
  const content = concat(parts);
  return concat([boxHeader(type, content.length), content]);
}

const table = (type: string, rows: number[][]): Uint8Array =>
  box(type, words([NO_FLAGS, rows.length]), words(rows.flat()));

const descriptor = (tag: number, content: number[]): number[] => [tag, content.length, ...content];

function sampleEntry({ objectType, rateIndex, sampleRate, channels }: AacFormat): Uint8Array {
  const audioConfig = (objectType << 11) | (rateIndex << 7) | (channels << 3);
  const [mpeg4Audio, audioStream, unknownBufferAndBitRates] = [0x40, 0x15, new Uint8Array(11)];
  const decoder = descriptor(4, [
    mpeg4Audio,
    audioStream,
    ...unknownBufferAndBitRates,
    ...descriptor(5, [audioConfig >> 8, audioConfig & 0xff]),
  ]);
  const stream = descriptor(3, [0, 0, 0, ...decoder, ...descriptor(6, [2])]);
  const [dataReference, bitsPerSample] = [1, 16];
  return box(
    'mp4a',
    words([0, dataReference, 0, 0, channels * ONE + bitsPerSample, 0, sampleRate * ONE]),
    box('esds', words([NO_FLAGS]), Uint8Array.from(stream)),
  );
}

function sampleTable({ format, samplesPerFrame, frameSizes, chunks }: AacTrack): Uint8Array {
  const frameCounts = chunks.map(({ frameCount }, index) => [index + 1, frameCount, 1]);
  const positions = chunks.map(({ position }) => [position]);
  return box(
    'stbl',
    box('stsd', words([NO_FLAGS, 1]), sampleEntry(format)),
    table('stts', [[frameSizes.length, samplesPerFrame]]),
    table('stsc', frameCounts),
    box('stsz', words([NO_FLAGS, 0, frameSizes.length]), words(frameSizes)),
    table('stco', positions),
  );
}

/** What comes before the audio. */
export const mp4Head = (mediaBytes: number): Uint8Array =>
  concat([box('ftyp', ascii('M4A '), words([0]), ascii('M4A mp42isom')), boxHeader('mdat', mediaBytes)]);

export const MP4_MEDIA_START = mp4Head(0).length;

/** What comes after the audio: the index by which players seek. */
export function mp4Index(track: AacTrack): Uint8Array {
  const duration = track.frameSizes.length * track.samplesPerFrame;
  const timing = [NO_FLAGS, 0, 0, track.format.sampleRate, duration];
  const placement = [FULL_VOLUME, ...IDENTITY_MATRIX];
  const [enabledInMovie, inThisFile] = [3, 1];
  const media = box(
    'mdia',
    box('mdhd', words([...timing, UNDETERMINED_LANGUAGE])),
    box('hdlr', words([NO_FLAGS, 0]), ascii('soun'), words([0, 0, 0]), ascii('Sound\0')),
    box(
      'minf',
      box('smhd', words([NO_FLAGS, 0])),
      box('dinf', box('dref', words([NO_FLAGS, 1]), box('url ', words([inThisFile])))),
      sampleTable(track),
    ),
  );
  return box(
    'moov',
    box(
      'mvhd',
      words([...timing, ONE, FULL_VOLUME, 0, 0, ...IDENTITY_MATRIX, 0, 0, 0, 0, 0, 0, TRACK_ID + 1]),
    ),
    box(
      'trak',
      box('tkhd', words([enabledInMovie, 0, 0, TRACK_ID, 0, duration, 0, 0, 0, ...placement, 0, 0])),
      media,
    ),
  );
}
