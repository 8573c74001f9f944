/** The Bluetooth Heart Rate Measurement characteristic (0x2A37). */
export type HeartRatePacket = {
  bpm: number;
  /** Many straps, the Polar H10 among them, never report skin contact. */
  contact: 'detected' | 'lost' | 'unsupported';
  energyKj: number | null;
  /** Beat-to-beat intervals in 1/1024 s, as sent. */
  rrRaw: number[];
  /** The same, to the microsecond. */
  rrMs: number[];
};

const WIDE_BPM = 1;
const CONTACT_DETECTED = 2;
const CONTACT_SUPPORTED = 4;
const HAS_ENERGY = 8;
const HAS_RR = 16;

function contactOf(flags: number): HeartRatePacket['contact'] {
  if (!(flags & CONTACT_SUPPORTED)) return 'unsupported';
  return flags & CONTACT_DETECTED ? 'detected' : 'lost';
}

/** Null when the packet is shorter than its flags promise. Trailing bytes are ignored. */
export function decodeHeartRatePacket(bytes: Uint8Array): HeartRatePacket | null {
  const flags = bytes[0] ?? 0;
  const energyAt = flags & WIDE_BPM ? 3 : 2;
  const rrAt = flags & HAS_ENERGY ? energyAt + 2 : energyAt;
  if (bytes.length < (flags & HAS_RR ? rrAt + 2 : rrAt)) return null;

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const wordAt = (offset: number): number => view.getUint16(offset, true);
  const intervals = flags & HAS_RR ? Math.floor((bytes.length - rrAt) / 2) : 0;
  const rrRaw = Array.from({ length: intervals }, (_, index) => wordAt(rrAt + 2 * index));
  return {
    bpm: flags & WIDE_BPM ? wordAt(1) : view.getUint8(1),
    contact: contactOf(flags),
    energyKj: flags & HAS_ENERGY ? wordAt(energyAt) : null,
    rrRaw,
    rrMs: rrRaw.map((raw) => Math.round((raw * 1_000_000) / 1024) / 1000),
  };
}
