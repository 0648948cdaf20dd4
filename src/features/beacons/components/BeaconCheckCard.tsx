import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card } from '@/components/ui';
import { useCatalog } from '@/features/content-pack/ui';
import { localizeField, useLanguage, useLocalizedStrings } from '@/i18n';
import { SPACING } from '@/theme';

import { SignalMeter } from './SignalMeter';
import { type BeaconCheckRow, classifySignal } from '../domain/beaconCheck';
import { CHECK_STRINGS } from '../strings';

const SIGNAL_APPEARANCES = {
  triggering: { tone: 'success', icon: 'checkmark-circle', meterColor: 'success' },
  weak: { tone: 'warning', icon: 'arrow-down-circle', meterColor: 'warning' },
  lost: { tone: 'neutral', icon: 'remove-circle-outline', meterColor: 'divider' },
  unlisted: { tone: 'accent', icon: 'help-circle', meterColor: 'accentText' },
} as const;

function formatRssi(rssi: number): string {
  return `${rssi} dBm`;
}

export function BeaconCheckCard({ row }: { row: BeaconCheckRow }): ReactElement {
  const strings = useLocalizedStrings(CHECK_STRINGS);
  const language = useLanguage();
  const catalog = useCatalog();
  const { identity, beacon, reading, liveRssi } = row;
  const area = beacon && catalog?.getArea(beacon.areaId);
  const message = beacon && catalog?.getMessage(beacon.messageId);
  const signal = classifySignal(row);
  const { meterColor, ...badgeProps } = SIGNAL_APPEARANCES[signal];
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="rowTitle" style={styles.title}>
          {beacon?.id ?? strings.unlistedBeacon}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {strings.formatIdentity(identity.major, identity.minor)}
        </AppText>
      </View>
      <View>
        {message && <AppText variant="detail">{localizeField(message, 'title', language)}</AppText>}
        <AppText variant="caption" color="secondaryText">
          {area ? localizeField(area, 'name', language) : identity.uuid}
        </AppText>
      </View>
      {reading && (
        <>
          <View style={styles.row}>
            <AppText variant="title" color={liveRssi ? 'primaryText' : 'secondaryText'}>
              {liveRssi ? formatRssi(liveRssi) : '— dBm'}
            </AppText>
            <Badge {...badgeProps} label={strings.badges[signal]} />
          </View>
          <SignalMeter rssi={liveRssi} triggerRssi={beacon?.triggerRssi} color={meterColor} />
        </>
      )}
      <View style={styles.row}>
        {beacon && (
          <AppText variant="badge">{strings.formatTrigger(formatRssi(beacon.triggerRssi))}</AppText>
        )}
        {reading && (
          <AppText variant="badge">{strings.formatPeak(formatRssi(reading.peakRssi))}</AppText>
        )}
      </View>
      {reading && (
        <AppText variant="caption" color="secondaryText">
          {strings.formatDetectedAt(dayjs(reading.detectedAtMs).format('H:mm:ss'))}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
});
