import type { Call } from '@yamabiko/schema';

import { buildMediaPath } from '../media';
import type { ConvertedMedia } from '../media';
import { decodeRecording } from './decodeRecording';
import { encodeMp3 } from './encodeMp3';

export type CallFields = Pick<Call, 'localPath' | 'durationSec' | 'spectrogram'>;

/** Converts a recording into mono MP3. It blocks the calling thread while it encodes. */
export async function convertRecording(
  sourceBytes: Uint8Array,
): Promise<ConvertedMedia<CallFields>> {
  const audio = await decodeRecording(sourceBytes);
  const mp3 = await encodeMp3(audio);
  const localPath = buildMediaPath('calls', mp3, 'mp3');
  const durationSec = Math.ceil((audio.samples.length * 100) / audio.sampleRateHz) / 100;
  return { fields: { localPath, durationSec }, files: new Map([[localPath, mp3]]) };
}
