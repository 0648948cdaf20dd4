import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Logo } from '@/components/artwork';
import { AppText } from '@/components/ui';
import { SPACING, useAppFonts, useDesignTokens } from '@/theme';

import { DeviceFrame } from './DeviceFrame';
import { usePublishedController } from './frameChannel';
import { ResetControl } from '../../simulator/panel/ResetControl';
import { SimulatorPanel } from '../../simulator/panel/SimulatorPanel';
import { SimulatorContext } from '../../simulator/simulatorContext';

const MAX_PANEL_WIDTH = 780;

/** The phone, with the simulator's panel beside it. */
export function WidePage(): ReactElement {
  const { colors } = useDesignTokens();
  const controller = usePublishedController();
  const areFontsLoaded = useAppFonts();
  return (
    <SimulatorContext value={controller}>
      <LinearGradient
        colors={[colors.actionTint, colors.screenBackground]}
        locations={[0, 0.45]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.page}
      >
        <View role="main" style={styles.deviceColumn}>
          <DeviceFrame />
        </View>
        <ScrollView
          role="complementary"
          aria-label="Simulator"
          style={styles.panelColumn}
          contentContainerStyle={styles.panelContent}
        >
          {controller && areFontsLoaded && (
            <>
              <View style={styles.header}>
                <Logo size={48} />
                <View style={styles.headerText}>
                  <AppText role="heading" variant="title">
                    Yamabiko simulator
                  </AppText>
                  <AppText variant="detail" color="secondaryText">
                    The real app on a simulated phone.
                  </AppText>
                </View>
                <ResetControl />
              </View>
              <SimulatorPanel />
            </>
          )}
        </ScrollView>
      </LinearGradient>
    </SimulatorContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  deviceColumn: { paddingVertical: SPACING.lg, paddingHorizontal: SPACING.xxl },
  panelColumn: { flexBasis: 0, maxWidth: MAX_PANEL_WIDTH },
  panelContent: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xl },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  headerText: { flexGrow: 1, flexBasis: 280 },
});
