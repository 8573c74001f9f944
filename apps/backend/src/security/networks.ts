import ipaddr from 'ipaddr.js';

/** What a per-address limit counts. One IPv6 subscriber holds a whole /64. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join('.');
}
