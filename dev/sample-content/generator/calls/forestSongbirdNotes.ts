/** Note tables of the warbler, flycatchers, white-eye and wren. */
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

const SWELL: Partial<Timbre> = { envelope: [0.05, 0.3, 0.5, 0.6, 0.55], roughness: 0.002 };
const SCOLD: Partial<Timbre> = { ...CLICK, harmonics: [1], roughness: 0.13 };
const FLUTE: Partial<Timbre> = { harmonics: [1, 0.1, 0.03] };
const QUAVER: Partial<Timbre> = { ...FLUTE, vibrato: { rateHz: 34, depth: 0.025 } };

const WHITE_EYE_PHRASE = [
  createNote(110, [5.9, 6.3, 4.2], 45),
  createNote(70, [3.3, 4.9], 35),
  createNote(90, [5.6, 3.6, 3.1], 50),
  ...repeatNotes(2, createNote(55, [6.4, 4.1], 30), createNote(75, [3.2, 3.9, 3.3], 40)),
  createNote(160, [4.2, 5.8, 5.9, 4.6], 55),
  ...repeatNotes(3, createNote(40, [5.1, 3.2], 30)),
  createNote(120, [3.1, 4.4, 6.2], 40),
  createNote(90, [6.6, 5.2, 3.8], 45),
  createNote(140, [4.9, 3.4, 4.6, 3.2], 60),
];

