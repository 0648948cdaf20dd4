import { createNativeAdapters } from '@/adapters/native/createNativeAdapters';
import { type AppServices, createAppServices } from '@/createAppServices';

import { eraseStorageIfRequested, requestStorageReset } from './phoneStorage';
import packageJson from '../../package.json';
import { createPhoneSimulator } from '../simulator/createPhoneSimulator';
import {
  createSimulatorController,
  type SimulatorController,
} from '../simulator/simulatorController';

/** Call it while the entry module loads: it defines the background tasks before its first await. */
export async function startPhoneApp(): Promise<{
  services: AppServices;
  controller: SimulatorController;
}> {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL is not set; run "npm run dev:phone"');
  const nativeAdapters = createNativeAdapters({ serverUrl, appVersion: packageJson.version });
  await eraseStorageIfRequested(nativeAdapters.packFileStore);
  const { simulator, appAdapters } = await createPhoneSimulator(nativeAdapters);
  const services = createAppServices(appAdapters);
  return {
    services,
    controller: createSimulatorController(simulator, services, requestStorageReset),
  };
}
