/** The user's settings and the onboarding flag, stored as one JSON document. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters } from '@/adapters';

export type Language = 'en' | 'ja';

export interface Preferences {
  language: Language;
  beaconNotifications: boolean;
  offRouteAlert: boolean;
  audioAutoplay: boolean;
  hasCompletedOnboarding: boolean;
}

export interface PreferencesService {
  store: StoreApi<Preferences>;
  initialize(): Promise<void>;
  /** Rejects, and leaves the store unchanged, when the write fails. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const STORAGE_KEY = 'preferences';

export function createPreferencesService({
  appLifecycle,
  keyValueStore,
  localeProvider,
}: Pick<AppAdapters, 'appLifecycle' | 'keyValueStore' | 'localeProvider'>): PreferencesService {
  // Only explicit choices are stored, so the language follows the device until the user sets it.
  let storedChoices: Partial<Preferences> = {};
  const writeMutex = new Mutex();

  function resolvePreferences(): Preferences {
    return {
      language: localeProvider.getLanguageCode() === 'ja' ? 'ja' : 'en',
      beaconNotifications: true,
      offRouteAlert: true,
      audioAutoplay: false,
      hasCompletedOnboarding: false,
      ...storedChoices,
    };
  }

  const store = createStore(resolvePreferences);

  // Android changes the device language without restarting the app.
  appLifecycle.subscribe(() => {
    const { language } = resolvePreferences();
    if (language !== store.getState().language) store.setState({ language });
  });

  return {
    store,
    async initialize(): Promise<void> {
      storedChoices = JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '{}');
      store.setState(resolvePreferences());
    },
    updatePreferences: (changes) =>
      writeMutex.runExclusive(async () => {
        const nextChoices = { ...storedChoices, ...changes };
        await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(nextChoices));
        storedChoices = nextChoices;
        store.setState(resolvePreferences());
      }),
  };
}
