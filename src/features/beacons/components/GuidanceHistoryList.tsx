import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InsetLinkRow } from '@/components/InsetLinkRow';
import { AppText, Icon } from '@/components/ui';
import { useCatalog } from '@/features/content-pack/ui';
import { formatTimeOfDay, localizeField, useLanguage, useLocalizedStrings } from '@/i18n';
import { ICON_SIZES, RADII, SPACING } from '@/theme';

import { TargetPhoto } from './TargetPhoto';
import { findGuidanceTarget, type GuidanceDelivery } from '../domain/guidanceDelivery';
import { useWalkDeliveries } from '../hooks/useWalkDeliveries';
import { GUIDANCE_STRINGS } from '../strings';

const THUMBNAIL_SIZE = 48;

/** The guidance received on a walk, newest first. It renders nothing until there is some. */
export function GuidanceHistoryList({ walkId }: { walkId: string }): ReactElement | null {
  const strings = useLocalizedStrings(GUIDANCE_STRINGS);
  const deliveries = useWalkDeliveries(walkId);
  if (deliveries.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="section">
        {strings.historyTitle}
      </AppText>
      {[...deliveries].reverse().map((delivery) => (
        <HistoryRow key={delivery.id} {...delivery} />
      ))}
    </View>
  );
}

// Memoized, because the map panel renders on every position fix.
const HistoryRow = memo(function HistoryRow({ id, message, matchedAtMs }: GuidanceDelivery) {
  const navigation = useNavigation();
  const language = useLanguage();
  const target = findGuidanceTarget(useCatalog(), message);
  const title = localizeField(message, 'title', language);
  const timeText = GUIDANCE_STRINGS[language].formatReceivedAt(formatTimeOfDay(matchedAtMs));
  return (
    <InsetLinkRow
      accessibilityLabel={`${title}, ${timeText}`}
      onPress={() => navigation.navigate('NotificationDetail', { deliveryId: id })}
    >
      <TargetPhoto isThumbnail target={target} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <View style={styles.timeRow}>
          <Icon name="radio-outline" size={ICON_SIZES.caption} color="accentText" />
          <AppText variant="caption" color="secondaryText" style={styles.text}>
            {timeText}
          </AppText>
        </View>
      </View>
    </InsetLinkRow>
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.control },
  text: { flex: 1, gap: SPACING.xs },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
