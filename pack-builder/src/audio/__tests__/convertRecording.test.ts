import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createOggEncoder } from 'wasm-media-encoders';

import { generateWav } from '../../../../dev/pack-server';
import { encodeWav } from '../../../../dev/sample-content/generator/calls/encodeWav';
import { computeSpectrogram } from '../computeSpectrogram';
import { convertRecording } from '../convertRecording';
import { decodeRecording } from '../decodeRecording';
import { encodeMp3 } from '../encodeMp3';
import { renderSpectrogram } from '../renderSpectrogram';

/** One note in the second quarter of the recording, over `getBackground`. */
function synthesizeNote({
  frequencyHz = 3000,
  amplitude = 0.3,
  durationSec = 2,
  sampleRateHz = 44100,
  getBackground = (_timeSec) => 0,
} = {}) {
  const samples = Float32Array.from({ length: durationSec * sampleRateHz }, (_, index) => {
    const timeSec = index / sampleRateHz;
    const progress = (timeSec / durationSec) * 4 - 1;
    const envelope = progress > 0 && progress < 1 ? Math.sin(Math.PI * progress) : 0;
    const note = amplitude * envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec);
    return Math.max(-1, Math.min(1, note + getBackground(timeSec)));
  });
  return { samples, sampleRateHz };
}

const encodeAsWav = ({ samples, sampleRateHz }) => encodeWav(samples, sampleRateHz);

async function encodeAsStereoOgg({ samples, sampleRateHz }) {
  const encoder = await createOggEncoder();
  encoder.configure({ channels: 2, sampleRate: sampleRateHz });
  const frames = encoder.encode([new Float32Array(samples.length), samples]).slice();
  return new Uint8Array(Buffer.concat([frames, encoder.finalize()]));
}

/** Each fixture is the default note of `synthesizeNote` at 22,050 Hz, encoded with FFmpeg. */
async function readFixture(fileName) {
  return new Uint8Array(await readFile(new URL(`fixtures/${fileName}`, import.meta.url)));
}

/** Converts a note of 2 s, and measures the MP3 at the middle of the note. */
async function measureConversion(noteOptions, encodeSource = encodeAsWav) {
  const { fields, files } = await convertRecording(await encodeSource(synthesizeNote(noteOptions)));
  const { samples, sampleRateHz } = await decodeRecording(files.get(fields.localPath));
  const note = samples.subarray(0.725 * sampleRateHz, 0.825 * sampleRateHz);
  return {
    fields,
    files,
    peak: samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
    levelDb: 10 * Math.log10(note.reduce((sum, sample) => sum + sample ** 2, 0) / note.length),
    frequencyHz: 10 * note.filter((sample, index) => sample >= 0 && note[index - 1] < 0).length,
  };
}

test.each([
  ['WAV', encodeAsWav],
  ['MP3', encodeMp3],
  ['stereo Ogg', encodeAsStereoOgg],
  ['M4A', () => readFixture('note.m4a')],
  ['FLAC', () => readFixture('note.flac')],
])('%s becomes an MP3 and a spectrogram, with the measured duration', async (_name, encode) => {
  const { fields, files, levelDb } = await measureConversion({}, encode);
  expect([...files.keys()]).toEqual([fields.localPath, fields.spectrogram.localPath]);
  expect(fields.localPath).toMatch(/^calls\/\w+\.mp3$/);
  expect(Math.abs(fields.durationSec - 2)).toBeLessThan(0.06);
  expect(Math.abs(levelDb + 18)).toBeLessThan(1.5);
});

test.each([
  ['a faint call', { amplitude: 0.005 }],
  ['a clipped call', { amplitude: 3 }],
  ['a DC offset', { amplitude: 0.05, getBackground: () => 0.4 }],
  ['rumble', { amplitude: 0.05, getBackground: (timeSec) => 0.3 * Math.sin(80 * timeSec) }],
  ['a full-scale click', { amplitude: 0.03, getBackground: (timeSec) => Number(timeSec === 1.5) }],
])('levels a recording with %s to -18 dBFS without clipping', async (_name, noteOptions) => {
  const { levelDb, peak } = await measureConversion(noteOptions);
  expect(Math.abs(levelDb + 18)).toBeLessThan(1.5);
  expect(peak).toBeLessThan(0.95);
});

