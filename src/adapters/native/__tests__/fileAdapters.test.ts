/** These run the library's JavaScript on the in-memory native module that it provides for Jest. */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { excludeFromBackup } from '../../../../modules/backup-exclusion';
import { createExpoArchiveDownloader } from '../expoArchiveDownloader';
import { createExpoFileExporter } from '../expoFileExporter';
import { createExpoPackFileStore } from '../expoPackFileStore';

jest.mock('../../../../modules/backup-exclusion', () => ({ excludeFromBackup: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const encodeText = (text) => new TextEncoder().encode(text);

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

describe('pack file store', () => {
  const store = createExpoPackFileStore();

  test('writes and copies into missing directories, replacing existing files', async () => {
    await store.writeFile('v1/data/pack.json', encodeText('old'));
    await store.copyFile('v1/data/pack.json', 'v2/data/pack.json');
    await store.writeFile('v1/data/pack.json', encodeText('ウグイス'));
    await store.copyFile('v1/data/pack.json', 'v2/data/pack.json');
    expect(await store.readText('v2/data/pack.json')).toBe('ウグイス');
  });

  test('excludes the existing root directory from the iOS backup before the first write', async () => {
    const observations = [];
    excludeFromBackup.mockImplementation((uri) =>
      observations.push([
        new Directory(uri).name,
        new Directory(uri).exists,
        new File(uri, 'v1/a').exists,
      ]),
    );
    const newStore = createExpoPackFileStore();
    for (const path of ['v1/a', 'v1/b']) await newStore.writeFile(path, encodeText('x'));
    expect(observations).toEqual([['packs', true, false]]);
  });

  test('rejects for a missing source', async () => {
    await expect(store.readText('v1/missing')).rejects.toThrow();
    await expect(store.copyFile('v1/missing', 'v2/missing')).rejects.toThrow();
  });

  test('lists and deletes directories', async () => {
    expect(await store.listDirectories()).toEqual([]);
    for (const path of ['v1/a/b', 'v2/a', 'file']) await store.writeFile(path, encodeText('x'));
    await store.deleteDirectory('v1');
    await store.deleteDirectory('missing');
    expect(await store.listDirectories()).toEqual(['v2']);
    expect([await store.hasFile('v1/a/b'), await store.hasFile('v2/a')]).toEqual([false, true]);
  });

  test('resolves paths under the document directory', () => {
    expect(store.resolveUri('v1/calls/a.mp3')).toBe(`${Paths.document.uri}packs/v1/calls/a.mp3`);
  });
});

describe('archive downloader', () => {
  const request = {
    url: 'https://server.invalid/pack.zip',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
  const downloadDirectory = new Directory(Paths.cache, 'pack-downloads');

  test('returns the bytes, reports progress and leaves no file', async () => {
    const bytes = await createExpoArchiveDownloader().downloadArchive(request);
    expect(bytes.length).toBeGreaterThan(0);
    expect(request.onProgress).toHaveBeenLastCalledWith(bytes.length);
    expect(downloadDirectory.list()).toEqual([]);
  });

  test.each([
    ['Unable to download a file: response has status 404', 'status'],
    ['Unable to download a file: response has status: 503', 'status'],
    ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'storage'],
    ['java.net.SocketTimeoutException: timeout', 'timeout'],
    ['Unable to download a file: The request timed out.', 'timeout'],
    ['The network connection was lost.', 'network'],
  ])('classifies "%s" as %s and deletes the partial file', async (message, reason) => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
      file.write('partial');
      throw new Error(message);
    });
    await expect(createExpoArchiveDownloader().downloadArchive(request)).rejects.toMatchObject({
      reason,
    });
    expect(downloadDirectory.list()).toEqual([]);
  });

  test('classifies a failure to create the download directory as storage', async () => {
    jest.spyOn(Directory.prototype, 'create').mockImplementation(() => {
      throw new Error('空き領域が不足しています');
    });
    await expect(createExpoArchiveDownloader().downloadArchive(request)).rejects.toMatchObject({
      reason: 'storage',
    });
  });

  test('rejects when aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(
      createExpoArchiveDownloader().downloadArchive({ ...request, signal: controller.signal }),
    ).rejects.toMatchObject({ name: 'ArchiveDownloadError', reason: 'network' });
  });

  test('deletes the partial file of a terminated process', () => {
    const partialFile = new File(downloadDirectory, '7.zip');
    partialFile.create({ intermediates: true });
    createExpoArchiveDownloader();
    expect(partialFile.exists).toBe(false);
  });
});

test('the exporter shares the text unchanged and keeps only the latest file', async () => {
  const exporter = createExpoFileExporter();
  const text = '\uFEFF名前\r\nメジロ';
  await exporter.exportCsvFile({ fileName: 'first.csv', text });
  await exporter.exportCsvFile({ fileName: 'second.csv', text });

  const [[firstUri], [secondUri, options]] = shareAsync.mock.calls;
  expect(new File(firstUri).exists).toBe(false);
  expect([...(await new File(secondUri).bytes())]).toEqual([...encodeText(text)]);
  expect(options.mimeType).toBe('text/csv');
});
