import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, BannerCard, Icon, ProgressBar, Touchable } from '@/components/ui';
import { useCatalog } from '@/features/content-pack/ui';
import { type Course, formatDistance, getCourse, PROGRESS_STRINGS } from '@/features/walk';
import { useCurrentWalk, useWalkProgress } from '@/features/walk/ui';
import { COMMON_STRINGS, localizeField, useLanguage } from '@/i18n';
import { openAreaMap } from '@/navigation/routes';
import { ICON_SIZES, SPACING } from '@/theme';

import { HOME_STRINGS } from '../strings';

/** Shows the walk in progress, if there is one, and returns to its map. */
export function CurrentWalkCard(): ReactElement | null {
  const walk = useCurrentWalk();
  const catalog = useCatalog();
  const area = walk && catalog?.getArea(walk.areaId);
  return catalog && area ? <CourseProgressCard course={getCourse(catalog, area)} /> : null;
}

function CourseProgressCard({ course }: { course: Course }): ReactElement | null {
  const navigation = useNavigation();
  const language = useLanguage();
  const progress = useWalkProgress(course);
  if (!progress) return null;

  const { walk, position, isFinished, walkedFraction } = progress;
  const strings = PROGRESS_STRINGS[language];
  const status = strings.walkStatuses[walk.status];
  const areaName = localizeField(course.area, 'name', language);
  const remainingText =
    position &&
    HOME_STRINGS[language].formatRemaining(
      formatDistance(position.remainingM),
      COMMON_STRINGS[language].formatMinutes(position.remainingMin),
    );
  const detail = isFinished ? strings.finishReached : remainingText;
  return (
    <Touchable
      aria-label={[status, areaName, detail].filter(Boolean).join(', ')}
      onPress={() => openAreaMap(navigation, { areaId: walk.areaId })}
    >
      <BannerCard>
        <View style={styles.row}>
          <Icon
            name={walk.status === 'active' ? 'walk' : 'pause-circle'}
            size={ICON_SIZES.large}
            color="onAction"
          />
          <View style={styles.text}>
            <AppText variant="caption" color="onAction">
              {status}
            </AppText>
            <AppText variant="rowTitle" color="onAction">
              {areaName}
            </AppText>
            {detail !== null && (
              <AppText variant="detail" color="onAction">
                {detail}
              </AppText>
            )}
          </View>
          <Icon name="chevron-forward" size={ICON_SIZES.header} color="onAction" />
        </View>
        {position && (
          <View aria-hidden>
            <ProgressBar
              fraction={walkedFraction}
              accessibilityLabel={strings.routeProgress}
              color="onAction"
              trackColor="headerButtonBackground"
            />
          </View>
        )}
      </BannerCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
