import { useStore } from 'zustand';

import type { IconName } from '@/components/ui';
import { useAppServices } from '@/context';
import { useLanguage } from '@/i18n';

import { describePackState, type PackNoticeText } from '../domain/packNotice';

interface PackNotice extends PackNoticeText {
  icon: IconName;
  onAction(): void;
}

const STATUS_ICONS: Record<PackNotice['status'], IconName> = {
  none: 'cloud-download-outline',
  downloading: 'cloud-download-outline',
  updateAvailable: 'sync-outline',
  error: 'alert-circle-outline',
};

/** The text and action for the pack's state, or null when the pack is ready. */
export function usePackNotice(): PackNotice | null {
  const { contentPack } = useAppServices();
  const text = describePackState(useStore(contentPack.store), useLanguage());
  return (
    text && {
      ...text,
      icon: STATUS_ICONS[text.status],
      onAction:
        text.status === 'downloading' ? contentPack.cancelDownload : contentPack.downloadPack,
    }
  );
}
