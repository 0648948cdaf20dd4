/** Small images and sounds that a seed string determines. */
import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_BIT_DEPTH = 8;
const PNG_COLOR_TYPE_RGB = 2;

const WAV_HEADER_SIZE_BYTES = 44;
const SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;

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

/** Returns one second of 16-bit samples that rise in pitch. */
function synthesizeChirp(startFrequencyHz: number): Buffer {
  const { PI, sin } = Math;
  const samples = Buffer.alloc(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE);
  for (let index = 0; index < SAMPLE_RATE_HZ; index += 1) {
    const timeSec = index / SAMPLE_RATE_HZ;
    const amplitude = 8000 * sin(PI * timeSec) ** 2;
    const phase = 2 * PI * (startFrequencyHz + 400 * timeSec) * timeSec;
    samples.writeInt16LE(amplitude * sin(phase), index * BYTES_PER_SAMPLE);
  }
  return samples;
}

/** Returns mono 16-bit PCM with one chirp a second. */
export function generateWav(seed: string, durationSec: number): Uint8Array {
  const dataSizeBytes = Math.round(durationSec * SAMPLE_RATE_HZ) * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_SIZE_BYTES + dataSizeBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSizeBytes, 40);
  return wav.fill(synthesizeChirp(1000 + (crc32(seed) % 1500)), WAV_HEADER_SIZE_BYTES);
}
