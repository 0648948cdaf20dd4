/** Fails or terminates an update and a deletion at each file and database operation in turn. */
import {
  expectWholePack,
  getStatus,
  neverSettle,
  NEW_FILES,
  OLD_FILES,
  prepareUpdate,
} from './packFixtures';

const OPERATION_NAMES = {
  packFileStore: [
    'writeFile',
    'copyFile',
    'readText',
    'hasFile',
    'listDirectories',
    'deleteDirectory',
    'getAvailableBytes',
  ],
  database: ['executeScript', 'runStatement', 'queryRows'],
};

/** Leaves what the operation leaves when it stops halfway. */
function applyPartialEffect({ files }, operationName, [path, destinationPath]) {
  if (operationName === 'writeFile') files.set(path, new Uint8Array(1));
  if (operationName === 'copyFile') files.set(destinationPath, new Uint8Array(1));
  if (operationName === 'deleteDirectory')
    files.delete([...files.keys()].findLast((filePath) => filePath.startsWith(`${path}/`)));
}

/** Returns the name of the interrupted operation, or undefined if `action` ran fewer operations. */
async function interruptOperation(device, operationIndex, mode, action) {
  let operationCount = 0;
  let interruptedName;
  let notifyTermination;
  const termination = new Promise((resolve) => (notifyTermination = resolve));
  for (const [adapterName, operationNames] of Object.entries(OPERATION_NAMES)) {
    for (const name of operationNames) {
      const runOperation = device[adapterName][name];
      device[adapterName][name] = (...parameters) => {
        if (operationCount++ !== operationIndex) return runOperation(...parameters);
        interruptedName = name;
        applyPartialEffect(device.packFileStore, name, parameters);
        if (mode === 'failure') return Promise.reject(new Error(`${name} failed`));
        notifyTermination();
        return neverSettle();
      };
    }
  }
  await Promise.race([action(), termination]);
  operationCount = Infinity;
  return interruptedName;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

describe.each(['failure', 'termination'])('a %s at each operation', (mode) => {
  test('of an update relaunches into a whole pack, and the retry completes', async () => {
    const interruptedNames = new Set();
    const launchedVersions = new Set();
    for (let operationIndex = 0; ; operationIndex++) {
      const update = await prepareUpdate();
      const { device } = update;
      const name = await interruptOperation(
        device,
        operationIndex,
        mode,
        update.contentPack.downloadPack,
      );
      if (!name) break;
      interruptedNames.add(name);
      const { installedPack, failureReason } = update.contentPack.store.getState();
      const expectedFiles = installedPack.version === 1 ? OLD_FILES : NEW_FILES;
      expectWholePack(device, update.contentPack, expectedFiles);
      expect(failureReason).toBe(
        mode === 'failure' && installedPack.version === 1 ? 'storage' : null,
      );

      const { contentPack } = await device.launchApp();
      expectWholePack(device, contentPack, expectedFiles);
      launchedVersions.add(contentPack.store.getState().installedPack.version);

      await contentPack.downloadPack();
      expectWholePack(device, contentPack, NEW_FILES);
      expect(device.packFileStore.files.size).toBe(NEW_FILES.size);
    }
    expect(interruptedNames).toEqual(new Set(Object.values(OPERATION_NAMES).flat()));
    expect(launchedVersions).toEqual(new Set([1, 2]));
  });

  test('of a deletion relaunches into the whole pack or no file', async () => {
    const launchedStatuses = new Set();
    for (let operationIndex = 0; ; operationIndex++) {
      const update = await prepareUpdate();
      const deletePack = () => update.contentPack.deletePack().catch(() => undefined);
      if (!(await interruptOperation(update.device, operationIndex, mode, deletePack))) break;

      const { contentPack } = await update.device.launchApp();
      launchedStatuses.add(getStatus(contentPack));
      if (getStatus(contentPack) === 'none') expect(update.device.packFileStore.files.size).toBe(0);
      else expectWholePack(update.device, contentPack, OLD_FILES);
    }
    expect(launchedStatuses).toEqual(new Set(['updateAvailable', 'none']));
  });
});
