import decodeAudio from 'audio-decode';

import { InvalidFileError } from '../problems';

export interface MonoAudio {
  samples: Float32Array;
  sampleRateHz: number;
}

const EXPECTATION = 'a decodable MP3, WAV, M4A, FLAC or Ogg recording';

/** Detects the format from `sourceBytes`, and averages the channels. */
export async function decodeRecording(sourceBytes: Uint8Array): Promise<MonoAudio> {
  const { channelData, sampleRate } = await decodeAudio(sourceBytes).catch((cause: unknown) => {
    throw new InvalidFileError(EXPECTATION, { cause });
  });
  if (!channelData[0]?.length) throw new InvalidFileError(EXPECTATION);

  const samples = new Float32Array(channelData[0].length);
  for (const channel of channelData) {
    for (let index = 0; index < samples.length; index += 1) {
      samples[index] += channel[index] / channelData.length;
    }
  }
  return { samples, sampleRateHz: sampleRate };
}
