import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Touchable } from '@/components/ui';
import { defineThemedStyles, RADII, useThemedStyles } from '@/theme';

const HANDLE_WIDTH = 84;

/** Opens the folded panel. It is centred above the header's title, where no screen has a control. */
export function SimulatorHandle({ onPress }: { onPress(): void }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const { top } = useSafeAreaInsets();
  return (
    <Touchable
      testID="simulator-handle"
      aria-label="Simulator"
      onPress={onPress}
      style={[styles.target, { top }]}
    >
      <View style={styles.tab}>
        <AppText variant="tab" color="onAction" isCentered allowFontScaling={false}>
          Simulator
        </AppText>
      </View>
    </Touchable>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  target: { position: 'absolute', left: '50%', width: HANDLE_WIDTH, marginLeft: -HANDLE_WIDTH / 2 },
  tab: {
    borderBottomLeftRadius: RADII.tag,
    borderBottomRightRadius: RADII.tag,
    backgroundColor: colors.actionBackground,
  },
}));
