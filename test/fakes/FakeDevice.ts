/** A phone whose storage, clock and settings outlive the app's process. */
import { createHash, randomUUID } from 'node:crypto';

import { type AppAdapters, type HttpClient, HttpTransportError } from '@/adapters';
import { createAppServices } from '@/createAppServices';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeBackgroundTaskScheduler } from './FakeBackgroundTaskScheduler';
import { FakeBeaconScanner } from './FakeBeaconScanner';
import { FakeClock, flushPromises } from './FakeClock';
import { FAKE_COMPONENTS } from './fakeComponents';
import { FakeFileExporter } from './FakeFileExporter';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import { FakePackFileStore } from './FakePackFileStore';
import { FakePackServer } from './FakePackServer';
import { FakePermissionProvider } from './FakePermissionProvider';
import { FakeSurveyServer } from './FakeSurveyServer';
import { InMemoryDatabase } from './InMemoryDatabase';

/** After termination a call has no effect and never settles, so the old process makes no progress. */
function bindToProcess<Adapter extends object>(
  adapter: Adapter,
  appProcess: { isTerminated: boolean },
) {
  const boundMethods = Object.keys(adapter).map((name) => [
    name,
    (...callArguments: unknown[]) =>
      appProcess.isTerminated
        ? new Promise(() => undefined)
        : Reflect.get(adapter as object, name)(...callArguments),
  ]);
  return Object.fromEntries(boundMethods) as Adapter;
}

export class FakeDevice {
  languageCode = 'en';
  readonly clock = new FakeClock();
  readonly appLifecycle = new FakeAppLifecycle();
  readonly networkMonitor = new FakeNetworkMonitor();
  readonly audioPlayer = new FakeAudioPlayer();
  readonly backgroundTaskScheduler = new FakeBackgroundTaskScheduler();
  readonly beaconScanner = new FakeBeaconScanner();
  readonly database = new InMemoryDatabase();
  readonly fileExporter = new FakeFileExporter();
  readonly keyValueStore = new FakeKeyValueStore();
  readonly locationProvider = new FakeLocationProvider(this.clock, this.appLifecycle);
  readonly notificationScheduler = new FakeNotificationScheduler();
  readonly packFileStore = new FakePackFileStore();
  readonly packServer = new FakePackServer(this.networkMonitor);
  readonly permissionProvider = new FakePermissionProvider(this.appLifecycle);
  readonly surveyServer = new FakeSurveyServer(this.clock);
  readonly httpClient: HttpClient = {
    sendRequest: async (request) => {
      if (!(await this.networkMonitor.isOnline()))
        throw new HttpTransportError('network', request.url);
      return request.url.endsWith('/survey')
        ? this.surveyServer.handleRequest(request)
        : this.packServer.handleManifestRequest();
    },
  };
  private appProcess = { isTerminated: true };

  /** Terminates any running process, and returns the adapters of a new one. */
  async createProcessAdapters() {
    await this.terminateProcess();
    this.appProcess = { isTerminated: false };
    return this.createAdapters();
  }

  /** Terminates any running process, and creates services that have not been initialized. */
  async startProcess() {
    return createAppServices(await this.createProcessAdapters());
  }

  async launchApp() {
    const services = await this.startProcess();
    await services.initialize();
    await flushPromises();
    return services;
  }

  /** Launches the app, finishes onboarding and installs the published pack. */
  async completeSetup() {
    const services = await this.launchApp();
    await services.preferences.updatePreferences({ hasCompletedOnboarding: true });
    await services.contentPack.downloadPack();
    await flushPromises();
    return services;
  }

  async terminateProcess() {
    this.appProcess.isTerminated = true;
    await Promise.all(Object.values(this).map((fake) => fake.terminateProcess?.()));
  }

  private createAdapters(): AppAdapters {
    const bindAdapter = <Adapter extends object>(adapter: Adapter) =>
      bindToProcess(adapter, this.appProcess);
    return {
      configuration: { serverUrl: 'https://park.test', appVersion: '1.0.0' },
      components: FAKE_COMPONENTS,
      appLifecycle: bindAdapter(this.appLifecycle),
      archiveDownloader: bindAdapter(this.packServer),
      audioPlayer: bindAdapter(this.audioPlayer),
      backgroundTaskScheduler: bindAdapter(this.backgroundTaskScheduler),
      beaconScanner: bindAdapter(this.beaconScanner),
      clock: this.clock,
      cryptoProvider: {
        createUuid: () => randomUUID(),
        computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
      },
      database: bindAdapter(this.database),
      fileExporter: bindAdapter(this.fileExporter),
      httpClient: bindAdapter(this.httpClient),
      keyValueStore: bindAdapter(this.keyValueStore),
      localeProvider: { getLanguageCode: () => this.languageCode },
      locationProvider: bindAdapter(this.locationProvider),
      networkMonitor: bindAdapter(this.networkMonitor),
      notificationScheduler: bindAdapter(this.notificationScheduler),
      packFileStore: bindAdapter(this.packFileStore),
      permissionProvider: bindAdapter(this.permissionProvider),
    };
  }
}
