/** The text that the banner, the download prompt and Settings show for the pack's state. */
import { computeSizeMb } from '@yamabiko/schema';

import { COMMON_STRINGS, formatMegabytes, type Language } from '@/i18n';

import { type InstallPlan, planInstall } from './installPlan';
import {
  type ContentPackState,
  getPackStatus,
  type InstallProgress,
  type PackStatus,
} from './packStatus';
import { CONTENT_PACK_STRINGS } from '../strings';

export interface PackNoticeText {
  status: Exclude<PackStatus, 'ready'>;
  title: string;
  detail: string;
  actionLabel: string;
  progressFraction?: number;
}

/** A no-break space keeps the unit on the number's line. */
function formatSize(sizeBytes: number): string {
  return formatMegabytes(computeSizeMb(sizeBytes)).replace(' ', '\u00A0');
}

function formatDownloadSize(plan: InstallPlan | null, language: Language): string | undefined {
  if (!plan?.remainingDownloadBytes) return undefined;
  const size = formatSize(plan.remainingDownloadBytes);
  const isResumed = plan.archives.some(({ storedPart, isInstalled }) => storedPart && !isInstalled);
  return isResumed ? CONTENT_PACK_STRINGS[language].formatRemainingSize(size) : size;
}

function describeProgress(
  { phase, completedBytes, totalBytes }: InstallProgress,
  language: Language,
): PackNoticeText {
  const strings = CONTENT_PACK_STRINGS[language];
  const progressFraction = totalBytes > 0 ? completedBytes / totalBytes : 0;
  const percent = Math.floor(progressFraction * 100);
  const details = {
    connecting: strings.connecting,
    downloading: `${formatSize(completedBytes)} / ${formatSize(totalBytes)} · ${percent}%`,
    copying: strings.formatInstalling(percent),
  };
  return {
    status: 'downloading',
    title: phase === 'copying' ? strings.installingTitle : strings.downloadingTitle,
    detail: details[phase],
    actionLabel: COMMON_STRINGS[language].cancel,
    progressFraction,
  };
}

/** Returns null when the pack is ready. */
export function describePackState(
  state: ContentPackState,
  language: Language,
): PackNoticeText | null {
  const { failureReason, installedPack, progress, remoteManifest, storedParts } = state;
  const status = getPackStatus(state);
  if (status === 'ready') return null;
  if (progress) return describeProgress(progress, language);

  const strings = CONTENT_PACK_STRINGS[language];
  const plan =
    remoteManifest && planInstall(remoteManifest, storedParts, installedPack?.directoryName);
  if (failureReason) {
    let cause: string = strings.failureReasons[failureReason];
    if (failureReason === 'insufficientSpace' && plan)
      cause = strings.formatRequiredSpace(cause, formatSize(plan.requiredSpaceBytes));
    return {
      status,
      title: installedPack ? strings.updateFailureTitle : strings.failureTitle,
      detail: installedPack ? strings.formatUpdateFailure(cause) : cause,
      actionLabel: COMMON_STRINGS[language].retry,
    };
  }
  const size = formatDownloadSize(plan, language);
  return installedPack
    ? {
        status,
        title: strings.updateTitle,
        detail: strings.formatUpdateDetail(size),
        actionLabel: strings.update,
      }
    : {
        status,
        title: strings.missingTitle,
        detail: strings.formatMissingDetail(size),
        actionLabel: strings.download,
      };
}