export const FOREST_SONGBIRD_NOTES: NoteTables = {
  // A long swelling whistle, then "ho-ke-kyo". The second song is the low type, whose whistle is broken.
  'uguisu-song': [
    createNote(1250, [1.14, 1.18, 1.2, 1.21], 55, SWELL),
    createNote(120, [1.7, 2.15, 2.2, 2.1], 45, FLUTE),
    createNote(85, [2.9, 4.2, 3.7], 50, FLUTE),
    createNote(230, [3.6, 2.6, 2.2, 2.1, 2], 1700, FLUTE),
    createNote(620, [1, 1.05, 1.06], 50, SWELL),
    ...repeatNotes(3, createNote(85, [0.95, 0.86, 0.9], 45, { ...FLUTE, gain: 0.4 })),
    createNote(80, [2.6, 1.7, 1.5], 45, FLUTE),
    createNote(70, [2.3, 3.7, 2.9], 15, FLUTE),
    createNote(170, [2.7, 1.9, 1.75, 1.8], 0, FLUTE),
  ],
  // A rapid run that slows into repeated "ke-kyo" pairs.
  'uguisu-alarm': [
    ...rampNotes(16, { pitch: 0.95, gap: 2.2 }, createNote(48, [2.7, 3.4, 2.9], 20, FLUTE)),
    ...rampNotes(
      14,
      { pitch: 0.95, gap: 2.8 },
      createNote(80, [2.3, 3.2, 3.15, 3.05], 14, FLUTE),
      createNote(95, [3, 2.3, 2.2, 1.9], 55, { ...FLUTE, gain: 0.7 }),
    ),
  ],
  'kibitaki-song': [
    createNote(190, [3, 3.25, 3.5], 130, QUIET),
    ...repeatNotes(
      3,
      createNote(70, [3.6, 4.5, 4.3], 70, FLUTE),
      createNote(70, [2.5, 2.3], 30, FLUTE),
      createNote(75, [2.9, 2.5, 2.7], 30, FLUTE),
      createNote(150, [3.2, 3.9, 3.7], 85, QUAVER),
    ),
    createRest(1100),
    createNote(160, [3.5, 3.1, 3.4], 120, QUIET),
    ...repeatNotes(
      3,
      createNote(150, [2.3, 2.5, 3.5], 40, FLUTE),
      createNote(110, [4.8, 5.2, 4.4], 50, QUAVER),
      ...repeatNotes(2, createNote(50, [3.7, 2.7], 45, FLUTE)),
    ),
  ],
  'kibitaki-call': repeatNotes(
    2,
    ...repeatNotes(3, createNote(110, [3.5, 3.7, 3.2], 330)),
    ...repeatNotes(5, createNote(16, [1.9, 1.5], 28, CLICK)),
    createRest(750),
  ),
  // Falling whistles with a final double buzz.
  'oruri-song': [
    createNote(380, [4.2, 4.9, 4.8, 4.6], 70, FLUTE),
    createNote(290, [4.4, 3.9, 3.85], 65, QUAVER),
    createNote(290, [3.9, 3.4, 3.3], 65, QUAVER),
    createNote(260, [3.3, 2.9, 2.75], 130, FLUTE),
    ...repeatNotes(2, createNote(85, [4.8, 4.5], 65, BUZZ)),
    createRest(1300),
    createNote(150, [3.1, 4.6], 50, FLUTE),
    createNote(330, [5.1, 4.5, 4.4], 60, FLUTE),
    ...rampNotes(4, { pitch: 0.78 }, createNote(140, [4.2, 3.4, 3.7], 50, FLUTE)),
    createRest(80),
    ...repeatNotes(2, createNote(85, [4.8, 4.5], 65, BUZZ)),
  ],
  'oruri-call': repeatNotes(
    3,
    createNote(170, [4.5, 4.6, 4.3], 260, QUIET),
    ...repeatNotes(3, createNote(26, [1.8, 1.4], 140, CLICK)),
    createRest(620),
  ),
  'mejiro-song': [
    ...rampNotes(2, { pitch: 0.93 }, ...WHITE_EYE_PHRASE),
    ...repeatNotes(4, createNote(60, [6.2, 4.4, 3.6], 35)),
    createRest(500),
    ...[...WHITE_EYE_PHRASE].reverse(),
  ],
  'mejiro-call': repeatNotes(
    2,
    createNote(260, [5.6, 6.3, 5.9, 5.2, 4.7], 620, { roughness: 0.012 }),
    createNote(210, [5.7, 6.2, 5.5, 4.9], 480, { roughness: 0.012 }),
    ...repeatNotes(6, createNote(32, [5.6, 4.3], 30, CHIP)),
    createRest(550),
  ),
  // Whistles alternate with trills of different rates, without a pause.
  'misosazai-song': [
    ...repeatNotes(2, createNote(45, [5.3, 6.4], 70, QUIET)),
    createNote(70, [7, 7.8, 6.6], 40, QUIET),
    ...repeatNotes(2, createNote(25, [5.8, 4], 50, QUIET)),
    createNote(190, [5.2, 6.3, 6.3, 6.1], 90),
    ...repeatNotes(2, createNote(90, [5, 4.4, 4.6], 35), createNote(35, [6, 4], 50)),
    createNote(130, [7.4, 8, 7.7, 7.3], 70),
    createNote(80, [5.8, 5.2, 4], 60),
    createNote(90, [4.2, 3.8, 3.7], 40),
    createNote(70, [6, 7, 5.8], 25),
    ...repeatNotes(26, createNote(17, [7, 5.6, 4.2], 10, { gain: 0.7 })),
    createNote(50, [3.8, 5.6, 7.4], 15),
    createNote(130, [7.8, 8.4, 8.2, 7.4], 60),
    createNote(100, [4.5, 4, 3.4], 90),
    createNote(80, [7.4, 7.1, 6], 20),
    ...repeatNotes(
      8,
      createNote(55, [6.1, 5.9, 4.3], 12),
      createNote(45, [3.7, 4, 3.7], 30, { gain: 0.7 }),
    ),
    createNote(90, [8, 8.5, 8.2], 150),
    createNote(120, [4.4, 3.7, 3.6], 90),
    createNote(110, [3.6, 4.7, 4.4], 100),
    createNote(130, [8, 7.6, 5.4], 50),
    ...repeatNotes(14, createNote(28, [4.2, 6.6, 5], 18)),
  ],
  'misosazai-call': repeatNotes(
    2,
    ...repeatNotes(2, createNote(28, [6.2, 4.8], 190, SCOLD)),
    createRest(380),
    createNote(28, [6.2, 4.8], 520, SCOLD),
    ...repeatNotes(9, createNote(20, [6.2, 4.8], 42, SCOLD)),
    createRest(650),
  ),
};
