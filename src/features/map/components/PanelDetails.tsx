import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { GuidanceHistoryList } from '@/features/beacons/ui';
import { listSpeciesInSeason, type PackCatalog } from '@/features/content-pack';
import { SpeciesStrip, useCurrentMonth } from '@/features/content-pack/ui';
import type { Course, RoutePosition } from '@/features/walk';
import { formatMonth, localizeField, useLanguage } from '@/i18n';
import { defineThemedStyles, RADII, SPACING, useThemedStyles } from '@/theme';

import { ElevationSection } from './ElevationSection';
import { PointRow } from './PointRow';
import { MAP_STRINGS } from '../strings';

interface PanelDetailsProps {
  catalog: PackCatalog;
  course: Course;
  walkId: string | undefined;
  position: RoutePosition | null;
  onPointPress(pointId: string): void;
}

/** What the panel shows when it is raised. */
export const PanelDetails = memo(function PanelDetails({
  catalog,
  course,
  walkId,
  position,
  onPointPress,
}: PanelDetailsProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const notice = localizeField(catalog.park, 'notice', language);
  return (
    <View style={styles.details}>
      {course.profile && (
        <ElevationSection course={course} profile={course.profile} position={position} />
      )}
      <View style={styles.section}>
        <AppText role="heading" variant="section">
          {MAP_STRINGS[language].formatAbout(localizeField(course.area, 'name', language))}
        </AppText>
        <AppText>{localizeField(course.area, 'description', language)}</AppText>
      </View>
      {walkId !== undefined && <GuidanceHistoryList walkId={walkId} />}
      {course.points.length > 0 && (
        <View style={styles.section}>
          <AppText role="heading" variant="section">
            {MAP_STRINGS[language].points}
          </AppText>
          {course.points.map((point) => (
            <PointRow key={point.id} point={point} position={position} onPress={onPointPress} />
          ))}
        </View>
      )}
      <InSeasonSection catalog={catalog} areaId={course.area.id} />
      {Boolean(notice) && (
        <View style={styles.notice}>
          <Icon name="information-circle-outline" color="secondaryText" />
          <AppText variant="detail" color="secondaryText" style={styles.noticeText}>
            {notice}
          </AppText>
        </View>
      )}
    </View>
  );
});

const InSeasonSection = memo(function InSeasonSection({
  catalog,
  areaId,
}: {
  catalog: PackCatalog;
  areaId: string;
}): ReactElement | null {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const month = useCurrentMonth();
  const species = listSpeciesInSeason(
    catalog.species.filter(({ areaIds }) => areaIds.includes(areaId)),
    month,
  );
  if (species.length === 0) return null;
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section">
        {MAP_STRINGS[language].formatInSeason(formatMonth(month, language, 'long'))}
      </AppText>
      <SpeciesStrip species={species} />
    </View>
  );
});

const themedStyles = defineThemedStyles(({ colors }) => ({
  details: {
    gap: SPACING.xl,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  section: { gap: SPACING.sm },
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.insetBackground,
  },
  noticeText: { flex: 1 },
}));
