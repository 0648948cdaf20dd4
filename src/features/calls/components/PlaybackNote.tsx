import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Icon } from '@/components/ui';
import { useAppServices } from '@/context';
import { useLocalizedStrings } from '@/i18n';
import { SPACING } from '@/theme';

import { CALL_STRINGS } from '../strings';

/** The request to keep the volume low, or the silent-mode hint once a call may have been muted. */
export function PlaybackNote(): ReactElement {
  const strings = useLocalizedStrings(CALL_STRINGS);
  const hint = useStore(useAppServices().callPlayer.store, (state) => state.silentModeHint);
  const color = hint === 'detected' ? 'warning' : 'secondaryText';
  return (
    <View style={styles.note}>
      <Icon name={hint === 'none' ? 'headset-outline' : 'volume-mute-outline'} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {hint === 'none' ? strings.fieldManners : strings.silentModeHint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
