import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, BannerCard, Icon } from '@/components/ui';
import { useAppServices } from '@/context';
import {
  formatDate,
  formatTimeOfDay,
  localizeField,
  useLanguage,
  useLocalizedStrings,
} from '@/i18n';
import { ICON_SIZES, RADII, SPACING } from '@/theme';
import { clampValue } from '@/utils';

import { TargetLink } from './TargetLink';
import { TargetPhoto } from './TargetPhoto';
import type { GuidanceDelivery, GuidanceTarget } from '../domain/guidanceDelivery';
import { GUIDANCE_STRINGS } from '../strings';

/** The photo takes the height that the header, a typical message and its button leave. */
const RESERVED_HEIGHT = 520;
const MIN_PHOTO_HEIGHT = 130;
const MAX_PHOTO_HEIGHT = 280;

interface GuidanceCardProps {
  delivery: GuidanceDelivery;
  target: GuidanceTarget | undefined;
}

/** One message, with the photo and name of its target and the button that opens it. */
export function GuidanceCard({
  delivery: { message, matchedAtMs },
  target,
}: GuidanceCardProps): ReactElement {
  const strings = useLocalizedStrings(GUIDANCE_STRINGS);
  const language = useLanguage();
  const { clock } = useAppServices();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = clampValue(availableHeight, MIN_PHOTO_HEIGHT, MAX_PHOTO_HEIGHT);
  const isToday = dayjs(matchedAtMs).isSame(clock.getTimeMs(), 'day');
  const datePrefix = isToday ? '' : `${formatDate(matchedAtMs, language)} `;
  return (
    <BannerCard tone="accent" style={styles.card}>
      {target && (
        <TargetPhoto target={target} isThumbnail={false} style={[styles.photo, { height }]} />
      )}
      <View style={styles.content}>
        <View style={styles.timeRow}>
          <Icon name="radio-outline" size={ICON_SIZES.inline} color="onAction" />
          <AppText variant="badge" color="onAction" style={styles.time}>
            {strings.formatReceivedAt(datePrefix + formatTimeOfDay(matchedAtMs))}
          </AppText>
        </View>
        <AppText role="heading" variant="title" color="onAction">
          {localizeField(message, 'title', language)}
        </AppText>
        <AppText color="onAction">{localizeField(message, 'body', language)}</AppText>
        {target && <TargetLink target={target} />}
      </View>
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  photo: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  time: { flex: 1 },
});
