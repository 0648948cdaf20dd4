/** Draws a spectrogram as light on a dark background, which serves both colour schemes. */
import sharp from 'sharp';

import { computeSpectrogram } from './computeSpectrogram';
import type { MonoAudio } from './decodeRecording';

interface SpectrogramImage {
  webp: Uint8Array;
  maxFrequencyHz: number;
}

const HEIGHT_PX = 256;
const PX_PER_SEC = 128;
const MIN_WIDTH_PX = 1024;
/** The largest texture that every phone's GPU accepts. */
const MAX_WIDTH_PX = 4096;

const DYNAMIC_RANGE_DB = 40;
/** Full brightness is this quantile of the columns' peaks, so one click does not dim the call. */
const REFERENCE_QUANTILE = 0.99;
const MIN_REFERENCE_POWER = 1e-4;

/** RGB at equal steps from silence to full brightness. */
const COLOR_STOPS = [
  [5, 26, 31],
  [12, 92, 90],
  [26, 188, 156],
  [180, 238, 140],
  [255, 252, 215],
];
const CHANNEL_COUNT = 3;

function findReferencePower(powerRows: Float32Array[]): number {
  const columnPeaks = powerRows[0]
    .map((_, columnIndex) => powerRows.reduce((peak, row) => Math.max(peak, row[columnIndex]), 0))
    .sort();
  const quantilePower = columnPeaks[Math.floor(columnPeaks.length * REFERENCE_QUANTILE)];
  return Math.max(quantilePower, MIN_REFERENCE_POWER);
}

function colorizeRows(powerRows: Float32Array[]): Uint8Array {
  const referencePower = findReferencePower(powerRows);
  const pixels = new Uint8Array(powerRows.length * powerRows[0].length * CHANNEL_COUNT);
  let offset = 0;
  for (const row of powerRows.toReversed()) {
    for (const power of row) {
      const level = 1 + (10 * Math.log10(power / referencePower)) / DYNAMIC_RANGE_DB;
      const position = Math.min(Math.max(level, 0), 1) * (COLOR_STOPS.length - 1);
      const lowerStop = COLOR_STOPS[Math.floor(position)];
      const upperStop = COLOR_STOPS[Math.ceil(position)];
      for (let channel = 0; channel < CHANNEL_COUNT; channel += 1, offset += 1) {
        pixels[offset] =
          lowerStop[channel] + (upperStop[channel] - lowerStop[channel]) * (position % 1);
      }
    }
  }
  return pixels;
}

export async function renderSpectrogram(levelledAudio: MonoAudio): Promise<SpectrogramImage> {
  const durationSec = levelledAudio.samples.length / levelledAudio.sampleRateHz;
  const width = Math.min(
    Math.max(Math.round(durationSec * PX_PER_SEC), MIN_WIDTH_PX),
    MAX_WIDTH_PX,
  );
  const { powerRows, maxFrequencyHz } = computeSpectrogram(levelledAudio, width);
  const webp = await sharp(colorizeRows(powerRows), {
    raw: { width, height: powerRows.length, channels: CHANNEL_COUNT },
  })
    .resize(width, HEIGHT_PX, { fit: 'fill' })
    .webp({ quality: 70 })
    .toBuffer();
  return { webp, maxFrequencyHz };
}
