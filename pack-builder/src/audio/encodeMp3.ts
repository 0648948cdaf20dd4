import { createMp3Encoder } from 'wasm-media-encoders';

import { AUDIO_SETTINGS } from './audioSettings';
import type { MonoAudio } from './decodeRecording';

/** Uses a constant bit rate, from which players compute duration and seek offsets exactly. */
export async function encodeMp3({ samples, sampleRateHz }: MonoAudio): Promise<Uint8Array> {
  const encoder = await createMp3Encoder();
  encoder.configure({
    channels: 1,
    sampleRate: sampleRateHz,
    outputSampleRate: AUDIO_SETTINGS.sampleRateHz,
    bitrate: AUDIO_SETTINGS.bitrateKbps,
  });
  // The encoder reuses its output buffer, so the frames are copied before `finalize`.
  const frames = encoder.encode([samples]).slice();
  return Buffer.concat([frames, encoder.finalize()]);
}
