import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText, Button, Icon } from '@/components/ui';
import { SPACING, useDesignTokens } from '@/theme';

import { NotificationCard } from './NotificationCard';
import { useClockText, useDeviceState, useSimulator } from '../simulatorContext';

export function LockScreen(): ReactElement {
  const { colors } = useDesignTokens();
  const { deviceStore } = useSimulator();
  const notifications = useDeviceState((state) => state.notifications);
  const presentedNotifications = notifications
    .filter(({ status }) => status === 'presented')
    .reverse();
  return (
    <LinearGradient
      testID="simulator-lock-screen"
      colors={[colors.headerBackground, colors.actionGradientEnd]}
      style={StyleSheet.absoluteFill}
    >
      <SafeAreaView style={styles.screen}>
        <View style={styles.clock}>
          <Icon name="lock-closed" color="onHeader" />
          <AppText variant="display" color="onHeader" style={styles.time}>
            {useClockText('HH:mm')}
          </AppText>
          <AppText color="onHeader">{useClockText('dddd D MMMM')}</AppText>
        </View>
        <ScrollView contentContainerStyle={styles.notifications}>
          {presentedNotifications.map((notification) => (
            <NotificationCard key={notification.id} notification={notification} />
          ))}
        </ScrollView>
        <Button
          variant="inverse"
          label="Unlock"
          icon="lock-open-outline"
          style={styles.unlockButton}
          onPress={() => deviceStore.setState({ isScreenLocked: false })}
        />
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  clock: { alignItems: 'center', paddingTop: SPACING.wide, paddingBottom: SPACING.xxl },
  time: { fontSize: 60, lineHeight: 80 },
  notifications: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  unlockButton: { alignSelf: 'center', margin: SPACING.xxl },
});
