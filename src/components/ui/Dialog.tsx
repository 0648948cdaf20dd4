import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineThemedStyles, RADII, SHADOWS, useThemedStyles } from '@/theme';

import { OverlayBackdrop, OverlayContent, OverlayModal, type OverlayProps } from './Overlay';

/** A centred dialog. It is open while it is mounted. */
export function Dialog(props: OverlayProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <OverlayModal title={props.title} onClose={props.onClose}>
      <View style={styles.container}>
        <OverlayBackdrop onClose={props.onClose} />
        <View style={styles.dialog}>
          <OverlayContent {...props} />
        </View>
      </View>
    </OverlayModal>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '80%',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.banner,
  },
}));
