/** Small images and sounds that a seed string determines. */
import { crc32, deflateSync } from 'node:zlib';

import { encodeWav } from '../sample-content/generator/calls/encodeWav';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_BIT_DEPTH = 8;
const PNG_COLOR_TYPE_RGB = 2;

const SAMPLE_RATE_HZ = 8000;
const CHIRP_PEAK_AMPLITUDE = 0.244;

function encodePngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length, 0);
  chunk.write(type, 4);
  data.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Returns a vertical gradient in a muted colour. */
export function generatePng(seed: string, widthPx: number, heightPx: number): Uint8Array {
  const baseColor = [0, 8, 16].map((shift) => 48 + ((crc32(seed) >>> shift) & 0x7f));
  const scanlines = Array.from({ length: heightPx }, (_, rowIndex) => {
    const color = baseColor.map((channel) => channel + 80 * (1 - rowIndex / heightPx));
    // Byte 0 is the filter type, which stays 0 (none).
    return Buffer.alloc(1 + widthPx * 3).fill(Buffer.from(color), 1);
  });
  const header = Buffer.alloc(13);
  header.writeUInt32BE(widthPx, 0);
  header.writeUInt32BE(heightPx, 4);
  header.set([PNG_BIT_DEPTH, PNG_COLOR_TYPE_RGB], 8);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodePngChunk('IHDR', header),
    encodePngChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodePngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Returns one second of samples that rise in pitch. */
function synthesizeChirp(startFrequencyHz: number): Float32Array {
  const { PI, sin } = Math;
  return new Float32Array(SAMPLE_RATE_HZ).map((_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const phase = 2 * PI * (startFrequencyHz + 400 * timeSec) * timeSec;
    return CHIRP_PEAK_AMPLITUDE * sin(PI * timeSec) ** 2 * sin(phase);
  });
}

/** Returns a WAV file with one chirp a second. */
export function generateWav(seed: string, durationSec: number): Uint8Array {
  const chirp = synthesizeChirp(1000 + (crc32(seed) % 1500));
  const samples = new Float32Array(Math.round(durationSec * SAMPLE_RATE_HZ)).map(
    (_, index) => chirp[index % SAMPLE_RATE_HZ],
  );
  return encodeWav(samples, SAMPLE_RATE_HZ);
}
