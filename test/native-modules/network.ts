/** Serves the fixed pack from memory, beneath React Native's XMLHttpRequest and Expo's download. */
import { DeviceEventEmitter, Platform } from 'react-native';

import { registerExpoModule, registerReactNativeModule } from './moduleRegistry';
import { buildPublishedPack } from '../../dev/pack-server';

export const SERVER_URL = 'https://park.test';

const publishedPack = buildPublishedPack();
let requestCount = 0;

async function sendResponse(requestId: number, url: string) {
  const bodyText = JSON.stringify((await publishedPack).manifest);
  const status = url === `${SERVER_URL}/pack/manifest` ? 200 : 404;
  const headers = { 'Content-Type': 'application/json' };
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers, url]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, bodyText]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]);
}

registerReactNativeModule('Networking', {
  sendRequest: Platform.select({
    android: (_method, url, requestId) => sendResponse(requestId, url),
    ios({ url }, onRequestId) {
      onRequestId(++requestCount);
      return sendResponse(requestCount, url);
    },
  }),
});

registerReactNativeModule('RNCNetInfo', {
  configure() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
});

const fileSystemMock = jest.requireActual('../../node_modules/expo-file-system/mocks/FileSystem');

registerExpoModule('FileSystem', {
  ...fileSystemMock,
  async downloadFileAsync(url: string, file) {
    const bytes = (await publishedPack).archives.get(url.replace(SERVER_URL, ''));
    if (!bytes) throw new Error('response has status 404');
    file.write(bytes);
    return file.uri;
  },
});

// The globals that React Native installs at launch, which differ from Node's.
Object.assign(globalThis, {
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  AbortController: require('abort-controller/dist/abort-controller').AbortController,
});
