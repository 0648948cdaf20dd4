import type { Call } from '@yamabiko/schema';

import { buildMediaPath, type ConvertedMedia } from '../media';
import { InvalidFileError } from '../problems';
import { decodeRecording } from './decodeRecording';
import { encodeMp3 } from './encodeMp3';
import { levelLoudness } from './levelLoudness';
import { renderSpectrogram } from './renderSpectrogram';

export type CallFields = Pick<Call, 'localPath' | 'durationSec' | 'spectrogram'>;

const MAX_DURATION_MIN = 10;

/** Converts a recording into mono MP3 and a spectrogram. It blocks the calling thread. */
export async function convertRecording(
  sourceBytes: Uint8Array,
): Promise<ConvertedMedia<CallFields>> {
  const sourceAudio = await decodeRecording(sourceBytes);
  const durationSec =
    Math.ceil((sourceAudio.samples.length * 100) / sourceAudio.sampleRateHz) / 100;
  if (durationSec > MAX_DURATION_MIN * 60) {
    throw new InvalidFileError(`a recording of at most ${MAX_DURATION_MIN} minutes`);
  }

  const audio = levelLoudness(sourceAudio);
  const [{ webp, maxFrequencyHz }, mp3] = await Promise.all([
    renderSpectrogram(audio),
    encodeMp3(audio),
  ]);
  const localPath = buildMediaPath('calls', mp3, 'mp3');
  const spectrogram = { localPath: buildMediaPath('calls', webp, 'webp'), maxFrequencyHz };
  return {
    fields: { localPath, durationSec, spectrogram },
    files: new Map([
      [localPath, mp3],
      [spectrogram.localPath, webp],
    ]),
  };
}
