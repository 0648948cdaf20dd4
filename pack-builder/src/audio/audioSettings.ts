/** These values key the media cache. Increment `revision` when a code change alters the output. */
export const AUDIO_SETTINGS = { revision: 3, bitrateKbps: 96, sampleRateHz: 44100 } as const;
