import { COMMON_STRINGS, formatInteger, type Language } from '@/i18n';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/utils';

import { MAP_STRINGS } from './strings';

export function formatDuration(durationMs: number, language: Language): string {
  const strings = MAP_STRINGS[language];
  const minuteCount = Math.floor((durationMs % MS_PER_HOUR) / MS_PER_MINUTE);
  if (durationMs < MS_PER_MINUTE)
    return strings.formatSeconds(Math.floor(durationMs / MS_PER_SECOND));
  if (durationMs < MS_PER_HOUR) return COMMON_STRINGS[language].formatMinutes(minuteCount);
  return strings.formatHours(Math.floor(durationMs / MS_PER_HOUR), minuteCount);
}

export function formatElevation(elevationM: number): string {
  return `${formatInteger(Math.round(elevationM))} m`;
}
