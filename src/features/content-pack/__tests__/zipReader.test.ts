import { createZipArchive } from '../../../../dev/pack-server';
import { flushPromises } from '../../../../test/fakes';
import { listArchiveEntries } from '../services/zipReader';

const LARGE_TEXT = JSON.stringify(Array.from({ length: 20_000 }, (_, index) => Math.sin(index)));

async function readOnlyEntry(archiveBytes, yieldIfNeeded) {
  const timeSlicer = { isSliceExhausted: () => true, yieldIfNeeded };
  const [entry] = await listArchiveEntries(archiveBytes, { timeSlicer, shouldVerifyCrc: true });
  return Buffer.from(await entry.readBytes()).toString();
}

describe.each(['compressed.json', 'stored.txt'])('the entry %s', (path) => {
  const createArchive = (text) => createZipArchive(new Map([[path, Buffer.from(text)]]));

  test('is intact when it yields after every chunk', async () => {
    const yieldIfNeeded = jest.fn(flushPromises);
    expect(await readOnlyEntry(await createArchive(LARGE_TEXT), yieldIfNeeded)).toBe(LARGE_TEXT);
    expect(yieldIfNeeded.mock.calls.length).toBeGreaterThan(10);
  });

  test('may be empty', async () => {
    expect(await readOnlyEntry(await createArchive(''), flushPromises)).toBe('');
  });

  test('stops when the install is cancelled', async () => {
    const rejectYield = () => Promise.reject(new Error('cancelled'));
    await expect(readOnlyEntry(await createArchive(LARGE_TEXT), rejectYield)).rejects.toThrow(
      'cancelled',
    );
  });

  test.each([45, 50, 60, 100, 30_000, 100_000])(
    'is rejected when it is overwritten at offset %i',
    async (offset) => {
      const archiveBytes = (await createArchive(LARGE_TEXT)).fill(0xff, offset, offset + 40);
      await expect(readOnlyEntry(archiveBytes, flushPromises)).rejects.toMatchObject({
        reason: 'corruptArchive',
      });
    },
  );
});
