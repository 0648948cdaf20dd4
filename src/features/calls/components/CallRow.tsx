import type { Call } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Icon, Touchable } from '@/components/ui';
import { useAppServices } from '@/context';
import { localizeField, useLanguage } from '@/i18n';
import { defineThemedStyles, RADII, SPACING, useThemedStyles } from '@/theme';

import { formatCallDuration } from '../domain/timeline';
import { usePlayToggle } from '../hooks/usePlayToggle';
import { CALL_STRINGS } from '../strings';

export function CallRow({ call, isSelected }: { call: Call; isSelected: boolean }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const { isPlaying, actionLabel, togglePlayback } = usePlayToggle(call);
  const { callPlayer } = useAppServices();
  const hasFailed = useStore(callPlayer.store, (state) => state.failedCallIds.includes(call.id));
  const duration = formatCallDuration(call.durationSec);
  const credit = localizeField(call, 'credit', language);
  const detail = hasFailed ? CALL_STRINGS[language].playbackFailed : credit;
  // Secondary text has too little contrast on a tint.
  const detailColor = isSelected || hasFailed ? 'primaryText' : 'secondaryText';
  return (
    <Touchable
      aria-label={[actionLabel, duration, detail].filter(Boolean).join(', ')}
      onPressIn={() => callPlayer.preloadCall(call)}
      onPress={togglePlayback}
      style={[styles.row, isSelected && styles.selected, hasFailed && styles.failed]}
    >
      {hasFailed ? (
        <Icon name="alert-circle" color="error" />
      ) : (
        <Icon name={isPlaying ? 'volume-high' : 'play-outline'} color="actionText" />
      )}
      <View style={styles.text}>
        <AppText variant="label">{localizeField(call, 'label', language)}</AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color={detailColor}>
            {detail}
          </AppText>
        )}
      </View>
      <AppText variant="detail" color={detailColor}>
        {duration}
      </AppText>
    </Touchable>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: colors.actionTint },
  failed: { backgroundColor: colors.errorTint },
  text: { flex: 1 },
}));
