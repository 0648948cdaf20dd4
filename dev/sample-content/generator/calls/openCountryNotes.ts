/** Note tables of the birds of grassland and forest edges. */
import {
  BUZZ,
  CHIP,
  CLICK,
  createNote,
  createRest,
  type NoteTables,
  QUIET,
  rampNotes,
  repeatNotes,
  type Timbre,
} from './notes';

const HOOT: Partial<Timbre> = { harmonics: [1, 0.07, 0.025], envelope: [0.4, 1, 0.8, 0.25] };
const CROW: Partial<Timbre> = {
  harmonics: [0.55, 1, 0.75, 0.4, 0.22, 0.1],
  tremolo: { rateHz: 140, depth: 0.55 },
  roughness: 0.07,
};
const WINGBEAT: Partial<Timbre> = {
  harmonics: [1, 0.8, 0.6, 0.45, 0.3, 0.2],
  roughness: 0.7,
  gain: 0.45,
};
const SQUEAK: Partial<Timbre> = { harmonics: [0.4, 1, 0.6, 0.25], roughness: 0.035 };

export const OPEN_COUNTRY_NOTES: NoteTables = {
  'kakko-song': repeatNotes(
    4,
    createNote(150, [0.6, 0.74, 0.75, 0.66], 200, HOOT),
    createNote(250, [0.56, 0.58, 0.57, 0.55], 950, HOOT),
  ),
  // The female's bubbling call.
  'kakko-call': repeatNotes(
    2,
    ...rampNotes(
      17,
      { pitch: 0.82, gap: 1.4, gain: 0.6 },
      createNote(42, [1.6, 2.3, 1.9], 30, { harmonics: [1, 0.25, 0.08] }),
    ),
    createRest(1300),
  ),
  'hibari-song': rampNotes(
    2,
    { pitch: 1.05 },
    createNote(130, [4.8, 5, 4.9], 30, BUZZ),
    ...repeatNotes(12, createNote(18, [4.2, 3], 11, { gain: 0.6 })),
    createNote(170, [3, 4.8, 4.9, 4.1], 20),
    createNote(110, [3.2, 2.7, 3.5], 45),
    createNote(180, [4.7, 3.2, 2.8, 2.6], 35),
    ...repeatNotes(5, createNote(45, [5.6, 3.8], 8), createNote(40, [3.2, 2.5], 22)),
    createNote(330, [4.2, 3.7, 3.8, 3.3, 3.4], 50, { vibrato: { rateHz: 45, depth: 0.04 } }),
    ...repeatNotes(2, createNote(55, [6.2, 4.2], 20), createNote(110, [2.6, 3.6, 3.3], 40)),
    ...repeatNotes(7, createNote(24, [3, 4.8], 16)),
    createNote(200, [2.8, 3.7, 4.9], 25),
    ...repeatNotes(5, createNote(26, [3.4, 4.9], 14)),
    createNote(210, [3.5, 4.2, 3.7, 2.8], 40),
  ),
  'hibari-call': repeatNotes(
    3,
    createNote(150, [3, 3.8, 3.5], 25, { vibrato: { rateHz: 55, depth: 0.14 } }),
    createNote(85, [3.7, 2.8], 520, { vibrato: { rateHz: 55, depth: 0.1 } }),
    createNote(130, [3.1, 3.9, 3], 720, { vibrato: { rateHz: 60, depth: 0.13 }, gain: 0.7 }),
  ),
  // Two crows, then the whirr of the wings.
  'kiji-crow': repeatNotes(
    2,
    createNote(210, [0.8, 1.1, 1.08, 0.92], 110, CROW),
    createNote(320, [0.85, 1.16, 1.1, 1.02, 0.8], 170, CROW),
    ...rampNotes(16, { gap: 0.6, gain: 0.3 }, createNote(28, [0.13, 0.09], 18, WINGBEAT)),
    createRest(1600),
  ),
  'kiji-alarm': repeatNotes(
    2,
    ...rampNotes(
      6,
      { pitch: 0.88, gap: 1.5, gain: 0.5 },
      createNote(55, [0.75, 0.95, 0.8], 35, CROW),
      createNote(85, [0.9, 1.15, 0.85], 95, CROW),
    ),
    createRest(850),
  ),
  // Thin whistles, then dry clicks.
  'jobitaki-call': repeatNotes(
    2,
    ...repeatNotes(4, createNote(105, [5.1, 5.3, 5.25], 360)),
    ...repeatNotes(2, createNote(20, [1.7, 1.4], 140, CLICK)),
    createRest(450),
  ),
  'jobitaki-song': rampNotes(
    2,
    { pitch: 1.04 },
    createNote(190, [4.9, 5.2, 5.1], 80),
    ...repeatNotes(2, createNote(75, [3.6, 5, 4.2], 45)),
    createNote(130, [5.8, 4.2, 3.4], 50),
    createNote(140, [4.4, 4.1], 45, BUZZ),
    ...repeatNotes(3, createNote(50, [6, 3.9], 40)),
    createNote(150, [3.1, 4.3, 3.6], 45),
    createNote(170, [4, 5.6, 4.8], 1300),
  ),
  'tsugumi-call': [2, 2, 3].flatMap((noteCount) => [
    ...repeatNotes(noteCount, createNote(95, [1.4, 2.05, 2, 1.6], 85, SQUEAK)),
    createRest(1150),
  ]),
  'tsugumi-alarm': [5, 3, 7].flatMap((noteCount) => [
    ...rampNotes(
      noteCount,
      { pitch: 0.92 },
      createNote(50, [1.9, 2.4, 1.7], 65, { ...SQUEAK, roughness: 0.07 }),
    ),
    createRest(950),
  ]),
  'miyamahojiro-call': [1, 2, 1, 3, 1].flatMap((noteCount) => [
    ...repeatNotes(noteCount, createNote(30, [8.4, 7.2, 6.8], 150, CHIP)),
    createRest(620),
  ]),
  'miyamahojiro-song': rampNotes(
    2,
    { pitch: 0.96 },
    createNote(55, [7, 5.6], 90, QUIET),
    createNote(110, [4, 5.9, 5.3], 40),
    ...repeatNotes(3, createNote(50, [6.4, 4.1], 30)),
    createNote(130, [3.4, 4.7, 3.6], 35),
    createNote(100, [5.5, 5.2], 35, BUZZ),
    ...repeatNotes(2, createNote(70, [3.5, 6.1], 25), createNote(60, [5, 3.3], 35)),
    ...repeatNotes(6, createNote(24, [6.6, 4.8], 18)),
    createNote(150, [4.2, 5.7, 3.8], 1250),
  ),
};
