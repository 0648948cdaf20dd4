import type { BeaconAdvertisement } from '../../beaconScanner';

/** Apple's company id (little-endian), the iBeacon type and the payload length. */
const FRAME_PREFIX = '\x4c\x00\x02\x15';
const FRAME_LENGTH = 25;
const UUID_OFFSET = 4;
const MAJOR_OFFSET = 20;
const MINOR_OFFSET = 22;

function readUint16(frame: string, offset: number): number {
  return (frame.charCodeAt(offset) << 8) | frame.charCodeAt(offset + 1);
}

function readUuid(frame: string): string {
  let digits = '';
  for (let offset = UUID_OFFSET; offset < MAJOR_OFFSET; offset += 2) {
    digits += readUint16(frame, offset).toString(16).padStart(4, '0');
  }
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/**
 * Parses base64 manufacturer data that includes the company id. Returns null for any frame other
 * than an iBeacon. Trailing bytes, such as a vendor's battery level, are ignored.
 */
export function parseIBeaconFrame(
  manufacturerData: string | null,
): Omit<BeaconAdvertisement, 'rssi'> | null {
  const frame = atob(manufacturerData ?? '');
  if (frame.length < FRAME_LENGTH || !frame.startsWith(FRAME_PREFIX)) return null;
  return {
    uuid: readUuid(frame),
    major: readUint16(frame, MAJOR_OFFSET),
    minor: readUint16(frame, MINOR_OFFSET),
  };
}
