/** The notation of the note tables. */

export interface Timbre {
  /** Amplitude of each harmonic, starting at the fundamental. */
  harmonics: readonly number[];
  /** Amplitude at evenly spaced times within the note. */
  envelope: readonly number[];
  gain: number;
  /** Frequency modulation. `depth` is a fraction of the pitch. */
  vibrato?: { rateHz: number; depth: number };
  /** Amplitude modulation. A `depth` of 1 separates the note into pulses. */
  tremolo?: { rateHz: number; depth: number };
  /** Random frequency deviation as a fraction of the pitch: 0.004 is a whistle, 0.3 a screech. */
  roughness: number;
}

export interface Note extends Timbre {
  durationMs: number;
  /** Fundamental frequency at evenly spaced times within the note. */
  pitchKhz: readonly number[];
  /** Silence after the note. */
  gapMs: number;
}

/** Note sequences by call id, which is also the name of the generated file. */
export type NoteTables = Record<string, readonly Note[]>;

const WHISTLE: Timbre = {
  harmonics: [1, 0.035, 0.01],
  envelope: [0.55, 1, 0.95, 0.5],
  gain: 1,
  roughness: 0.004,
};

export const QUIET: Partial<Timbre> = { gain: 0.4 };
export const CHIP: Partial<Timbre> = { envelope: [0.9, 1, 0.35], roughness: 0.04 };
export const BUZZ: Partial<Timbre> = {
  vibrato: { rateHz: 105, depth: 0.14 },
  tremolo: { rateHz: 105, depth: 0.7 },
  roughness: 0.03,
  gain: 0.65,
};
export const NASAL: Partial<Timbre> = {
  harmonics: [0.02, 0.05, 0.14, 0.4, 0.8, 1, 0.85, 0.55, 0.3, 0.12],
  roughness: 0.025,
};
export const CLICK: Partial<Timbre> = {
  harmonics: [0.6, 1, 0.7, 0.3],
  envelope: [1, 0.6, 0.25, 0.05],
  roughness: 0.22,
};

export function createNote(
  durationMs: number,
  pitchKhz: readonly number[],
  gapMs: number,
  timbre: Partial<Timbre> = {},
): Note {
  return { ...WHISTLE, ...timbre, durationMs, pitchKhz, gapMs };
}

export function createRest(durationMs: number): Note {
  return createNote(0, [0], durationMs);
}

export function repeatNotes(repeatCount: number, ...notes: Note[]): Note[] {
  return Array.from({ length: repeatCount }, () => notes).flat();
}

/** Repeats `notes` while pitch, gap and gain move linearly to the given final factors. */
export function rampNotes(
  repeatCount: number,
  { pitch = 1, gap = 1, gain = 1 }: { pitch?: number; gap?: number; gain?: number },
  ...notes: Note[]
): Note[] {
  return Array.from({ length: repeatCount }, (_, index) => {
    const scaleValue = (value: number, finalFactor: number): number =>
      value * (1 + ((finalFactor - 1) * index) / Math.max(repeatCount - 1, 1));
    return notes.map((note) => ({
      ...note,
      pitchKhz: note.pitchKhz.map((pitchKhz) => scaleValue(pitchKhz, pitch)),
      gapMs: scaleValue(note.gapMs, gap),
      gain: scaleValue(note.gain, gain),
    }));
  }).flat();
}
