/** Brings every recording to one loudness, so that switching clips needs no change of volume. */
import type { MonoAudio } from './decodeRecording';

const TARGET_RMS = 10 ** (-18 / 20);
/** Leaves headroom for the overshoot of MP3 encoding. */
const PEAK_CEILING = 10 ** (-3 / 20);
const MAX_GAIN = 10 ** (40 / 20);

/** Removes DC offset and handling rumble. The lowest bird calls are above 150 Hz. */
const OUTPUT_CUTOFF_HZ = 90;
/** Wind is mostly below this frequency, and a phone's speaker reproduces little of it. */
const MEASUREMENT_CUTOFF_HZ = 250;
const BLOCK_DURATION_SEC = 0.1;
/** The loudness is that of the block at this quantile, so neither pauses nor a click affect it. */
const LOUDNESS_QUANTILE = 0.95;
/** Bounds the limiting of a call that is too brief to reach `LOUDNESS_QUANTILE`. */
const MAX_BLOCK_RMS = 10 ** (-9 / 20);

const LIMITER_ATTACK_SEC = 0.005;
const LIMITER_RELEASE_SEC = 0.08;

/** A second-order Butterworth filter. */
function applyHighPass({ samples, sampleRateHz }: MonoAudio, cutoffHz: number): Float32Array {
  const warpedCutoff = Math.tan((Math.PI * cutoffHz) / sampleRateHz);
  const inputGain = 1 / (1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2);
  const firstFeedback = 2 * (warpedCutoff ** 2 - 1) * inputGain;
  const secondFeedback = (1 - Math.SQRT2 * warpedCutoff + warpedCutoff ** 2) * inputGain;
  const filtered = new Float32Array(samples.length);
  let firstState = 0;
  let secondState = 0;
  for (let index = 0; index < samples.length; index += 1) {
    // Relative to the first sample, a DC offset does not start the output with a click.
    const input = (samples[index] - samples[0]) * inputGain;
    const output = input + firstState;
    firstState = secondState - 2 * input - firstFeedback * output;
    secondState = input - secondFeedback * output;
    filtered[index] = output;
  }
  return filtered;
}

function computeGain(audio: MonoAudio): number {
  const samples = applyHighPass(audio, MEASUREMENT_CUTOFF_HZ);
  const blockSize = Math.round(BLOCK_DURATION_SEC * audio.sampleRateHz);
  const blockPowers = new Float64Array(Math.ceil(samples.length / blockSize));
  for (let index = 0; index < samples.length; index += 1) {
    blockPowers[Math.floor(index / blockSize)] += samples[index] ** 2 / blockSize;
  }
  blockPowers.sort();
  const getRms = (quantile: number): number =>
    Math.sqrt(blockPowers[Math.floor(quantile * (blockPowers.length - 1))]);
  return Math.min(TARGET_RMS / getRms(LOUDNESS_QUANTILE), MAX_BLOCK_RMS / getRms(1), MAX_GAIN);
}

/** Applies `gain`, and lowers it smoothly around each sample that would exceed `PEAK_CEILING`. */
function applyLimitedGain({ samples, sampleRateHz }: MonoAudio, gain: number): Float32Array {
  const gains = samples.map((sample) => Math.min(gain, PEAK_CEILING / Math.abs(sample)));
  const attackStep = gain / (LIMITER_ATTACK_SEC * sampleRateHz);
  const releaseStep = gain / (LIMITER_RELEASE_SEC * sampleRateHz);
  for (let index = gains.length - 2; index >= 0; index -= 1) {
    gains[index] = Math.min(gains[index], gains[index + 1] + attackStep);
  }
  for (let index = 1; index < gains.length; index += 1) {
    gains[index] = Math.min(gains[index], gains[index - 1] + releaseStep);
  }
  return samples.map((sample, index) => sample * gains[index]);
}

export function levelLoudness(audio: MonoAudio): MonoAudio {
  const filteredAudio = { ...audio, samples: applyHighPass(audio, OUTPUT_CUTOFF_HZ) };
  return { ...audio, samples: applyLimitedGain(filteredAudio, computeGain(filteredAudio)) };
}
