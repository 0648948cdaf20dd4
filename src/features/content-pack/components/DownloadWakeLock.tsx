import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/context';

/** Keeps the screen on during a download, because the automatic lock would suspend it. */
export function DownloadWakeLock(): ReactElement | null {
  const { contentPack } = useAppServices();
  const isDownloading = useStore(contentPack.store, ({ progress }) => progress !== null);
  return isDownloading ? <WakeLock /> : null;
}

function WakeLock(): null {
  useKeepAwake('pack-download', { suppressDeactivateWarnings: true });
  return null;
}
