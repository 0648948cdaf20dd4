import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Icon } from '@/components/ui';
import {
  type Course,
  formatDistance,
  formatVectorToRoute,
  PROGRESS_STRINGS,
} from '@/features/walk';
import type { WalkProgress } from '@/features/walk/ui';
import { localizeField, useLanguage } from '@/i18n';
import { SPACING } from '@/theme';

import { PointNumber } from './PointNumber';
import { classifyRoute } from '../domain/areaRules';
import { MAP_STRINGS } from '../strings';

interface PanelHeadlineProps {
  course: Course;
  progress: WalkProgress | null;
}

const SHAPE_ICONS = {
  oneWay: 'arrow-forward',
  loop: 'sync',
  outAndBack: 'swap-horizontal',
} as const;

/** The panel's first line: the kind of route or, during a walk, what comes next. */
export function PanelHeadline(props: PanelHeadlineProps): ReactElement {
  return (
    <View accessible testID="panel-headline" style={styles.row}>
      <HeadlineContent {...props} />
    </View>
  );
}

function HeadlineContent({ course, progress }: PanelHeadlineProps): ReactElement {
  const language = useLanguage();
  const strings = MAP_STRINGS[language];
  const { walkStatuses } = PROGRESS_STRINGS[language];

  if (!progress) {
    const isNameTranslated = localizeField(course.area, 'name', language) !== course.area.name;
    const shape = classifyRoute(course.route);
    return (
      <>
        <Badge tone="action" icon={SHAPE_ICONS[shape]} label={strings.routeShapes[shape]} />
        <AppText variant="detail" color="secondaryText" style={styles.text}>
          {isNameTranslated ? course.area.name : strings.formatPointCount(course.points.length)}
        </AppText>
      </>
    );
  }

  const { walk, position, vectorToRoute, isFinished } = progress;
  if (walk.status === 'expired') {
    return (
      <>
        <Icon name="pause-circle" color="warning" />
        <AppText variant="label" style={styles.text}>
          {walkStatuses.expired}
        </AppText>
      </>
    );
  }
  if (!position || isFinished) {
    const approachText = vectorToRoute
      ? formatVectorToRoute(vectorToRoute, language)
      : walkStatuses.active;
    return (
      <>
        <Icon name={isFinished ? 'flag' : 'walk'} color="actionText" />
        <AppText variant="label" style={styles.text}>
          {isFinished ? strings.finish : approachText}
        </AppText>
      </>
    );
  }

  const { nextPoint, remainingM } = position;
  return (
    <>
      <AppText variant="detail" color="secondaryText">
        {strings.next}
      </AppText>
      {nextPoint ? (
        <PointNumber number={nextPoint.point.number} />
      ) : (
        <Icon name="flag" color="actionText" />
      )}
      <AppText variant="label" style={styles.text}>
        {nextPoint ? localizeField(nextPoint.point, 'title', language) : strings.finish}
      </AppText>
      <AppText variant="label" color="actionText">
        {formatDistance(nextPoint?.distanceM ?? remainingM)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  text: { flexGrow: 1, flexBasis: 100 },
});
