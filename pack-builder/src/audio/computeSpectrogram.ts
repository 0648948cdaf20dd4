/** Measures a recording's power over time and frequency, without its steady background noise. */
import FFT from 'fft.js';

import type { MonoAudio } from './decodeRecording';

interface Spectrogram {
  /** One row for each frequency bin from 0 Hz upwards, with one value for each column. */
  powerRows: Float32Array[];
  maxFrequencyHz: number;
}

/** Each divides into three or four steps of a round number of kHz. */
const AXIS_MAXIMA_HZ = [2000, 4000, 6000, 8000, 12000, 16000];
/** The axis covers `AXIS_HEADROOM` times the frequency below which this fraction of the energy lies. */
const AXIS_ENERGY_FRACTION = 0.95;
const AXIS_HEADROOM = 1.25;
const AXIS_PROBE_COLUMN_COUNT = 1024;

/** The window lasts this many periods of the top frequency: long for hoots, short for trills. */
const WINDOW_PERIOD_COUNT = 96;
/** The longest step between frames, as a fraction of the window. */
const MAX_HOP_FRACTION = 0.66;
/** The background of a frequency is its power at this quantile of time, times `NOISE_MARGIN`. */
const NOISE_QUANTILE = 0.25;
const NOISE_MARGIN = 16;
/** A sound that lasts the whole recording is not background if it is as loud as a levelled call. */
const MAX_NOISE_POWER = 10 ** (-24 / 10);
/** Below this frequency, where wind dominates, power fades by 6 dB an octave. */
const WIND_CUTOFF_HZ = 500;

function computePowerRows(
  { samples, sampleRateHz }: MonoAudio,
  maxFrequencyHz: number,
  columnCount: number,
): Float32Array[] {
  const windowSize = Math.ceil((WINDOW_PERIOD_COUNT * sampleRateHz) / maxFrequencyHz);
  // A Hann window, scaled so that a full-scale sine has a power of 1.
  const weights = Float32Array.from(
    { length: windowSize },
    (_, index) => (4 / windowSize) * Math.sin((Math.PI * (index + 0.5)) / windowSize) ** 2,
  );
  const fft = new FFT(2 ** Math.ceil(Math.log2(windowSize * 1.5)));
  const frame = new Float64Array(fft.size);
  const spectrum = new Float64Array(2 * fft.size);
  const rowCount = Math.round((maxFrequencyHz / sampleRateHz) * fft.size);
  const rows = Array.from({ length: rowCount }, () => new Float32Array(columnCount));
  const binCount = Math.min(rowCount, fft.size / 2);
  // The frames overlap however long a column lasts, so a brief note cannot fall between two.
  const framesPerColumn = Math.ceil(samples.length / columnCount / (MAX_HOP_FRACTION * windowSize));
  const frameCount = framesPerColumn * columnCount;

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    const columnIndex = Math.floor(frameIndex / framesPerColumn);
    const centerIndex = ((frameIndex + 0.5) / frameCount) * samples.length;
    const startIndex = Math.max(
      0,
      Math.min(Math.round(centerIndex - windowSize / 2), samples.length - windowSize),
    );
    for (let index = 0; index < windowSize; index += 1) {
      frame[index] = (samples[startIndex + index] ?? 0) * weights[index];
    }
    fft.realTransform(spectrum, frame);
    for (let binIndex = 0; binIndex < binCount; binIndex += 1) {
      const power = spectrum[2 * binIndex] ** 2 + spectrum[2 * binIndex + 1] ** 2;
      rows[binIndex][columnIndex] += power / framesPerColumn;
    }
  }
  return rows.map((row, binIndex) => suppressNoise(row, (binIndex * sampleRateHz) / fft.size));
}

function suppressNoise(row: Float32Array, frequencyHz: number): Float32Array {
  const quantilePower = row.toSorted()[Math.floor(row.length * NOISE_QUANTILE)];
  const noisePower = Math.min(quantilePower * NOISE_MARGIN, MAX_NOISE_POWER);
  const weight = Math.min(1, frequencyHz / WIND_CUTOFF_HZ) ** 2;
  return row.map((power) => Math.max(0, power - noisePower) * weight);
}

function selectMaxFrequency(audio: MonoAudio): number {
  const fullRangeHz = Math.max(...AXIS_MAXIMA_HZ);
  let totalEnergy = 0;
  const cumulativeEnergies = computePowerRows(audio, fullRangeHz, AXIS_PROBE_COLUMN_COUNT).map(
    (row) => (totalEnergy = row.reduce((sum, power) => sum + power, totalEnergy)),
  );
  const topIndex = cumulativeEnergies.findIndex((sum) => sum >= totalEnergy * AXIS_ENERGY_FRACTION);
  const requiredHz = (topIndex / cumulativeEnergies.length) * fullRangeHz * AXIS_HEADROOM;
  return AXIS_MAXIMA_HZ.find((maximumHz) => maximumHz >= requiredHz) ?? fullRangeHz;
}

export function computeSpectrogram(levelledAudio: MonoAudio, columnCount: number): Spectrogram {
  const maxFrequencyHz = selectMaxFrequency(levelledAudio);
  return {
    powerRows: computePowerRows(levelledAudio, maxFrequencyHz, columnCount),
    maxFrequencyHz,
  };
}
