import { expect, test } from 'vitest';

import { generateWav } from '../../../../dev/pack-server';
import { convertRecording } from '../convertRecording';
import { decodeRecording } from '../decodeRecording';

test('a WAV becomes an audible MP3 of the same duration', async () => {
  const { fields, files } = await convertRecording(generateWav('song', 2));
  const { samples, sampleRateHz } = await decodeRecording(files.get(fields.localPath));

  expect(fields).toMatchObject({ localPath: expect.stringMatching(/\.mp3$/), durationSec: 2 });
  expect(Math.abs(samples.length / sampleRateHz - 2)).toBeLessThan(0.1);
  expect(samples.some((sample) => sample > 0.2)).toBe(true);
});

test.each([
  ['an empty file', new Uint8Array()],
  ['text', Buffer.from('not a recording')],
  ['a WAV without samples', generateWav('song', 0)],
])('rejects %s', async (_name, sourceBytes) => {
  await expect(convertRecording(sourceBytes)).rejects.toThrow('expected a decodable MP3');
});
