/** Note tables of the tits, and of the nuthatch and woodpecker that flock with them. */
import {
  CHIP,
  createNote,
  createRest,
  NASAL,
  type NoteTables,
  QUIET,
  rampNotes,
  repeatNotes,
  type Timbre,
} from './notes';

const CREAK: Partial<Timbre> = {
  harmonics: [0.25, 1, 0.4, 0.12],
  tremolo: { rateHz: 82, depth: 1 },
  roughness: 0.05,
};
const KNOCK: Partial<Timbre> = {
  harmonics: [1, 0.55, 0.3, 0.12],
  envelope: [1, 0.45, 0.15, 0.03],
  roughness: 0.16,
};

export const MIXED_FLOCK_NOTES: NoteTables = {
  'shijukara-song': [
    ...repeatNotes(
      5,
      ...repeatNotes(2, createNote(42, [6.9, 7.6, 7], 32, { gain: 0.6 })),
      createRest(35),
      createNote(150, [4.3, 5.6, 4.9, 4.3, 4.1], 85),
    ),
    createRest(1100),
    ...repeatNotes(
      5,
      createNote(70, [7.2, 7.7, 7.3], 90, { gain: 0.55 }),
      createNote(70, [5.6, 6.5, 5.5], 10),
      createNote(110, [5.6, 4.6, 4.3], 90),
    ),
  ],
  'shijukara-call': repeatNotes(
    3,
    createNote(75, [6.4, 7.2, 6.6], 45),
    createNote(55, [6.9, 5.8], 60),
    ...repeatNotes(5, createNote(70, [0.68, 0.76, 0.69], 42, { ...NASAL, roughness: 0.055 })),
    createRest(800),
  ),
  // Slower and lower than the song of the Japanese Tit.
  'yamagara-song': repeatNotes(
    2,
    ...repeatNotes(
      3,
      ...repeatNotes(2, createNote(85, [5.4, 6.3, 5.7], 65, { gain: 0.6, roughness: 0.015 })),
      createNote(310, [3.8, 4.25, 4.25, 4.15], 120, { harmonics: [1, 0.12] }),
    ),
    createRest(950),
  ),
  'yamagara-call': repeatNotes(
    2,
    ...repeatNotes(3, createNote(60, [6.9, 7.5, 6.5], 65, QUIET)),
    ...repeatNotes(3, createNote(220, [0.66, 0.74, 0.73, 0.68], 85, NASAL)),
    createRest(1100),
  ),
  'enaga-trill': repeatNotes(
    2,
    ...rampNotes(5, { pitch: 0.74, gain: 0.35 }, createNote(24, [9, 7.4, 5.8], 15, CHIP)),
    createRest(520),
    ...rampNotes(6, { pitch: 0.72, gain: 0.4 }, createNote(24, [8.6, 7.2, 5.6], 15, CHIP)),
    createRest(620),
    createNote(30, [8, 6.8], 600, { ...CHIP, gain: 0.4 }),
  ),
  'enaga-call': repeatNotes(
    3,
    ...rampNotes(4, { pitch: 0.96 }, createNote(105, [7.6, 8.1, 7.9, 7.5], 60)),
    createRest(260),
    ...repeatNotes(2, createNote(18, [6, 4], 110, CHIP)),
    createRest(480),
  ),
  'gojukara-song': [
    ...repeatNotes(8, createNote(135, [2.6, 3.3, 3.6, 3.7], 75, { harmonics: [1, 0.1, 0.02] })),
    createRest(1200),
    ...repeatNotes(20, createNote(48, [2.8, 3.5, 3.3], 30, { harmonics: [1, 0.1, 0.02] })),
  ],
  'gojukara-call': [3, 2, 3, 4, 3].flatMap((noteCount) => [
    ...repeatNotes(
      noteCount,
      createNote(48, [2.1, 3.3, 2.7, 2.3], 62, { ...CHIP, harmonics: [1, 0.35, 0.05] }),
    ),
    createRest(600),
  ]),
  'kogera-call': [
    ...repeatNotes(2, createNote(520, [1.9, 2.2, 2.2, 2.1, 1.9], 850, CREAK)),
    ...rampNotes(
      9,
      { pitch: 0.93, gain: 0.6 },
      createNote(45, [2.2, 2.7, 2.3], 60, { ...CHIP, harmonics: [0.3, 1, 0.25] }),
    ),
  ],
  'kogera-drumming': [9, 7, 10, 8].flatMap((strikeCount) => [
    ...rampNotes(strikeCount, { gap: 0.85, gain: 0.5 }, createNote(18, [1.05, 0.9], 22, KNOCK)),
    createRest(950),
  ]),
};
