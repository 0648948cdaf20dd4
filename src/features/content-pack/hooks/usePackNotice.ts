import { BYTES_PER_MB } from '@yamabiko/schema';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui';
import { useAppServices } from '@/context';
import { COMMON_STRINGS, formatMegabytes, useLocalizedStrings } from '@/i18n';

import { getPackStatus, type PackStatus } from '../domain/packStatus';
import { CONTENT_PACK_STRINGS } from '../strings';

export interface PackNotice {
  status: PackStatus;
  icon: IconName;
  title: string;
  detail: string;
  actionLabel: string;
  onAction(): void;
  progressFraction?: number;
}

/** The text and action for the pack's state, or null when the pack is ready. */
export function usePackNotice(): PackNotice | null {
  const { contentPack } = useAppServices();
  const state = useStore(contentPack.store);
  const strings = useLocalizedStrings(CONTENT_PACK_STRINGS);
  const commonStrings = useLocalizedStrings(COMMON_STRINGS);
  const status = getPackStatus(state);
  const size = state.remoteManifest && formatMegabytes(state.remoteManifest.sizeMb);
  const onAction = contentPack.downloadPack;

  if (state.progress) {
    const { receivedBytes, totalBytes } = state.progress;
    const progressFraction = totalBytes > 0 ? Math.min(1, receivedBytes / totalBytes) : 0;
    const totalMb = totalBytes / BYTES_PER_MB;
    const detail =
      totalBytes > 0
        ? `${formatMegabytes(totalMb * progressFraction)} / ${formatMegabytes(totalMb)} · ${Math.floor(progressFraction * 100)}%`
        : strings.connecting;
    return {
      status,
      icon: 'cloud-download-outline',
      title: strings.downloadingTitle,
      detail,
      progressFraction,
      actionLabel: commonStrings.cancel,
      onAction: contentPack.cancelDownload,
    };
  }
  if (state.failureReason) {
    return {
      status,
      icon: 'alert-circle-outline',
      title: strings.failureTitle,
      detail: strings.failureReasons[state.failureReason],
      actionLabel: commonStrings.retry,
      onAction,
    };
  }
  if (status === 'none') {
    return {
      status,
      icon: 'cloud-download-outline',
      title: strings.missingTitle,
      detail: strings.formatMissingDetail(size),
      actionLabel: strings.download,
      onAction,
    };
  }
  if (status === 'updateAvailable') {
    return {
      status,
      icon: 'sync-outline',
      title: strings.updateTitle,
      detail: strings.updateDetail,
      actionLabel: strings.update,
      onAction,
    };
  }
  return null;
}
