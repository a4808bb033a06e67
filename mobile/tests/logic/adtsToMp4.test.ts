import fc from 'fast-check';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import { expect, test } from 'vitest';
import { adtsToMp4 } from '../../src/audio/adtsToMp4';
import { ADTS_FRAME_MS, adtsFrame, silentAdts } from '../support/adts';

function* inBlocks(bytes, blockBytes) {
  for (let start = 0; start < bytes.length; start += blockBytes)
    yield bytes.subarray(start, start + blockBytes);
}

async function join(files, blockBytes = 1024 * 1024) {
  const writes = [];
  const blocks = files.map((file) => inBlocks(file, blockBytes));
  const durationMs = await adtsToMp4(blocks, (bytes, position) => writes.push({ bytes, position }));
  const mp4 = Buffer.alloc(Math.max(0, ...writes.map(({ bytes, position }) => position + bytes.length)));
  for (const { bytes, position } of writes) mp4.set(bytes, position);
  return { durationMs, mp4 };
}

const trackOf = (mp4) => new Input({ source: new BufferSource(mp4), formats: [MP4] }).getPrimaryAudioTrack();

test('another MP4 reader finds every whole frame, in order, however the parts were cut', async () => {
  const frames = fc.array(fc.uint8Array({ minLength: 1, maxLength: 400, size: 'max' }), { minLength: 1 });
  const part = fc.record({ frames, cutShortBytes: fc.nat(50) });
  await fc.assert(
    fc.asyncProperty(
      fc.array(part, { minLength: 1, maxLength: 3 }),
      fc.integer({ min: 5, max: 3000 }),
      async (parts, blockBytes) => {
        const files = parts.map(({ frames, cutShortBytes }) =>
          Buffer.concat([
            ...frames.map(adtsFrame),
            adtsFrame(new Uint8Array(100)).subarray(0, cutShortBytes),
          ]),
        );
        const expected = parts.flatMap(({ frames }) => frames);
        const { durationMs, mp4 } = await join(files, blockBytes);

        const found = [];
        for await (const packet of new EncodedPacketSink(await trackOf(mp4)).packets())
          found.push([...packet.data]);
        expect(found).toEqual(expected.map((frame) => [...frame]));
        expect(durationMs).toBe(Math.round(expected.length * ADTS_FRAME_MS));
      },
    ),
    { seed: 5, numRuns: 40 },
  );
});

test('a four-hour recording states its format and length, and can be entered anywhere', async () => {
  const twoHours = silentAdts(2 * 3_600_000);
  const track = await trackOf((await join([twoHours, twoHours])).mp4);

  expect(await track.getDecoderConfig()).toMatchObject({
    codec: 'mp4a.40.2',
    sampleRate: 44_100,
    numberOfChannels: 1,
  });
  expect(await track.computeDuration()).toBeCloseTo(4 * 3600, 1);
  const packet = await new EncodedPacketSink(track).getPacket(3 * 3600);
  expect(packet.timestamp).toBeCloseTo(3 * 3600, 1);
  expect([...packet.data]).toEqual([0x00, 0xc8, 0x00, 0x07]);
});

test('zeros that a power cut left in a part are passed over', async () => {
  const { durationMs } = await join([
    Buffer.concat([silentAdts(1000), Buffer.alloc(4096), silentAdts(1000)]),
  ]);
  expect(durationMs).toBeCloseTo(2000, -2);
});

test('parts with no whole frame give no file', async () => {
  expect(await join([Buffer.alloc(0), silentAdts(1000).subarray(0, 9)])).toEqual({
    durationMs: 0,
    mp4: Buffer.alloc(0),
  });
});