test.each([32000, 44100, 48000, 96000, 192000])(
  'keeps the level and pitch of a 12 kHz call sampled at %i Hz',
  async (sampleRateHz) => {
    const { levelDb, frequencyHz } = await measureConversion({ frequencyHz: 12000, sampleRateHz });
    expect(Math.abs(levelDb + 18)).toBeLessThan(1.5);
    expect(Math.abs(frequencyHz - 12000)).toBeLessThan(50);
  },
);

describe('the spectrogram', () => {
  test('keeps a note that is much shorter than a column', () => {
    const samples = new Float32Array(8 * 44100);
    samples.set(synthesizeNote({ durationSec: 0.04 }).samples, 3 * 44100);
    const { powerRows } = computeSpectrogram({ samples, sampleRateHz: 44100 }, 8);
    expect(Math.max(...powerRows.map((row) => row[3]))).toBeGreaterThan(1e-5);
  });

  test.each([
    { frequencyHz: 350, durationSec: 1.4, expectedAxisHz: 2000 },
    { frequencyHz: 2500, durationSec: 85, sampleRateHz: 8000, expectedAxisHz: 4000 },
    { frequencyHz: 3500, durationSec: 2, sampleRateHz: 8000, expectedAxisHz: 6000 },
    { frequencyHz: 8000, durationSec: 2, expectedAxisHz: 12000 },
    { frequencyHz: 12000, durationSec: 2, expectedAxisHz: 16000 },
  ])(
    'draws $frequencyHz Hz in $durationSec s at its time and frequency, and omits a steady hum',
    async ({ expectedAxisHz, ...noteOptions }) => {
      const getBackground = (timeSec) => 0.03 * Math.sin(2 * Math.PI * 1200 * timeSec);
      const image = await renderSpectrogram(synthesizeNote({ ...noteOptions, getBackground }));
      const { data, info } = await sharp(image.webp)
        .greyscale()
        .raw()
        .toBuffer({ resolveWithObject: true });
      const maxBrightness = data.reduce((maximum, value) => Math.max(maximum, value));
      const peakIndex = data.indexOf(maxBrightness);
      const heightFraction = 1 - Math.floor(peakIndex / info.width) / info.height;
      const secondHalf = data.filter((_, index) => index % info.width > 0.55 * info.width);

      expect(image.maxFrequencyHz).toBe(expectedAxisHz);
      expect(info.width).toBeLessThanOrEqual(4096);
      expect(maxBrightness).toBeGreaterThan(230);
      expect((peakIndex % info.width) / info.width).toBeCloseTo(0.375, 1);
      expect(Math.abs(heightFraction - noteOptions.frequencyHz / expectedAxisHz)).toBeLessThan(
        0.02,
      );
      expect(secondHalf.every((value) => value < 40)).toBe(true);
    },
  );
});

test.each([1, 44100])('%i silent samples stay silent', async (sampleCount) => {
  const { fields, files } = await convertRecording(encodeWav(new Float32Array(sampleCount), 44100));
  const { samples } = await decodeRecording(files.get(fields.localPath));
  expect(fields.durationSec).toBeGreaterThan(0);
  expect(samples.every((sample) => sample === 0)).toBe(true);
});

test.each([
  ['an empty file', new Uint8Array(), 'a decodable MP3'],
  ['text', Buffer.from('not a recording'), 'a decodable MP3'],
  ['a WAV without samples', generateWav('song', 0), 'a decodable MP3'],
  ['a recording over the limit', generateWav('song', 601), 'a recording of at most 10 minutes'],
])('rejects %s', async (_name, sourceBytes, expectation) => {
  await expect(convertRecording(sourceBytes)).rejects.toThrow(`expected ${expectation}`);
});
