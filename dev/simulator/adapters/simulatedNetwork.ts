import { type AppAdapters, ArchiveDownloadError, HttpTransportError } from '@/adapters';

import { type DeviceStore, isDeviceOnline, subscribeToValue } from '../deviceStore';

export type NetworkClients = Pick<AppAdapters, 'httpClient' | 'archiveDownloader'>;

/** Wraps real clients so that going offline fails every request, including those in progress. */
export function createSimulatedNetwork(
  store: DeviceStore,
  { httpClient, archiveDownloader }: NetworkClients,
): NetworkClients & Pick<AppAdapters, 'networkMonitor'> {
  async function runWhileOnline<Result>(
    sendRequest: (signal: AbortSignal) => Promise<Result>,
    callerSignal: AbortSignal | undefined,
    offlineError: Error,
  ): Promise<Result> {
    if (!isDeviceOnline(store.getState())) throw offlineError;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    if (callerSignal?.aborted) abortRequest();
    callerSignal?.addEventListener('abort', abortRequest);
    // A request that starts on reconnect is also notified of that same change.
    const unsubscribe = subscribeToValue(store, isDeviceOnline, (isOnline) => {
      if (!isOnline) abortRequest();
    });
    try {
      return await sendRequest(controller.signal);
    } catch (error) {
      throw controller.signal.aborted && !callerSignal?.aborted ? offlineError : error;
    } finally {
      unsubscribe();
      callerSignal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    networkMonitor: {
      isOnline: async () => isDeviceOnline(store.getState()),
      subscribe: (listener) => subscribeToValue(store, isDeviceOnline, listener),
    },
    httpClient: {
      sendRequest: (request) =>
        runWhileOnline(
          (signal) => httpClient.sendRequest({ ...request, signal }),
          request.signal,
          new HttpTransportError('network', request.url),
        ),
    },
    archiveDownloader: {
      downloadArchive: (request) =>
        runWhileOnline(
          (signal) => archiveDownloader.downloadArchive({ ...request, signal }),
          request.signal,
          new ArchiveDownloadError('network', request.url),
        ),
    },
  };
}
