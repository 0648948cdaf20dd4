import { useStore } from 'zustand';

import { useAppServices } from '@/context';

import type { Preferences } from './preferencesService';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useAppServices().preferences.store, (preferences) => preferences[key]);
}
