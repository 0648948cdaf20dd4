import { useFocusEffect } from '@react-navigation/native';
import type { Area } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  BannerCard,
  Button,
  Icon,
  type IconName,
  useAnnouncement,
  useLiveRegionAnnouncement,
} from '@/components/ui';
import { useAppServices } from '@/context';
import { formatVectorToRoute, PROGRESS_STRINGS } from '@/features/walk';
import type { WalkProgress } from '@/features/walk/ui';
import { useLanguage } from '@/i18n';
import { usePreference } from '@/preferences';
import {
  defineThemedStyles,
  ICON_SIZES,
  MAX_CONTENT_WIDTH,
  RADII,
  SHADOWS,
  SPACING,
  useThemedStyles,
} from '@/theme';

import { isOutsideArea } from '../domain/areaRules';
import { formatDuration } from '../formatters';
import type { LivePosition } from '../hooks/useLivePosition';
import { MAP_STRINGS } from '../strings';

interface MapNoticesProps {
  area: Area;
  livePosition: LivePosition;
  progress: WalkProgress | null;
  onAcceptFinish(): void;
}

/** These float over the map and cannot scroll. */
const MAX_TEXT_SCALE = 1.4;

/** The off-route alert, the offer at the finish, and the state of the position. */
export function MapNotices({
  area,
  livePosition: { fix, isAvailable, staleAgeMs },
  progress,
  onAcceptFinish,
}: MapNoticesProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const strings = MAP_STRINGS[language];
  const progressStrings = PROGRESS_STRINGS[language];
  const canAlert = usePreference('offRouteAlert') && fix && progress?.walk.status === 'active';
  const vectorToRoute = canAlert && progress.isOffRoute ? progress.vectorToRoute : null;
  const isOutside = fix && isOutsideArea(area.bbox, fix);
  useFocusEffect(useAppServices().walkProgress.registerAlertDisplay);
  useAnnouncement(vectorToRoute ? progressStrings.offRoute : undefined);
  useAnnouncement(progress?.isFinished ? progressStrings.finishReached : undefined);
  useLiveRegionAnnouncement(isOutside ? strings.outsideArea : undefined);

  return (
    <View style={styles.notices}>
      {vectorToRoute && (
        <BannerCard tone="alert" style={styles.banner}>
          <View
            style={[styles.bearing, { transform: [{ rotate: `${vectorToRoute.bearingDeg}deg` }] }]}
          >
            <Icon name="arrow-up" size={ICON_SIZES.header} color="alertBackground" />
          </View>
          <View style={styles.bannerText}>
            <AppText
              role="alert"
              variant="rowTitle"
              color="onAction"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {progressStrings.offRoute}
            </AppText>
            <AppText variant="detail" color="onAction" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {formatVectorToRoute(vectorToRoute, language)}
            </AppText>
          </View>
        </BannerCard>
      )}
      {progress?.isFinished && (
        <BannerCard style={styles.banner}>
          <AppText
            role="alert"
            variant="rowTitle"
            color="onAction"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.bannerText}
          >
            {progressStrings.finishReached}
          </AppText>
          <Button
            isCompact
            variant="inverse"
            icon="flag"
            label={strings.endWalk}
            onPress={onAcceptFinish}
          />
        </BannerCard>
      )}
      <View aria-live="polite" style={styles.chips}>
        {isAvailable && !fix && <NoticeChip icon="locate" label={strings.findingPosition} />}
        {isOutside && <NoticeChip icon="compass-outline" label={strings.outsideArea} />}
      </View>
      {staleAgeMs !== null && (
        <NoticeChip
          icon="time-outline"
          label={strings.formatPositionAge(formatDuration(staleAgeMs, language))}
        />
      )}
    </View>
  );
}

function NoticeChip({ icon, label }: { icon: IconName; label: string }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <View style={styles.chip}>
      <Icon name={icon} size={ICON_SIZES.inline} color="secondaryText" />
      <AppText variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.chipLabel}>
        {label}
      </AppText>
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  notices: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginTop: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  bannerText: { flexGrow: 1, flexBasis: 96 },
  bearing: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onAction,
  },
  chips: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.floating,
  },
  chipLabel: { flexShrink: 1 },
}));
