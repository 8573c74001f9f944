import fc from 'fast-check';

import { decodeHeartRatePacket } from '../heartRatePacket';

const decode = (...bytes: number[]) => decodeHeartRatePacket(Uint8Array.from(bytes));
const word = fc.integer({ min: 0, max: 0xffff });
const littleEndian = (value: number) => [value & 0xff, value >> 8];

describe('a heart-rate packet', () => {
  it('gives an unsigned rate, and intervals in milliseconds', () => {
    expect(decode(0x10, 181, 0x53, 0x01)).toEqual({
      bpm: 181,
      contact: 'unsupported',
      energyKj: null,
      rrRaw: [339],
      rrMs: [331.055],
    });
  });

  it.each([
    [0b000, 'unsupported'],
    [0b010, 'unsupported'],
    [0b100, 'lost'],
    [0b110, 'detected'],
  ])('with flags %d has contact %s', (flags, contact) => {
    expect(decode(flags, 142)?.contact).toBe(contact);
  });

  it.each([[[]], [[0x06]], [[0x01, 90]], [[0x08, 90, 1]], [[0x10, 90]], [[0x19, 90, 0, 1, 0, 7]]])(
    'is null when cut short: %j',
    (bytes) => expect(decode(...bytes)).toBeNull(),
  );

  it('is read from its own part of a shared buffer', () => {
    const shared = Uint8Array.from([0xff, 0xff, 0x01, 150, 0, 0xff]);
    expect(decodeHeartRatePacket(shared.subarray(2, 5))?.bpm).toBe(150);
  });

  it('returns whatever a strap encoded', () => {
    const fields = fc.tuple(word, fc.option(word), fc.array(word, { maxLength: 9 }));
    fc.assert(
      fc.property(fields, ([bpm, energyKj, rrRaw]) => {
        const flags = (bpm > 255 ? 1 : 0) | (energyKj === null ? 0 : 8) | (rrRaw.length ? 16 : 0);
        const rest = [...(energyKj === null ? [] : [energyKj]), ...rrRaw].flatMap(littleEndian);
        const packet = decode(flags, ...(bpm > 255 ? littleEndian(bpm) : [bpm]), ...rest);
        expect(packet).toMatchObject({ bpm, energyKj, rrRaw });
      }),
      { seed: 37 },
    );
  });

  it('never throws, whatever the bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 24 }), (bytes) => void decodeHeartRatePacket(bytes)),
      { seed: 37, numRuns: 2000 },
    );
  });
});
