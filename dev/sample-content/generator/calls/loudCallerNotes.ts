/** Note tables of the kingfishers, jay and bulbul. */
import {
  createNote,
  createRest,
  type NoteTables,
  rampNotes,
  repeatNotes,
  type Timbre,
} from './notes';

const SCREECH: Partial<Timbre> = {
  harmonics: [0.45, 0.7, 1, 0.6, 0.45, 0.35, 0.2],
  tremolo: { rateHz: 95, depth: 0.5 },
  roughness: 0.2,
};
const MEW: Partial<Timbre> = { harmonics: [1, 0.5, 0.2, 0.06], roughness: 0.018 };
// The second harmonic is the strongest one.
const SHRIEK: Partial<Timbre> = {
  harmonics: [0.1, 1, 0.16, 0.04],
  vibrato: { rateHz: 27, depth: 0.018 },
  roughness: 0.028,
};

export const LOUD_CALLER_NOTES: NoteTables = {
  // A trill that falls in pitch and fades.
  'akashobin-song': repeatNotes(
    2,
    createNote(110, [1.7, 2.3, 2.15], 25, { harmonics: [1, 0.1, 0.03] }),
    ...rampNotes(
      16,
      { pitch: 0.68, gap: 0.7, gain: 0.2 },
      createNote(66, [1.95, 2.25, 1.9], 18, { harmonics: [1, 0.1, 0.03] }),
    ),
    createRest(1600),
  ),
  'akashobin-call': [2, 4, 3].flatMap((noteCount) => [
    ...repeatNotes(noteCount, createNote(85, [2.1, 2.7, 1.8], 95, MEW)),
    createRest(950),
  ]),
  'kawasemi-call': [
    ...repeatNotes(2, createNote(200, [6, 5.4, 5.1, 4.95], 1200, { roughness: 0.014 })),
    createNote(190, [6, 5.4, 5.1, 5], 110, { roughness: 0.014 }),
    createNote(110, [5.9, 5.3, 5.1], 0, { roughness: 0.014 }),
  ],
  'kawasemi-flight': repeatNotes(
    2,
    createNote(230, [6.3, 6, 5.6, 5.4], 90, { roughness: 0.014 }),
    ...rampNotes(
      7,
      { pitch: 0.95, gain: 0.45 },
      createNote(70, [6.5, 5.9, 5.5], 85, { roughness: 0.014 }),
    ),
    createRest(1100),
  ),
  'kakesu-call': [
    createNote(440, [0.8, 0.95, 0.93, 0.82], 1500, SCREECH),
    ...repeatNotes(
      2,
      createNote(390, [0.82, 0.96, 0.94, 0.85], 110, SCREECH),
      createNote(290, [0.85, 0.95, 0.8], 900, SCREECH),
    ),
  ],
  // An imitation of a buzzard.
  'kakesu-mimicry': repeatNotes(3, createNote(680, [1.8, 2.5, 2.4, 2.15, 1.9, 1.65], 950, MEW)),
  'hiyodori-call': repeatNotes(
    2,
    createNote(1200, [1.8, 2.6, 2.65, 2, 2.45, 2.5, 1.9, 2.6, 2.7, 2.55, 1.7], 240, SHRIEK),
    createNote(880, [1.8, 2.55, 2.6, 1.95, 2.55, 2.6, 1.7], 800, SHRIEK),
  ),
  'hiyodori-chatter': repeatNotes(
    2,
    ...repeatNotes(3, createNote(110, [1.7, 2.4, 2.1], 110, SHRIEK)),
    ...repeatNotes(
      2,
      createNote(190, [1.8, 2.6, 2.5], 20, SHRIEK),
      createNote(110, [1.9, 1.5, 1.4], 100, SHRIEK),
    ),
    createRest(950),
  ),
};
