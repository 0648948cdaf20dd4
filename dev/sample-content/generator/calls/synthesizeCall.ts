/** Additive synthesis of a note sequence, with the reverberation and background of a forest. */
import type { Note } from './notes';
import { computeSmoothstep, interpolateSpline } from '../math/interpolation';
import { createRandomSource, type RandomSource } from '../math/random';

export const SAMPLE_RATE_HZ = 32_000;

const LEAD_IN_MS = 200;
const LEAD_OUT_MS = 550;
const MAX_FADE_MS = 7;
const PEAK_AMPLITUDE = 0.8;
const BACKGROUND_AMPLITUDE = 0.004;
const REVERB_GAIN = 0.24;
const REFLECTION_COUNT = 14;
const TWO_PI = 2 * Math.PI;

function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

/** Sums the partials with the Chebyshev recurrence, which needs one sine and one cosine. */
function sumHarmonics(harmonics: readonly number[], phase: number): number {
  const coefficient = 2 * Math.cos(phase);
  let previous = 0;
  let current = Math.sin(phase);
  let sum = 0;
  for (let index = 0; index < harmonics.length; index++) {
    sum += harmonics[index] * current;
    const next = coefficient * current - previous;
    previous = current;
    current = next;
  }
  return sum;
}

function renderNote(note: Note, random: RandomSource): Float32Array {
  const { envelope, pitchKhz, vibrato, tremolo, roughness } = note;
  // A harmonic above the Nyquist frequency would alias.
  const harmonics = note.harmonics.slice(0, SAMPLE_RATE_HZ / 2 / (1000 * Math.max(...pitchKhz)));
  const samples = new Float32Array(countSamples(note.durationMs));
  const fadeLength = countSamples(Math.min(MAX_FADE_MS, note.durationMs / 6));
  // Exact repetition sounds mechanical, so pitch and gain vary a little between notes.
  const baseStep = ((TWO_PI * 1000) / SAMPLE_RATE_HZ) * (0.993 + 0.014 * random());
  const gain = (note.gain * (0.85 + 0.15 * random())) / Math.hypot(...harmonics);
  let phase = 0;
  let jitter = 0;
  for (let index = 0; index < samples.length; index++) {
    const fraction = index / samples.length;
    const radiansPerHz = (TWO_PI * index) / SAMPLE_RATE_HZ;
    // Low-passed white noise with a standard deviation near 1.
    jitter = 0.95 * jitter + 1.08 * (random() - 0.5);
    const deviation = vibrato ? vibrato.depth * Math.sin(radiansPerHz * vibrato.rateHz) : 0;
    phase +=
      baseStep * interpolateSpline(pitchKhz, fraction) * (1 + deviation + roughness * jitter);
    if (phase > Math.PI) phase -= TWO_PI;
    const pulse = tremolo ? tremolo.depth * Math.cos((radiansPerHz * tremolo.rateHz) / 2) ** 2 : 0;
    const fade = computeSmoothstep(0, fadeLength, Math.min(index, samples.length - index));
    const amplitude = gain * fade * (1 - pulse) * interpolateSpline(envelope, fraction);
    samples[index] = amplitude * sumHarmonics(harmonics, phase);
  }
  return samples;
}

/** Convolves `input` with decaying velvet noise of unit energy that lasts `spreadMs`. */
function scatterReflections(
  input: Float32Array,
  spreadMs: number,
  random: RandomSource,
): Float32Array {
  const output = new Float32Array(input.length);
  const gains = Array.from({ length: REFLECTION_COUNT }, (_, index) =>
    Math.exp((-3.5 * index) / REFLECTION_COUNT),
  );
  const norm = Math.hypot(...gains);
  gains.forEach((gain, tapIndex) => {
    const delay = countSamples((spreadMs * (tapIndex + random())) / REFLECTION_COUNT);
    const signedGain = (random() < 0.5 ? -gain : gain) / norm;
    for (let index = delay; index < input.length; index++) {
      output[index] += signedGain * input[index - delay];
    }
  });
  return output;
}

/** Returns mono samples in [-1, 1] at `SAMPLE_RATE_HZ`. */
export function synthesizeCall(notes: readonly Note[], seedText: string): Float32Array {
  const random = createRandomSource(seedText);
  let cursor = countSamples(LEAD_IN_MS);
  let endIndex = cursor;
  const renderedNotes = notes.flatMap((note) => {
    const startIndex = cursor;
    const samples = renderNote(note, random);
    cursor += samples.length + countSamples(note.gapMs * (0.94 + 0.12 * random()));
    if (samples.length === 0) return [];
    endIndex = startIndex + samples.length;
    return [{ startIndex, samples }];
  });
  const mix = new Float32Array(endIndex + countSamples(LEAD_OUT_MS));
  for (const { startIndex, samples } of renderedNotes) mix.set(samples, startIndex);

  const reverb = scatterReflections(scatterReflections(mix, 90, random), 420, random);
  let peak = 0;
  for (let index = 0; index < mix.length; index++) {
    mix[index] += REVERB_GAIN * reverb[index];
    peak = Math.max(peak, Math.abs(mix[index]));
  }

  const fadeLength = countSamples(LEAD_IN_MS);
  let background = 0;
  for (let index = 0; index < mix.length; index++) {
    background = 0.9 * background + 0.3 * (random() - 0.5);
    const fade = computeSmoothstep(0, fadeLength, Math.min(index, mix.length - 1 - index));
    mix[index] = fade * ((mix[index] * PEAK_AMPLITUDE) / peak + BACKGROUND_AMPLITUDE * background);
  }
  return mix;
}
