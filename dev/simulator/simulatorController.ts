/** Connects the simulated phone to the app's services. No other simulator module reads them. */
import type { PackContent } from '@yamabiko/schema';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppServices } from '@/createAppServices';
import type { Language } from '@/preferences';

import type { Simulator } from './createSimulator';
import { getPositionInsideArea } from './routePath';

/** The part of the app's state that the simulator uses. */
export interface AppSnapshot extends Pick<PackContent, 'areas' | 'beacons' | 'messages'> {
  language: Language;
  walkAreaId: string | null;
}

export interface SimulatorController extends Simulator {
  appStore: StoreApi<AppSnapshot>;
  completeSetup(): Promise<void>;
  resetState(): Promise<void>;
}

const EMPTY_CONTENT = { areas: [], beacons: [], messages: [] };

export function createSimulatorController(
  simulator: Simulator,
  services: AppServices,
  resetState: () => Promise<void>,
): SimulatorController {
  const { deviceStore, replayer } = simulator;
  const { contentPack, preferences, walks } = services;

  function readSnapshot(): AppSnapshot {
    const { areas, beacons, messages } = contentPack.store.getState().catalog ?? EMPTY_CONTENT;
    const { walk } = walks.store.getState();
    const { language } = preferences.store.getState();
    return {
      areas,
      beacons,
      messages,
      language,
      walkAreaId: walk?.status === 'active' ? walk.areaId : null,
    };
  }

  const appStore = createStore(readSnapshot);

  function updateSnapshot(): void {
    const snapshot = readSnapshot();
    if (shallow(snapshot, appStore.getState())) return;
    appStore.setState(snapshot);

    const firstArea = snapshot.areas.at(0);
    const { firstAreaId, position } = deviceStore.getState();
    if (!firstArea || firstArea.id === firstAreaId) return;
    // A position set before the first download is kept; one in another pack's park is not.
    if (firstAreaId !== null || !position) replayer.setPosition(getPositionInsideArea(firstArea));
    deviceStore.setState({ firstAreaId: firstArea.id });
  }

  for (const { store } of [contentPack, preferences, walks]) store.subscribe(updateSnapshot);

  return {
    ...simulator,
    appStore,
    resetState,
    async completeSetup(): Promise<void> {
      await services.initialize();
      deviceStore.setState({
        permissions: { location: 'granted', bluetooth: 'granted', notifications: 'granted' },
      });
      await preferences.updatePreferences({ hasCompletedOnboarding: true });
      if (!contentPack.store.getState().catalog) await contentPack.downloadPack();
      const { catalog, failureReason } = contentPack.store.getState();
      if (!catalog)
        throw new Error(
          `completeSetup did not install the pack: failureReason is ${failureReason}`,
        );
    },
  };
}
