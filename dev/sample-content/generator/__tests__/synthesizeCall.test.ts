import { describe, expect, it } from 'vitest';

import { encodeWav } from '../calls/encodeWav';
import { NOTE_TABLES } from '../calls/generateCalls';
import { createNote, createRest, rampNotes } from '../calls/notes';
import { SAMPLE_RATE_HZ, synthesizeCall } from '../calls/synthesizeCall';

function measureFrequencyKhz(samples, startSec, endSec) {
  const frame = samples.subarray(startSec * SAMPLE_RATE_HZ, endSec * SAMPLE_RATE_HZ);
  const cycleCount = frame.filter((sample, index) => sample >= 0 && frame[index - 1] < 0).length;
  return cycleCount / (endSec - startSec) / 1000;
}

describe('synthesizeCall', () => {
  it('follows the pitch contour', () => {
    const samples = synthesizeCall([createNote(1000, [2, 2, 2, 4, 4, 4], 0)], 'seed');
    expect(measureFrequencyKhz(samples, 0.22, 0.38)).toBeCloseTo(2, 1);
    expect(measureFrequencyKhz(samples, 1.02, 1.12)).toBeCloseTo(4, 1);
  });

  it('depends only on the notes and the seed', () => {
    const notes = [createNote(50, [3], 0)];
    expect(synthesizeCall(notes, 'first')).toEqual(synthesizeCall(notes, 'first'));
    expect(synthesizeCall(notes, 'first')).not.toEqual(synthesizeCall(notes, 'second'));
  });

  it('omits the silence after the last note', () => {
    const expectedLength = synthesizeCall([createNote(50, [3], 0)], 'seed').length;
    expect(synthesizeCall([createNote(50, [3], 900), createRest(900)], 'seed')).toHaveLength(
      expectedLength,
    );
  });

  it.each(Object.keys(NOTE_TABLES))('renders %s as 3 to 9 s without clipping', (callId) => {
    const samples = synthesizeCall(NOTE_TABLES[callId], callId);
    expect(samples.length / SAMPLE_RATE_HZ).toBeGreaterThan(3);
    expect(samples.length / SAMPLE_RATE_HZ).toBeLessThan(9);
    expect(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)).toBeCloseTo(
      0.8,
      1,
    );
  });
});

describe('rampNotes', () => {
  it('scales pitch and gap linearly up to the final factors', () => {
    const notes = rampNotes(3, { pitch: 0.5, gap: 2 }, createNote(50, [4], 10));
    expect(notes.map(({ pitchKhz, gapMs }) => [pitchKhz[0], gapMs])).toEqual([
      [4, 10],
      [3, 15],
      [2, 20],
    ]);
  });
});

describe('encodeWav', () => {
  it('writes the sample rate and 16-bit samples', () => {
    const file = encodeWav(Float32Array.of(0, 1, -1), 8000);
    expect(file.readUInt32LE(24)).toBe(8000);
    expect([44, 46, 48].map((offset) => file.readInt16LE(offset))).toEqual([0, 32767, -32767]);
  });
});
